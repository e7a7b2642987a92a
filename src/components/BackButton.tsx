import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';

export function BackButton({ onPress = router.back }: { onPress?: () => void }): ReactElement {
  const { t } = useLingui();
  return <ActionButton kind="link" icon={ChevronLeft} label={t`Back`} onPress={onPress} />;
}
