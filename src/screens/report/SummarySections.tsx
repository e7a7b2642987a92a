import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { CategoryBar } from '../../components/statistics/CategoryBar';
import { ChartView } from '../../components/statistics/ChartView';
import { useCharts } from '../../components/statistics/useCharts';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Period } from '../../domain/period';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import type { TimingRow } from '../../domain/timingSummary';
import { describeOmittedLows } from '../../presentation/report/lowsTable';
import {
  describeTargets,
  listCategoryTexts,
  listKeyFigures,
  REPORT_LABELS,
  type ReportContent,
} from '../../presentation/report/reportContent';
import { formatTimingRowLabel } from '../../presentation/report/timingTable';
import { SPACE } from '../../presentation/tokens';
import { SheetLine, SheetSection, useSheetContentWidth } from './Sheet';

const MAX_LISTED_LOW_COUNT = 6;

export function KeyFiguresSection({ content }: { content: ReportContent }): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  return (
    <SheetSection>
      {listKeyFigures(content, formatter).map(({ id, title, value, caption, secondCaption }) => (
        <View
          key={id}
          accessible
          testID={`${id}-figure`}
          style={[layout.wrappingRow, styles.figure]}
        >
          <View style={styles.figureTitle}>
            <AppText variant="label">{title}</AppText>
          </View>
          {value !== undefined && <AppText variant="title">{value}</AppText>}
          <AppText color={palette.secondaryText}>{caption}</AppText>
          {secondCaption !== undefined && (
            <AppText color={palette.secondaryText}>{secondCaption}</AppText>
          )}
        </View>
      ))}
    </SheetSection>
  );
}

function TimingLine({ row }: { row: TimingRow }): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const average =
    row.averageMgdl === undefined ? undefined : formatter.formatValue(row.averageMgdl);
  return (
    <View accessible style={row.dayPart && styles.dayPart}>
      <AppText variant={row.dayPart ? 'body' : 'label'}>
        {formatTimingRowLabel(row, formatter)}
      </AppText>
      <View style={layout.wrappingRow}>
        <AppText color={palette.secondaryText}>{formatter.formatReadingCount(row.count)}</AppText>
        {average !== undefined && <AppText>{t`Average ${average}`}</AppText>}
      </View>
    </View>
  );
}

export function TimingsSection({ rows }: { rows: TimingRow[] }): ReactElement {
  return (
    <SheetSection testID="timing-averages">
      {rows.map((row) => (
        <TimingLine key={`${row.timing} ${row.dayPart}`} row={row} />
      ))}
    </SheetSection>
  );
}

export function CategoriesSection({ content }: { content: ReportContent }): ReactElement {
  const { period, figures, targets } = content;
  const formatter = useFormatter();
  const targetTexts = targets && describeTargets(period, targets, formatter);
  return (
    <>
      <SheetSection testID="category-counts">
        <CategoryBar counts={figures.categoryCounts} />
        {listCategoryTexts(figures.categoryCounts, formatter).map(({ category, label, detail }) => (
          <SheetLine key={category} label={label} value={detail} />
        ))}
      </SheetSection>
      {targetTexts && (
        <SheetSection>
          <AppText variant="label">{targetTexts.share}</AppText>
          <AppText>{targetTexts.limits}</AppText>
        </SheetSection>
      )}
    </>
  );
}

export function ChartSections({ period }: { period: Period }): ReactElement[] {
  const charts = useCharts(period, useSheetContentWidth());
  return charts.map((chart) => (
    <SheetSection key={chart.group}>
      <ChartView chart={chart} />
    </SheetSection>
  ));
}

function LowLine({ low }: { low: Reading }): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const takenAtMs = getTakenAtMs(low);
  return (
    <View accessible>
      <SheetLine
        label={`${formatter.formatDate(takenAtMs, 'monthDay')}, ${formatter.formatClockTime(takenAtMs)}`}
        value={formatter.formatValueWithUnit(low.valueMgdl)}
      />
      <AppText color={palette.secondaryText}>{formatter.formatTiming(low.timing)}</AppText>
    </View>
  );
}

/** `lows` must be sorted lowest first. */
export function LowsSection({ lows }: { lows: Reading[] }): ReactElement {
  const formatter = useFormatter();
  const omittedCount = lows.length - MAX_LISTED_LOW_COUNT;
  return (
    <SheetSection testID="report-lows">
      <Heading>{formatter.formatMessage(REPORT_LABELS.lows)}</Heading>
      {lows.slice(0, MAX_LISTED_LOW_COUNT).map((low) => (
        <LowLine key={low.id} low={low} />
      ))}
      {omittedCount > 0 && <AppText>{describeOmittedLows(omittedCount, formatter)}</AppText>}
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  figure: { justifyContent: 'flex-end', rowGap: 0 },
  figureTitle: { flexGrow: 1, maxWidth: '100%' },
  dayPart: { paddingStart: SPACE.lg },
});
