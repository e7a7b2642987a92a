import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../components/ActionButton';

export function SourcesButton(props: Pick<ActionButtonProps, 'kind' | 'style'>): ReactElement {
  const { t } = useLingui();
  return (
    <ActionButton
      {...props}
      icon={BookOpen}
      label={t({ message: 'Sources', comment: 'The medical publications that the app cites' })}
      onPress={() => router.navigate('/sources')}
    />
  );
}
