import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../components/ActionButton';
import { useAppearance } from '../context/appearance';
import { openLog } from './navigation';

export function LogReadingButton(
  props: Pick<ActionButtonProps, 'style' | 'textVariant' | 'fitWidth'>,
): ReactElement {
  const { t } = useLingui();
  const { isNarrow, readableWidth } = useAppearance();
  return (
    <ActionButton
      fitWidth={readableWidth}
      {...props}
      kind="primary"
      icon={isNarrow ? undefined : Plus}
      label={t`Log reading`}
      onPress={openLog}
    />
  );
}
