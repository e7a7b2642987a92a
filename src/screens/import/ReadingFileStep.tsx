import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { ImportFrame } from './ImportFrame';
import { StatementPanel } from './StatementPanel';

export function ReadingFileStep(): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const title = t`Looking through the file…`;
  return (
    <ImportFrame>
      <StatementPanel title={title}>
        <ActivityIndicator aria-label={title} size="large" color={palette.link} />
      </StatementPanel>
    </ImportFrame>
  );
}
