import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Period } from '../../domain/period';
import { describeLevelCounts } from '../../presentation/report/periodDescriptions';
import { SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { AppText, Heading } from '../AppText';
import { LevelChip } from '../CategoryChips';
import { layout } from '../layoutStyles';
import { Panel } from '../Panel';

export function CategoryCountsPanel({ period }: { period: Period }): ReactElement {
  const text = wording.statistics;
  return (
    <Panel testID="category-counts" style={layout.grow}>
      <Heading>{text.formatFilteredTitle(text.categories, period.timing)}</Heading>
      {describeLevelCounts(period).map(({ level, count }) => (
        <View
          key={level}
          accessible
          style={[layout.wrappingRow, level === 'Low' && styles.subtotal]}
        >
          <LevelChip level={level} />
          <View style={styles.count}>
            <AppText variant={level === 'Low' ? 'label' : 'title'}>{count}</AppText>
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Keeps a count on the right when large text wraps it below its chip.
  count: { marginLeft: 'auto', maxWidth: '100%' },
  subtotal: { paddingLeft: SPACE.xl },
});
