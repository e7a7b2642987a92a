import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/appearance';
import { useFormatter } from '../context/formatter';
import { getCategory, isLow, LEVELS, type Level } from '../domain/category';
import type { Size } from '../presentation/displayLayout';
import type { Measurement } from '../presentation/readingDescriptions';
import { estimateMinLineWidth, estimateTextWidth } from '../presentation/textFit';
import { BORDER_WIDTH, RADIUS, SPACE } from '../presentation/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VERTICAL_PADDING = 2;
const VERTICAL_INSET = 2 * (VERTICAL_PADDING + BORDER_WIDTH);
const HORIZONTAL_INSET = 2 * (SPACE.sm + BORDER_WIDTH);

/** Returns the size of the widest chip on one line, and on two. */
export function useWidestChipSizes(): { oneLine: Size; twoLines: Size } {
  const { bodyTextSize, lineHeight } = useAppearance();
  const formatter = useFormatter();
  return useMemo(() => {
    const labels = LEVELS.map((level) => formatter.formatLevel(level));
    const getChipSize = (textWidth: number, lineCount: number): Size => ({
      width: Math.ceil(textWidth) + HORIZONTAL_INSET,
      height: lineCount * lineHeight + VERTICAL_INSET,
    });
    const labelWidths = labels.map((label) => estimateTextWidth(label, bodyTextSize));
    return {
      oneLine: getChipSize(Math.max(...labelWidths), 1),
      twoLines: getChipSize(estimateMinLineWidth(labels, bodyTextSize), 2),
    };
  }, [formatter, bodyTextSize, lineHeight]);
}

/** With `maxSize`, the label wraps or shrinks to keep the chip within it. */
export function LevelChip({ level, maxSize }: { level: Level; maxSize?: Size }): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { foreground, fill, border } =
    level === 'Low'
      ? { foreground: palette.onLow, fill: palette.low, border: palette.low }
      : palette.categories[level];
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: fill, borderColor: border },
        maxSize && { maxWidth: maxSize.width },
      ]}
    >
      {level === 'Low' && <Icon icon={ArrowDown} color={foreground} size={18} />}
      <AppText
        variant="label"
        color={foreground}
        reservedWidth={HORIZONTAL_INSET}
        fitBox={
          maxSize && {
            width: maxSize.width - HORIZONTAL_INSET,
            height: maxSize.height - VERTICAL_INSET,
          }
        }
      >
        {formatter.formatLevel(level)}
      </AppText>
    </View>
  );
}

/** Shows the category, preceded by the Low label where it applies. */
export function CategoryChips({ valueMgdl, timing }: Measurement): ReactElement {
  const categoryChip = <LevelChip level={getCategory(valueMgdl, timing)} />;
  if (!isLow(valueMgdl)) return categoryChip;
  return (
    <View style={styles.chips}>
      <LevelChip level="Low" />
      {categoryChip}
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
    borderRadius: RADIUS.control,
  },
});
