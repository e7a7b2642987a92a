import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../components/ActionButton';
import { useAppearance } from '../context/appearance';
import { wording } from '../presentation/wording';
import { openLog } from './navigation';

export function LogReadingButton(
  props: Pick<ActionButtonProps, 'style' | 'textVariant'>,
): ReactElement {
  const { isNarrow } = useAppearance();
  return (
    <ActionButton
      {...props}
      kind="primary"
      icon={isNarrow ? undefined : Plus}
      label={wording.logReading}
      onPress={openLog}
    />
  );
}
