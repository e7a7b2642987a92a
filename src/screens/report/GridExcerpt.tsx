import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { isLow } from '../../domain/category';
import type { GridDay, GridRow } from '../../domain/dayGrid';
import { TIMINGS } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import { describeMeasurement } from '../../presentation/readingDescriptions';
import { describeGap } from '../../presentation/report/gridTable';
import { estimateTextWidth } from '../../presentation/textFit';
import { SPACE } from '../../presentation/tokens';
import { SheetSection, useSheetContentWidth } from './Sheet';

const ROW_COUNT = 5;

function DayRow({ day, labelWidth }: { day: GridDay; labelWidth: number }): ReactElement {
  const formatter = useFormatter();
  const date = formatter.formatDate(day.dayStartMs, 'monthDay');
  const descriptions = day.cells.flat().map((reading) => describeMeasurement(reading, formatter));
  return (
    <View
      accessible
      role="group"
      aria-label={[date, ...descriptions].join('. ')}
      style={styles.row}
    >
      <View style={{ width: labelWidth }}>
        <AppText>{date}</AppText>
      </View>
      {day.cells.map((readings, timingIndex) => (
        <View key={timingIndex} style={styles.cell}>
          {readings.map(({ id, valueMgdl }) => (
            <AppText key={id} variant="label">
              {[{ text: formatter.formatValue(valueMgdl), isMarked: isLow(valueMgdl) }]}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

/** The newest rows of the day grid. Renders nothing where large text leaves no room for five columns. */
export function GridExcerpt({ gridRows }: { gridRows: GridRow[] }): ReactElement | null {
  const { palette, bodyTextSize } = useAppearance();
  const formatter = useFormatter();
  const contentWidth = useSheetContentWidth();
  const measureText = (text: string): number => estimateTextWidth(text, bodyTextSize) + SPACE.xs;

  const rows = gridRows.slice(0, ROW_COUNT);
  const days = rows.filter((row) => row.type === 'day');
  const labelWidth = Math.max(
    ...days.map((day) => measureText(formatter.formatDate(day.dayStartMs, 'monthDay'))),
  );
  const cellWidth = (contentWidth - labelWidth) / TIMINGS.length;
  if (measureText(formatter.formatValue(MAX_MGDL)) > cellWidth) return null;
  const fitsTimingNames = TIMINGS.every(
    (timing) => measureText(formatter.formatTiming(timing)) <= cellWidth,
  );

  return (
    <View testID="grid-excerpt">
      <View aria-hidden style={[styles.row, styles.head, { paddingStart: labelWidth }]}>
        {TIMINGS.map((timing) => (
          <View key={timing} style={styles.cell}>
            <Icon icon={TIMING_ICONS[timing]} color={palette.heading} size={26} />
            {fitsTimingNames && <AppText variant="label">{formatter.formatTiming(timing)}</AppText>}
          </View>
        ))}
      </View>
      {rows.map((row, rowIndex) => (
        <SheetSection key={rowIndex}>
          {row.type === 'day' ? (
            <DayRow day={row} labelWidth={labelWidth} />
          ) : (
            <AppText color={palette.secondaryText}>{describeGap(row, formatter)}</AppText>
          )}
        </SheetSection>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  head: { paddingBottom: SPACE.sm },
  cell: { flex: 1, alignItems: 'center' },
});
