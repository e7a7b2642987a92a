import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Period } from '../../domain/period';
import { describeChart } from '../../presentation/chart/chartDescription';
import { drawChart } from '../../presentation/chart/chartDrawing';
import { buildLegend } from '../../presentation/chart/chartLegend';
import { scaleTextSize } from '../../presentation/metrics';
import { BORDER_WIDTH, MIN_TEXT_SIZE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { AppText, Heading } from '../AppText';
import { layout } from '../layoutStyles';
import { Panel } from '../Panel';
import { DrawingView } from './DrawingView';

const LINE_WIDTH = 3;
const HEIGHT_IN_EM = { stacked: 10, regular: 12.5, spacious: 16 };

interface ChartPanelProps {
  period: Period;
  /** The outer width of the panel. Passing it saves a layout pass. */
  width: number;
}

export const ChartPanel = memo(function ChartPanel({
  period,
  width,
}: ChartPanelProps): ReactElement {
  const { palette, gutter, textScale, isStacked, isSpacious } = useAppearance();
  const formatter = useFormatter();
  const fontSize = scaleTextSize(MIN_TEXT_SIZE, textScale);
  const unstackedHeightInEm = isSpacious ? HEIGHT_IN_EM.spacious : HEIGHT_IN_EM.regular;
  const size = {
    width: width - 2 * (gutter + BORDER_WIDTH),
    height: (isStacked ? HEIGHT_IN_EM.stacked : unstackedHeightInEm) * fontSize,
    fontSize,
  };
  const markStyle = { palette, lineWidth: LINE_WIDTH };

  return (
    <Panel testID="chart-panel">
      <View style={layout.wrappingRow}>
        <Heading>
          {wording.statistics.formatFilteredTitle(wording.chart.title, period.timing)}
        </Heading>
        <AppText color={palette.secondaryText}>{wording.units[formatter.unit]}</AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={describeChart(period, formatter)}
        testID="trend-chart"
      >
        <DrawingView drawing={drawChart(period, size, formatter, markStyle)} />
      </View>
      <View style={layout.wrappingRow}>
        {buildLegend(period, formatter, markStyle).map(({ swatch, title, detail }) => (
          <View key={title} accessible style={layout.row}>
            <DrawingView drawing={swatch} />
            <View style={styles.legendText}>
              <AppText variant="label">{title}</AppText>
              {detail !== undefined && <AppText color={palette.secondaryText}>{detail}</AppText>}
            </View>
          </View>
        ))}
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({
  legendText: { flexShrink: 1 },
});
