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
import { getAverageMgdl } from '../../domain/statistics';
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

interface AverageFigureProps {
  period: Period;
  isFullWidth: boolean;
}

function AverageFigure({ period, isFullWidth }: AverageFigureProps): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const averageMgdl = getAverageMgdl(period.readings);
  return (
    <Figure
      testID="average-tile"
      title={t`Average`}
      subtitle={period.timing === 'Any' ? undefined : formatter.formatTiming(period.timing)}
      value={averageMgdl === undefined ? undefined : formatter.formatValue(averageMgdl)}
      unitText={formatter.unitSymbol}
      isFullWidth={isFullWidth}
    >
      <AppText color={palette.secondaryText}>
        {formatter.formatReadingCount(period.readings.length)}
      </AppText>
    </Figure>
  );
}

interface A1cSectionProps {
  a1c: A1cDescription;
  isFiltered: boolean;
  isFullWidth: boolean;
}

function A1cSection({ a1c, isFiltered, isFullWidth }: A1cSectionProps): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  return (
    <View>
      <Figure
        testID="a1c-tile"
        title={t`Estimated A1C`}
        subtitle={isFiltered ? t`All timings` : undefined}
        value={a1c.percentage}
        unitText={a1c.mmolPerMol}
        isFullWidth={isFullWidth}
      >
        {a1c.percentage === undefined ? (
          <AppText variant="heading">{a1c.caption}</AppText>
        ) : (
          <AppText color={palette.secondaryText}>{a1c.caption}</AppText>
        )}
        {a1c.requirement !== undefined && (
          <AppText color={palette.secondaryText}>{a1c.requirement}</AppText>
        )}
        {a1c.advice !== undefined && (
          <View style={styles.advice}>
            <AppText>{a1c.advice}</AppText>
          </View>
        )}
      </Figure>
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
  // The explanation of a missing estimate needs the whole width.
  const isA1cBeside = a1c.percentage !== undefined && !isNarrow;
  const isFiltered = filteredPeriod.timing !== 'Any';
  const a1cSection = <A1cSection a1c={a1c} isFiltered={isFiltered} isFullWidth={!isA1cBeside} />;
  return (
    <Panel testID="trend-summary" style={layout.grow}>
      <View style={styles.figures}>
        <View style={layout.fill}>
          <AverageFigure period={filteredPeriod} isFullWidth={!isA1cBeside} />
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
  advice: { marginTop: SPACE.sm },
  sourcesButton: { alignSelf: 'flex-start' },
});
