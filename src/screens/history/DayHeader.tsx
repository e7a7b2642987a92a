import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getAverageMgdl } from '../../domain/statistics';
import { getRecentDaysRange, selectRange, type Timeline } from '../../domain/timeline';
import { SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';

// In points per unit of text scale.
const MIN_HEIGHT_FOR_AVERAGE = 440;

interface DayHeaderProps {
  dayStartMs: number;
  /** Unfiltered, so that a filter never changes a day's average. */
  timeline: Timeline;
  isFiltered: boolean;
  /** The sticky copy repeats a header that is also in the list, so screen readers skip it. */
  isStickyCopy: boolean;
}

export const DayHeader = memo(function DayHeader({
  dayStartMs,
  timeline,
  isFiltered,
  isStickyCopy,
}: DayHeaderProps): ReactElement {
  const { palette, isStacked, windowHeight, textScale } = useAppearance();
  const formatter = useFormatter();
  const averageMgdl = getAverageMgdl(selectRange(timeline, getRecentDaysRange(1, dayStartMs)));
  const day = formatter.formatDay(dayStartMs);
  const label = isFiltered ? wording.history.wholeDayAverage : wording.history.average;
  const average = averageMgdl === undefined ? '' : `${label} ${formatter.formatValue(averageMgdl)}`;
  // With large text, a full sticky header would cover half of the list.
  const hidesAverage =
    isStickyCopy && isStacked && windowHeight / textScale < MIN_HEIGHT_FOR_AVERAGE;
  return (
    <View
      accessible={!isStickyCopy}
      aria-hidden={isStickyCopy}
      role="heading"
      aria-label={`${day}. ${average} ${wording.unitNames[formatter.unit]}`}
      testID={isStickyCopy ? 'sticky-day' : 'day-header'}
      style={[
        layout.wrappingRow,
        styles.header,
        hidesAverage && styles.dateOnly,
        { backgroundColor: palette.page },
      ]}
    >
      <AppText variant="label" color={palette.heading}>
        {day}
      </AppText>

      {!hidesAverage && <AppText color={palette.secondaryText}>{average}</AppText>}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.sm, rowGap: 0 },
  dateOnly: { paddingBottom: 0 },
});
