import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useReloadBlocker } from '../../context/timeZoneReload';

/** Blocks leaving the screen while `isUnsaved`. Returns the confirmation dialog while it is open. */
export function useDiscardDialog(isUnsaved: boolean): ReactElement | undefined {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isUnsaved, ({ data }) => setBlockedAction(data.action));
  useReloadBlocker(isUnsaved);

  if (!blockedAction) return undefined;
  return (
    <ConfirmDialog
      title={t`Leave without saving?`}
      message={t`What you entered has not been saved yet.`}
      confirmLabel={t`Discard changes`}
      cancelLabel={t`Keep editing`}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
