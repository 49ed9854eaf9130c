import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface Props {
  isVisible: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent native modal that covers the whole window, system bars included. */
export function Overlay({
  isVisible,
  label,
  onDismiss,
  children,
}: Props): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
