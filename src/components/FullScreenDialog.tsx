import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { ModalLayer } from './ModalLayer';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface FullScreenDialogProps extends Omit<ScreenFrameProps, 'leadingAction' | 'isModal'> {
  title: string;
  onCancel: () => void;
}

export function FullScreenDialog({ onCancel, ...frameProps }: FullScreenDialogProps): ReactElement {
  const { t } = useLingui();
  return (
    <ModalLayer title={frameProps.title} onClose={onCancel}>
      <ScreenFrame
        {...frameProps}
        isModal
        leadingAction={<ActionButton kind="link" label={t`Cancel`} onPress={onCancel} />}
      />
    </ModalLayer>
  );
}
