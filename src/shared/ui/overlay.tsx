import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { ANIMATION_DURATION_MS } from '../theme/tokens';

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * A view on the window. `Modal` is a view controller, and UIKit drops a presentation or dismissal
 * that overlaps another: one that closes as it opens, or with its sheet, would block every touch.
 */
function IosOverlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <FullWindowOverlay>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        onAccessibilityEscape={onRequestClose}
        // Touches otherwise bubble to the React ancestors, which are behind the overlay.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function ModalOverlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Covers the whole window, sheets included, while it is rendered. */
export const Overlay = Platform.OS === 'ios' ? IosOverlay : ModalOverlay;
