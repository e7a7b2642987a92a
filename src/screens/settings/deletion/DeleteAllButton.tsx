import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { useServices } from '../../../context/services';

/** `DeletionOverlay` shows the dialogs that follow. */
export function DeleteAllButton(): ReactElement {
  const { t } = useLingui();
  const { dataDeletion } = useServices();
  return (
    <ActionButton
      kind="destructive"
      icon={Trash}
      label={t`Delete all data`}
      onPress={() => void dataDeletion.startDeletion()}
    />
  );
}
