import BottomSheet from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COLORS } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { ToastHost } from './NoticeToast';
import { Backdrop, CenteredCard, Overlay, type OverlayProps } from './Overlay';

const SNAP_POINTS = ['88%'];
const ANIMATION = { duration: 240 };
const SHEET_STYLE = {
  backgroundColor: COLORS.cabin,
  borderTopLeftRadius: 16,
  borderTopRightRadius: 16,
  overflow: 'hidden',
} as const;

function SheetHandle() {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-9 rounded-full bg-silt" />
    </View>
  );
}

function DraggableSheet({ onClose, children }: Omit<OverlayProps, 'label'>) {
  const { insets } = useLayout();
  return (
    <GestureHandlerRootView>
      <Backdrop onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        animationConfigs={ANIMATION}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={SHEET_STYLE}
        onClose={onClose}
      >
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {children}
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

/** A bottom sheet on phones, and a dialog on wide screens. */
export function Sheet({ label, onClose, children }: OverlayProps) {
  const { isWide } = useLayout();
  return (
    <Overlay label={label} onClose={onClose}>
      {isWide ? (
        <CenteredCard onClose={onClose}>
          <View className="h-[720px] shrink">{children}</View>
        </CenteredCard>
      ) : (
        <DraggableSheet onClose={onClose}>{children}</DraggableSheet>
      )}
      <ToastHost />
    </Overlay>
  );
}
