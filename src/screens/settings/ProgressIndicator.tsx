import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { SPACE } from '../../presentation/tokens';

/** `progress` is a fraction, or 0 while the amount of work is unknown. */
export function ProgressIndicator({ progress = 0 }: { progress?: number }): ReactElement {
  const { t, i18n } = useLingui();
  const { palette } = useAppearance();
  const percentage = i18n.number(progress, { style: 'percent' });
  const label = progress > 0 ? t`${percentage} done` : t`Please wait.`;
  return (
    <View style={[layout.row, { padding: SPACE.sm }]}>
      <ActivityIndicator aria-label={label} size="large" color={palette.link} />
      <AppText variant="label">{label}</AppText>
    </View>
  );
}
