import type { ReactElement } from 'react';
import { wording } from '../presentation/wording';
import { ActionButton } from './ActionButton';
import { ModalLayer } from './ModalLayer';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface FullScreenDialogProps extends Omit<ScreenFrameProps, 'leadingAction' | 'isModal'> {
  title: string;
  onCancel: () => void;
}

export function FullScreenDialog({ onCancel, ...frameProps }: FullScreenDialogProps): ReactElement {
  return (
    <ModalLayer title={frameProps.title} onClose={onCancel}>
      <ScreenFrame
        {...frameProps}
        isModal
        leadingAction={<ActionButton kind="link" label={wording.cancel} onPress={onCancel} />}
      />
    </ModalLayer>
  );
}
