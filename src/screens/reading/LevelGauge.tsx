import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { CATEGORIES, LEVELS } from '../../domain/category';
import { getLevelRanges } from '../../domain/levelRanges';
import { getGaugePosition } from '../../presentation/gaugeGeometry';
import type { Measurement } from '../../presentation/readingDescriptions';
import { SPACE } from '../../presentation/tokens';

const MARKER_SIZE = 28;

/** One equal segment for each level. The lowest value of each category stands at its left edge. */
export function LevelGauge({
  measurement,
  width,
}: {
  measurement: Measurement;
  width: number;
}): ReactElement {
  const { palette, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const ranges = getLevelRanges(measurement.timing, formatter.unit);
  const segmentWidth = width / LEVELS.length;
  const markerStyle = {
    left: getGaugePosition(measurement) * width,
    backgroundColor: palette.card,
    borderColor: palette.text,
  };
  return (
    <View aria-hidden testID="level-gauge">
      <View style={styles.track}>
        {LEVELS.map((level) => (
          <View
            key={level}
            style={[
              styles.segment,
              { backgroundColor: level === 'Low' ? palette.low : palette.categories[level].mark },
            ]}
          />
        ))}
        <View style={[styles.marker, markerStyle]} />
      </View>
      <View style={[styles.limits, { paddingHorizontal: segmentWidth / 2, height: lineHeight }]}>
        {CATEGORIES.map((category) => (
          <View key={category} style={layout.fill}>
            <AppText
              variant="label"
              color={palette.secondaryText}
              isCentered
              fitBox={{ width: segmentWidth - SPACE.sm }}
            >
              {formatter.formatValue(ranges[category].minMgdl)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, height: MARKER_SIZE },
  segment: { flex: 1, height: MARKER_SIZE / 2, borderRadius: MARKER_SIZE / 4 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 5,
  },
  limits: { flexDirection: 'row', alignItems: 'center' },
});
