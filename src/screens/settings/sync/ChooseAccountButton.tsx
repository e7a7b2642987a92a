import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { MessageDialog } from '../../../components/MessageDialog';
import { useServices } from '../../../context/services';

export function ChooseAccountButton(): ReactElement {
  const { t } = useLingui();
  const { syncEngine, adapters } = useServices();
  const [failureMessage, setFailureMessage] = useState<string>();

  const chooseAccount = async (): Promise<void> => {
    try {
      if ((await syncEngine.chooseAccount()) !== 'consentRefused') return;
      setFailureMessage(
        t`Tallydrop was not allowed to use that account’s Google Drive. To sync with it, choose it again and allow access.`,
      );
    } catch (error) {
      adapters.reportError('sync.chooseAccount', error);
      setFailureMessage(t`That did not work. Please try again.`);
    }
  };

  return (
    <>
      <ActionButton label={t`Choose account`} onPress={() => void chooseAccount()} />
      {failureMessage !== undefined && (
        <MessageDialog
          title={t`Account not connected`}
          message={failureMessage}
          onClose={() => setFailureMessage(undefined)}
        />
      )}
    </>
  );
}
