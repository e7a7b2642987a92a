import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { WidthInset } from '../../../components/AvailableWidth';
import { layout } from '../../../components/layoutStyles';
import { PressTarget } from '../../../components/PressTarget';
import { CategoryBar } from '../../../components/statistics/CategoryBar';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import { countCategories, getAverageMgdl } from '../../../domain/statistics';
import type { Timeline } from '../../../domain/timeline';
import { describeCategoryCounts } from '../../../presentation/statistics/categoryDescriptions';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../../presentation/tokens';
import { Chevron } from '../Chevron';

interface PeriodCardProps {
  /** A `tile` is a cell of a grid, and leaves the count to its accessibility label. */
  variant: 'row' | 'tile';
  title: string;
  /** Names the period without the help of a header. */
  accessibilityTitle?: string;
  readings: Timeline;
  /** History is showing a day of this period. */
  isCurrent: boolean;
  onPress: () => void;
  testID?: string;
}

/** A month or a year at a glance. It computes its own figures, so hidden periods cost nothing. */
export function PeriodCard(props: PeriodCardProps): ReactElement {
  const { variant, title, accessibilityTitle = title, readings, isCurrent } = props;
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const counts = countCategories(readings);
  const averageMgdl = getAverageMgdl(readings) ?? NaN;
  const readingCount = formatter.formatReadingCount(readings.length);
  const formatAverage = (average: string): string => t`Average ${average}`;
  const accessibilityLabel = [
    accessibilityTitle,
    readingCount,
    formatAverage(formatter.formatValueWithUnit(averageMgdl)),
    describeCategoryCounts(counts, formatter),
  ].join('. ');
  const colors = isCurrent
    ? { backgroundColor: palette.tint, borderColor: palette.selected }
    : { backgroundColor: palette.card, borderColor: palette.hairline };
  return (
    <PressTarget
      testID={props.testID}
      isSummary
      accessibilityLabel={accessibilityLabel}
      onPress={props.onPress}
      style={[styles.card, styles[variant], colors]}
    >
      <WidthInset inset={2 * (styles[variant].padding + BORDER_WIDTH)}>
        <View style={layout.wrappingRow}>
          <AppText variant="heading">{title}</AppText>
          <Chevron />
        </View>
        <View style={[layout.wrappingRow, styles.figures]}>
          {variant === 'row' && <AppText color={palette.secondaryText}>{readingCount}</AppText>}
          <AppText color={palette.secondaryText}>
            {formatAverage(formatter.formatValue(averageMgdl))}
          </AppText>
        </View>
      </WidthInset>
      <CategoryBar counts={counts} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
  row: { marginBottom: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.md },
  tile: { flexGrow: 1, padding: SPACE.md, paddingTop: 6 },
  figures: { marginBottom: 6, rowGap: 0 },
});
