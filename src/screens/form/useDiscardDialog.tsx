import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { wording } from '../../presentation/wording';

/** Blocks leaving the screen while `isUnsaved`. Returns the confirmation dialog while it is open. */
export function useDiscardDialog(isUnsaved: boolean): ReactElement | undefined {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));
  useReloadBlocker(isUnsaved);

  if (!blockedAction) return undefined;
  return (
    <ConfirmDialog
      title={wording.form.discardTitle}
      message={wording.form.discardMessage}
      confirmLabel={wording.form.discardConfirm}
      cancelLabel={wording.form.discardCancel}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
