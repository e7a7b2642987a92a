import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { useFormatter } from '../context/formatter';
import { getCategory, isLow, LEVELS, type Level } from '../domain/category';
import type { Measurement } from '../presentation/readingDescriptions';
import { estimateTextWidth } from '../presentation/textFit';
import { BORDER_WIDTH, RADIUS, SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VERTICAL_PADDING = 2;

export function useWidestChipSize(): { width: number; height: number } {
  const { bodyTextSize, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const labelWidths = LEVELS.map((level) =>
    estimateTextWidth(formatter.formatLevel(level), bodyTextSize),
  );
  return {
    width: Math.max(...labelWidths) + 2 * (SPACE.sm + BORDER_WIDTH),
    height: lineHeight + 2 * (VERTICAL_PADDING + BORDER_WIDTH),
  };
}

export function LevelChip({ level }: { level: Level }): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { foreground, fill, border } =
    level === 'Low'
      ? { foreground: palette.onLow, fill: palette.low, border: palette.low }
      : palette.categories[level];
  return (
    <View style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {level === 'Low' && <Icon icon={ArrowDown} color={foreground} size={18} />}
      <AppText variant="label" color={foreground}>
        {formatter.formatLevel(level)}
      </AppText>
    </View>
  );
}

/** Shows the category, preceded by the Low label where it applies. */
export function CategoryChips({ valueMgdl, timing }: Measurement): ReactElement {
  return (
    <View style={styles.chips}>
      {isLow(valueMgdl) && <LevelChip level="Low" />}
      <LevelChip level={getCategory(valueMgdl, timing)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, flexShrink: 1, maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: VERTICAL_PADDING,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.hero,
  },
});
