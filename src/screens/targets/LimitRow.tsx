import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { TargetLimit } from '../../domain/targetInput';
import { BORDER_WIDTH, RADIUS } from '../../presentation/tokens';
import { LIMIT_LABELS } from './targetMessages';

export function LimitRow({
  limit,
  valueMgdl,
}: {
  limit: TargetLimit;
  valueMgdl: number;
}): ReactElement {
  const { t } = useLingui();
  const { palette, gutter, isStacked } = useAppearance();
  const label = t(LIMIT_LABELS[limit]);
  const value = useFormatter().formatValueWithUnit(valueMgdl);
  const colors = { backgroundColor: palette.card, borderColor: palette.controlBorder };
  return (
    <PressTarget
      accessibilityLabel={`${label} ${value}`}
      onPress={() => router.navigate({ pathname: '/target-editor', params: { limit } })}
      style={[layout.row, styles.row, colors, { padding: gutter }]}
    >
      <View style={layout.fill}>
        <AppText color={palette.secondaryText}>{label}</AppText>
        <AppText variant="display">{value}</AppText>
      </View>
      {!isStacked && <Icon icon={ChevronRight} color={palette.secondaryText} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
});
