import { useLingui } from '@lingui/react/macro';
import { isSameYear } from 'date-fns/isSameYear';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WidthInset } from '../../components/AvailableWidth';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getAverageMgdl } from '../../domain/statistics';
import { getRecentDaysRange, selectRange, type Timeline } from '../../domain/timeline';
import { SPACE } from '../../presentation/tokens';
import { useHistoryLayout } from './useHistoryLayout';

interface DayHeaderProps {
  dayStartMs: number;
  /** Unfiltered, so that a filter never changes a day's average. */
  timeline: Timeline;
  isFiltered: boolean;
  isPinned?: boolean;
}

export const DayHeader = memo(function DayHeader(props: DayHeaderProps): ReactElement {
  const { dayStartMs, timeline, isFiltered, isPinned } = props;
  const { t } = useLingui();
  const { palette } = useAppearance();
  const { isCompact } = useHistoryLayout();
  const formatter = useFormatter();
  const dayReadings = selectRange(timeline, getRecentDaysRange(1, dayStartMs));
  const averageMgdl = getAverageMgdl(dayReadings) ?? NaN;
  const formatAverage = (average: string): string =>
    isFiltered ? t`Whole day average ${average}` : t`Average ${average}`;
  const fullDate = formatter.formatDay(dayStartMs);
  // A full weekday and a year would push the average onto a second line.
  const date = isSameYear(dayStartMs, formatter.todayStartMs)
    ? fullDate
    : formatter.formatDate(dayStartMs, 'shortWeekdayMonthDayYear');
  const isDateOnly = isPinned && isCompact;
  return (
    <View
      accessible={!isPinned}
      role="heading"
      aria-label={`${fullDate}. ${formatAverage(formatter.formatValueWithUnitName(averageMgdl))}`}
      testID={isPinned ? 'sticky-day' : 'day-header'}
      style={[layout.wrappingRow, styles.header, isDateOnly && styles.dateOnly]}
    >
      <WidthInset inset={2 * SPACE.xs}>
        <AppText variant="label" color={palette.heading}>
          {date}
        </AppText>
        {!isDateOnly && (
          <AppText color={palette.secondaryText}>
            {formatAverage(formatter.formatValue(averageMgdl))}
          </AppText>
        )}
      </WidthInset>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm, rowGap: 0 },
  dateOnly: { paddingBottom: 0 },
});
