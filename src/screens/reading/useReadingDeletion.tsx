import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useUndoStore } from '../../context/undoStore';
import { useAsyncAction, type ActionStatus } from '../../context/useAsyncAction';
import type { Reading } from '../../domain/reading';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';

interface ReadingDeletion {
  requestDeletion: () => void;
  status: ActionStatus;
  /** The confirmation. After a failure it stays open with the advice, for a retry. */
  dialog: ReactElement | undefined;
}

export function useReadingDeletion(reading: Reading): ReadingDeletion {
  const { t } = useLingui();
  const { commands } = useServices();
  const formatter = useFormatter();
  const [phase, setPhase] = useState<'closed' | 'asking' | 'confirmed'>('closed');
  const [deleteReading, status, error] = useAsyncAction('reading.deleteReading', async () => {
    setPhase('confirmed');
    const deletedReading = await commands.deleteReading(reading.id);
    if (deletedReading) useUndoStore.setState({ deletedReading });
    setPhase('closed');
  });
  const hasFailed = phase === 'confirmed' && status === 'failed';
  const dialog = (
    <ConfirmDialog
      title={hasFailed ? t`This could not be deleted.` : t`Delete this reading?`}
      message={hasFailed ? t(getWriteErrorAdvice(error)) : summarizeReading(reading, formatter)}
      confirmLabel={t`Delete`}
      onConfirm={deleteReading}
      onCancel={() => setPhase('closed')}
    />
  );
  return {
    requestDeletion: () => setPhase('asking'),
    status,
    dialog: phase === 'closed' ? undefined : dialog,
  };
}
