import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { MessageDialog } from '../../components/MessageDialog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { describeInterruption } from '../../presentation/import/progressMessages';
import {
  clearProgress,
  loadInterruptedProgress,
  type ImportProgress,
} from '../../services/import/importJournal';

/** Says at launch what was stored, if the app was killed during an import or its Undo. */
export function InterruptedImportDialog(): ReactElement | null {
  const { t } = useLingui();
  const { adapters, logbook } = useServices();
  const formatter = useFormatter();
  const [progress, setProgress] = useState<ImportProgress>();
  useEffect(() => {
    void loadInterruptedProgress(adapters, logbook).then((found) => found && setProgress(found));
  }, [adapters, logbook]);
  if (!progress) return null;

  const { title, message } = describeInterruption(progress, formatter);
  const dismissDialog = (): void => {
    setProgress(undefined);
    void clearProgress(adapters);
  };
  return <MessageDialog title={t(title)} message={t(message)} onClose={dismissDialog} />;
}
