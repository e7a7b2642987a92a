import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { usePickFile } from './usePickFile';

/** Opens the file picker, and then the import screen unless the user cancels. */
export function ImportButton(props: Omit<ActionButtonProps, 'label' | 'onPress'>): ReactElement {
  const { t } = useLingui();
  const pickFile = usePickFile(() => router.navigate('/import'));
  return (
    <ActionButton icon={FileInput} {...props} label={t`Bring in readings`} onPress={pickFile} />
  );
}
