import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import type { Period } from '../../domain/period';
import { describeA1c, formatAverage } from '../../presentation/report/periodDescriptions';
import { MIN_VALUE_SIZE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { AppText } from '../AppText';
import { ControlGrid } from '../ControlGrid';
import { Panel } from '../Panel';
import { LargeNumber } from '../ReadingValue';

interface FigureTileProps {
  title: string;
  value: string | undefined;
  /** Shown when `value` is undefined. */
  emptyText?: string;
  caption: string;
  testID: string;
}

function FigureTile({
  title,
  value,
  emptyText = '',
  caption,
  testID,
}: FigureTileProps): ReactElement {
  const { palette, textScale, columnWidth, gutter } = useAppearance();
  return (
    <Panel accessible testID={testID} style={styles.tile}>
      <AppText variant="heading" color={palette.heading}>
        {title}
      </AppText>
      {value === undefined ? (
        <AppText variant="label">{emptyText}</AppText>
      ) : (
        <LargeNumber
          text={value}
          preferredSize={MIN_VALUE_SIZE * textScale}
          maxWidth={columnWidth - 3 * gutter}
        />
      )}
      <AppText color={palette.secondaryText}>{caption}</AppText>
    </Panel>
  );
}

export function AverageAndCountTiles({ period }: { period: Period }): ReactElement {
  const formatter = useFormatter();
  const text = wording.statistics;
  return (
    <ControlGrid>
      <FigureTile
        testID="average-tile"
        title={text.formatFilteredTitle(text.average, period.timing)}
        value={formatAverage(period, formatter)}
        emptyText={text.noAverage}
        caption={wording.units[formatter.unit]}
      />
      <FigureTile
        testID="count-tile"
        title={text.formatFilteredTitle(text.readings, period.timing)}
        value={String(period.readings.length)}
        caption={text.formatWithinDays(period.dayCount)}
      />
    </ControlGrid>
  );
}

/** `period` must be unfiltered. */
export function A1cTile({ period, title }: { period: Period; title: string }): ReactElement {
  const description = describeA1c(period, useFormatter());
  return (
    <FigureTile
      {...description}
      testID="a1c-tile"
      title={title}
      emptyText={wording.statistics.noA1c}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0 },
});
