import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import type { ActionButtonProps } from './ActionButton';
import { DialogFrame, type DialogContentProps } from './DialogFrame';

interface ConfirmDialogProps extends DialogContentProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** With `isBottomAligned`, puts Cancel where a preceding dialog had its confirm button. */
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmLabel, cancelLabel, isCancelFirst, onConfirm, onCancel, ...content } = props;
  const { t } = useLingui();
  const confirm: ActionButtonProps = {
    kind: 'primary',
    textVariant: 'heading',
    label: confirmLabel,
    onPress: onConfirm,
  };
  const cancel: ActionButtonProps = { label: cancelLabel ?? t`Cancel`, onPress: onCancel };
  const buttons = isCancelFirst ? [cancel, confirm] : [confirm, cancel];
  return <DialogFrame {...content} buttons={buttons} onClose={onCancel} />;
}
