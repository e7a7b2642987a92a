import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { Panel } from '../../components/Panel';
import { useTargetStatusText } from '../../components/statistics/useTargetStatusText';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getLevel } from '../../domain/category';
import { TIMINGS } from '../../domain/reading';
import { explainLevel } from '../../presentation/levelExplanation';
import type { Measurement } from '../../presentation/readingDescriptions';
import { estimateTextHeight } from '../../presentation/textFit';
import { BORDER_WIDTH, SPACE } from '../../presentation/tokens';
import { LevelGauge } from './LevelGauge';

/** Its height is the same for every timing, so choosing one never moves the choices below it. */
export function LevelExplanation({
  measurement,
  width,
}: {
  measurement: Measurement;
  width: number;
}): ReactElement {
  const { valueMgdl } = measurement;
  const { gap, gutter, bodyTextSize, lineHeight } = useAppearance();
  const formatter = useFormatter();
  const targetStatus = useTargetStatusText(measurement);
  const contentWidth = width - 2 * (gutter + BORDER_WIDTH);
  const sentenceHeights = TIMINGS.map((timing) =>
    estimateTextHeight(explainLevel({ valueMgdl, timing }, formatter), bodyTextSize, contentWidth),
  );
  return (
    <Panel style={{ gap: gap / 2, paddingVertical: gutter - SPACE.xs }}>
      <View style={styles.chip}>
        <LevelChip level={getLevel(valueMgdl, measurement.timing)} />
      </View>
      <LevelGauge measurement={measurement} width={contentWidth} />
      <View style={{ minHeight: Math.max(...sentenceHeights) }}>
        <AppText>{explainLevel(measurement, formatter)}</AppText>
      </View>
      {targetStatus !== undefined && (
        <View style={{ height: lineHeight }}>
          <AppText variant="label" fitBox={{ width: contentWidth }}>
            {targetStatus}
          </AppText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'flex-start' },
});
