import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { MessageDialog } from '../../components/MessageDialog';
import { useFormatter } from '../../context/formatter';
import { MAX_NOTE_LENGTH } from '../../domain/note';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';
import type { DraftForm } from './useDraftForm';

interface FormOverlayProps {
  form: DraftForm;
  onEscape: () => void;
}

/** Shows the dialog that a save needs. While there is none, it takes hardware keys. */
export function FormOverlay({ form, onEscape }: FormOverlayProps): ReactElement {
  const { status, actions } = form;
  const { t } = useLingui();
  const formatter = useFormatter();
  const cancelSave = (): void => actions.cancelSave();

  if (status.phase === 'confirmingDuplicate') {
    const reading = summarizeReading(status.duplicate, formatter);
    return (
      <ConfirmDialog
        title={t`Save again?`}
        message={t`You already logged ${reading}.`}
        confirmLabel={t`Save again`}
        onConfirm={() => void actions.confirmEntry(status.entry)}
        onCancel={cancelSave}
      />
    );
  }
  if (status.phase === 'failed') {
    return (
      <ConfirmDialog
        title={t`This could not be saved.`}
        message={[t(getWriteErrorAdvice(status.error)), t`What you typed is still here.`].join(' ')}
        confirmLabel={t`Save`}
        cancelLabel={t`Keep editing`}
        onConfirm={() => void actions.confirmEntry(status.entry)}
        onCancel={cancelSave}
      />
    );
  }
  if (status.phase === 'refused' && status.error !== 'invalidValue') {
    const maxLength = MAX_NOTE_LENGTH;
    const messages = {
      futureTime: t`That time is in the future. Choose an earlier time or day.`,
      noteTooLong: t`The note is too long. Shorten it to ${maxLength} characters.`,
    };
    return (
      <MessageDialog
        title={t`Not saved yet`}
        message={messages[status.error]}
        onClose={cancelSave}
      />
    );
  }
  return (
    <HardwareKeyListener
      onKey={(key) => actions.pressKey(key)}
      onEnter={() => void actions.saveDraft()}
      onEscape={onEscape}
    />
  );
}
