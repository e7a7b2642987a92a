import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { Panel } from '../../components/Panel';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { LEVELS } from '../../domain/category';
import { getGaugePosition } from '../../presentation/gaugeGeometry';
import { explainLevel, type Measurement } from '../../presentation/readingDescriptions';
import { SPACE } from '../../presentation/tokens';

const MARKER_SIZE = 28;

export function LevelExplanation(measurement: Measurement): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  return (
    <Panel style={styles.panel}>
      <CategoryChips {...measurement} />
      <View aria-hidden style={styles.gauge}>
        {LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.segment,
              { backgroundColor: level === 'Low' ? palette.low : palette.categories[level].mark },
            ]}
          />
        ))}
        <View
          style={[
            styles.marker,
            {
              left: `${getGaugePosition(measurement) * 100}%`,
              backgroundColor: palette.card,
              borderColor: palette.text,
            },
          ]}
        />
      </View>
      <AppText>{explainLevel(measurement, formatter)}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-evenly' },
  gauge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, height: MARKER_SIZE },
  segment: { flex: 1, height: MARKER_SIZE / 2, borderRadius: MARKER_SIZE / 4 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 5,
  },
});
