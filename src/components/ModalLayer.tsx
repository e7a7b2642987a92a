import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';
import { layout } from './layoutStyles';

interface ModalLayerProps {
  title: string;
  /** Also called by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

export function ModalLayer({ title, onClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={layout.fill}>
        {children}
      </View>
      <DoubleTapGuard />
    </Modal>
  );
}
