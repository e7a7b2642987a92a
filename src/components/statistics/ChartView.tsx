import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import type { Chart } from '../../presentation/chart/charts';
import { SPACE } from '../../presentation/tokens';
import { AppText, Heading } from '../AppText';
import { layout } from '../layoutStyles';
import { DrawingView } from './DrawingView';

/** A chart with its title and legend. */
export function ChartView({ chart }: { chart: Chart }): ReactElement {
  const { palette } = useAppearance();
  return (
    <View style={styles.chart}>
      <Heading>{chart.title}</Heading>
      <View accessible role="img" aria-label={chart.accessibilityLabel} testID="trend-chart">
        <DrawingView drawing={chart.drawing} />
      </View>
      <View accessible style={styles.legend}>
        {chart.legend.map(({ swatch, label }) => (
          <View key={label} style={[layout.row, styles.legendEntry]}>
            <DrawingView drawing={swatch} />
            <AppText color={palette.secondaryText}>{label}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  legendEntry: { gap: SPACE.xs },
});
