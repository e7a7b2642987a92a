import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { listLevelCounts, type CategoryCounts } from '../../domain/statistics';

const BAR_HEIGHT = 14;

/** Hidden from screen readers: the caller supplies the text, as from `describeCategoryCounts`. */
export function CategoryBar({ counts }: { counts: CategoryCounts }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View aria-hidden testID="category-bar" style={styles.bar}>
      {listLevelCounts(counts).map(({ level, count }) => {
        const backgroundColor = level === 'Low' ? palette.low : palette.categories[level].mark;
        return <View key={level} style={[styles.segment, { flexGrow: count, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  // One low among hundreds of readings must stay visible.
  segment: { minWidth: 6 },
});
