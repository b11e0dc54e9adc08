import BottomSheet from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { COLORS } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { Backdrop, CenteredOverlay, Overlay, type OverlayProps } from './Overlay';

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

/** A bottom sheet on phones, and a dialog on wide screens. */
export function Sheet({ label, onClose, children }: OverlayProps) {
  const { isWide, insets } = useLayout();
  if (isWide) {
    return (
      <CenteredOverlay label={label} onClose={onClose}>
        <View className="h-[720px] shrink">{children}</View>
      </CenteredOverlay>
    );
  }
  return (
    <Overlay label={label} onClose={onClose}>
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
    </Overlay>
  );
}
