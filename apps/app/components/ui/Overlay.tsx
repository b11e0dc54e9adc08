import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GUTTER, SHADOWS } from '../../constants/theme';
import { useLayout } from '../../hooks/use-layout';
import { Entrance } from './Entrance';

export interface OverlayProps {
  label: string;
  /** Called on Android's back button, Escape, and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer that holds the focus. It is open while mounted. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View className="flex-1" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </Modal>
  );
}

export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      className="absolute inset-0 bg-abyss/75"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}

export function CenteredCard({ onClose, children }: Omit<OverlayProps, 'label'>) {
  const { insets } = useLayout();
  return (
    <View
      className="flex-1 items-center justify-center px-4"
      style={{ paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER }}
    >
      <Backdrop onPress={onClose} />
      <Entrance durationMs={200} style={{ width: '100%', maxWidth: 480, flexShrink: 1 }}>
        <View
          className="shrink overflow-hidden rounded-2xl border border-rail bg-cabin"
          style={{ boxShadow: SHADOWS.dialog }}
        >
          {children}
        </View>
      </Entrance>
    </View>
  );
}

export function CenteredOverlay({ label, onClose, children }: OverlayProps) {
  return (
    <Overlay label={label} onClose={onClose}>
      <CenteredCard onClose={onClose}>{children}</CenteredCard>
    </Overlay>
  );
}
