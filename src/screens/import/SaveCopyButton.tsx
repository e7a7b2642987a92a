import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import type { DialogContentProps } from '../../components/DialogFrame';
import { MessageDialog } from '../../components/MessageDialog';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';

/** Shows its result in a dialog of its own, so it also works inside another dialog. */
export function SaveCopyButton(): ReactElement {
  const { t } = useLingui();
  const services = useServices();
  const formatter = useFormatter();
  const [isSaving, setIsSaving] = useState(false);
  const [result, setResult] = useState<DialogContentProps>();

  const saveAndShowResult = async (): Promise<void> => {
    setIsSaving(true);
    try {
      const { saveCopy } = await import('./lazyEntry');
      setResult(await saveCopy(services, formatter));
    } catch (error) {
      services.adapters.reportError('copy.saveCopy', error);
      setResult({
        title: t`No copy was saved`,
        message: t`The file could not be written. Free some space or choose another folder, then try again.`,
      });
    }
    setIsSaving(false);
  };

  return (
    <>
      <ActionButton
        icon={Download}
        label={t`Save a copy`}
        isDisabled={isSaving}
        onPress={() => void saveAndShowResult()}
      />
      {result && <MessageDialog {...result} onClose={() => setResult(undefined)} />}
    </>
  );
}
