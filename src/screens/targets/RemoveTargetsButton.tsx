import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MessageDialog } from '../../components/MessageDialog';
import { useServices } from '../../context/services';

export function RemoveTargetsButton(): ReactElement {
  const { t } = useLingui();
  const { settings, adapters } = useServices();
  const [openDialog, setOpenDialog] = useState<'confirmation' | 'error'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const removeTargets = (): void => {
    settings.updateSettings({ targets: null }).then(closeDialog, (error: unknown) => {
      adapters.reportError('targets.remove', error);
      setOpenDialog('error');
    });
  };
  return (
    <>
      <ActionButton
        kind="destructive"
        label={t`Remove targets`}
        onPress={() => setOpenDialog('confirmation')}
      />
      {openDialog === 'confirmation' && (
        <ConfirmDialog
          title={t`Remove your targets?`}
          message={t`Your readings stay as they are.`}
          confirmLabel={t`Remove`}
          onConfirm={removeTargets}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'error' && (
        <MessageDialog
          title={t`Not removed`}
          message={t`Your targets could not be removed. Please try again.`}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
