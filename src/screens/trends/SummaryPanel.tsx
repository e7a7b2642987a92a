import { useLingui } from '@lingui/react/macro';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { Panel } from '../../components/Panel';
import { ChangeText } from '../../components/statistics/ChangeText';
import { IconText } from '../../components/statistics/IconText';
import { useAverageChange } from '../../components/statistics/useAverageChange';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useSettings } from '../../context/services';
import type { Period } from '../../domain/period';
import { formatAverage } from '../../presentation/report/periodDescriptions';
import { describeA1c, type A1cDescription } from '../../presentation/statistics/a1cDescriptions';
import { describeChange } from '../../presentation/statistics/changeDescriptions';
import { describeTargetShare } from '../../presentation/statistics/targetDescriptions';
import { BORDER_WIDTH, SPACE } from '../../presentation/tokens';
import { SourcesButton } from '../SourcesButton';
import { Figure } from './Figure';

export interface SummaryPanelProps {
  /** Unfiltered, for the A1C. */
  period: Period;
  filteredPeriod: Period;
}

function Divider(): ReactElement {
  const { palette } = useAppearance();
  return <View style={{ height: BORDER_WIDTH, backgroundColor: palette.hairline }} />;
}

function AverageFigure({ period }: { period: Period }): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  return (
    <Figure
      testID="average-tile"
      title={t`Average`}
      subtitle={period.timing === 'Any' ? undefined : formatter.formatTiming(period.timing)}
      value={formatAverage(period, formatter)}
      suffix={formatter.unitSymbol}
      caption={formatter.formatReadingCount(period.readings.length)}
    />
  );
}

function A1cSection({
  a1c,
  isFiltered,
}: {
  a1c: A1cDescription;
  isFiltered: boolean;
}): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  return (
    <View testID="a1c-section">
      <Figure
        testID="a1c-tile"
        title={t`Estimated A1C`}
        subtitle={isFiltered ? t`All timings` : undefined}
        value={a1c.percentage}
        suffix={a1c.mmolPerMol}
        caption={a1c.caption}
      />
      {a1c.advice !== undefined && (
        <AppText color={palette.secondaryText}>{`${a1c.requirement} ${a1c.advice}`}</AppText>
      )}
      <SourcesButton kind="link" style={styles.sourcesButton} />
    </View>
  );
}

/** The change of the average, and the share of readings within the doctor's targets. */
function Findings({ period }: { period: Period }): ReactElement | null {
  const formatter = useFormatter();
  const change = useAverageChange(period);
  const targets = useSettings((settings) => settings.targets);
  if (!change && !targets) return null;
  return (
    <>
      <Divider />
      {change && (
        <ChangeText direction={change.direction} text={describeChange(change, formatter)} />
      )}
      {targets && (
        <IconText icon={Target} text={describeTargetShare(period.readings, targets, formatter)} />
      )}
    </>
  );
}

export function SummaryPanel({ period, filteredPeriod }: SummaryPanelProps): ReactElement {
  const { isNarrow } = useAppearance();
  const a1c = describeA1c(period, useFormatter());
  const a1cSection = <A1cSection a1c={a1c} isFiltered={filteredPeriod.timing !== 'Any'} />;
  // The explanation of a missing estimate needs the whole width.
  const isA1cBeside = a1c.percentage !== undefined && !isNarrow;
  return (
    <Panel testID="trend-summary" style={layout.grow}>
      <View style={styles.figures}>
        <View style={layout.fill}>
          <AverageFigure period={filteredPeriod} />
        </View>
        {isA1cBeside && <View style={layout.fill}>{a1cSection}</View>}
      </View>
      <Findings period={filteredPeriod} />
      {!isA1cBeside && (
        <>
          <Divider />
          {a1cSection}
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: SPACE.md },
  // The button is taller than its label, and that space serves as the margin.
  sourcesButton: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginBottom: -SPACE.md },
});
