import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { wording } from '../presentation/wording';
import { ActionButton } from './ActionButton';

export function BackButton(): ReactElement {
  return <ActionButton kind="link" icon={ChevronLeft} label={wording.back} onPress={router.back} />;
}
