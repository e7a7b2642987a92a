import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { CategoryBar } from '../../components/statistics/CategoryBar';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Period } from '../../domain/period';
import { countCategories } from '../../domain/statistics';
import { listCategoryShares } from '../../presentation/statistics/categoryDescriptions';
import { RADIUS, SPACE } from '../../presentation/tokens';

export const CategoryCountsPanel = memo(function CategoryCountsPanel({
  period,
}: {
  period: Period;
}): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const counts = countCategories(period.readings);
  const shares = listCategoryShares(counts, useFormatter());
  return (
    <Panel testID="category-counts" style={layout.grow}>
      <Heading>{t`By category`}</Heading>
      <CategoryBar counts={counts} />
      {shares.map(({ category, count, percentage, lowNote }) => (
        <View key={category} accessible style={styles.category}>
          <View style={layout.wrappingRow}>
            <LevelChip level={category} />
            <View style={styles.count}>
              <AppText variant="heading">{`${count} (${percentage})`}</AppText>
            </View>
          </View>
          {lowNote !== undefined && (
            <View style={[styles.lowNote, { backgroundColor: palette.low }]}>
              <AppText variant="label" color={palette.onLow}>
                {lowNote}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </Panel>
  );
});

const styles = StyleSheet.create({
  category: { gap: SPACE.xs },
  // Keeps a count on the right when large text wraps it below its chip.
  count: { marginLeft: 'auto', maxWidth: '100%' },
  lowNote: {
    alignSelf: 'flex-start',
    marginLeft: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
