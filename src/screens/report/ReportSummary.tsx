import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { ControlGrid } from '../../components/ControlGrid';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { CategoryCountsPanel } from '../../components/statistics/CategoryCountsPanel';
import { ChartPanel } from '../../components/statistics/ChartPanel';
import { A1cTile, AverageAndCountTiles } from '../../components/statistics/FigureTiles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { filterPeriod, type Period } from '../../domain/period';
import { TIMINGS } from '../../domain/reading';
import { describeDates, formatAverage } from '../../presentation/report/periodDescriptions';
import { wording } from '../../presentation/wording';

function TimingAveragesPanel({ period }: { period: Period }): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  return (
    <Panel testID="timing-averages" style={layout.grow}>
      <Heading>{wording.statistics.timings}</Heading>
      {TIMINGS.map((timing) => {
        const timingPeriod = filterPeriod(period, timing);
        const average = formatAverage(timingPeriod, formatter);
        return (
          <View key={timing} accessible>
            <AppText variant="label">{wording.timings[timing]}</AppText>
            <View style={layout.wrappingRow}>
              <AppText color={palette.secondaryText}>
                {wording.formatReadingCount(timingPeriod.readings.length)}
              </AppText>
              {average !== undefined && <AppText>{wording.report.formatAverage(average)}</AppText>}
            </View>
          </View>
        );
      })}
    </Panel>
  );
}

/** The part of the preview above the table rows. */
export function ReportSummary({ period }: { period: Period }): ReactElement {
  const { palette, readableWidth, isWide } = useAppearance();
  const formatter = useFormatter();
  return (
    <>
      <View>
        <Heading>{wording.report.documentTitle}</Heading>
        <AppText testID="report-dates" color={palette.secondaryText}>
          {describeDates(period, formatter)}
        </AppText>
      </View>
      <ControlGrid columnCount={1}>
        <AverageAndCountTiles period={period} />
        <A1cTile period={period} title={wording.statistics.a1c} />
        <ControlGrid columnCount={isWide ? 2 : 1}>
          <TimingAveragesPanel period={period} />
          <CategoryCountsPanel period={period} />
        </ControlGrid>
        <ChartPanel period={period} width={readableWidth} />
      </ControlGrid>
      <Heading>{wording.report.tableTitle}</Heading>
    </>
  );
}
