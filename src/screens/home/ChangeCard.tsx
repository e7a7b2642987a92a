import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { LargeNumber } from '../../components/ReadingValue';
import { ChangeText } from '../../components/statistics/ChangeText';
import { useAverageChange } from '../../components/statistics/useAverageChange';
import { usePeriod } from '../../components/statistics/usePeriod';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { DEFAULT_TREND_DAY_COUNT } from '../../domain/period';
import { describeChangeCard } from '../../presentation/statistics/changeDescriptions';
import { BORDER_WIDTH, MIN_VALUE_SIZE, RADIUS, SPACE } from '../../presentation/tokens';

/** Renders nothing until the whole logbook is loaded, and when no timing can be compared. */
export function ChangeCard(): ReactElement | null {
  const { palette, gutter, textScale, columnWidth, isStacked } = useAppearance();
  const formatter = useFormatter();
  const change = useAverageChange(usePeriod(DEFAULT_TREND_DAY_COUNT));
  if (!change) return null;

  const { title, comparison } = describeChangeCard(change, formatter);
  const colors = { backgroundColor: palette.card, borderColor: palette.hairline };
  const padding = { paddingHorizontal: gutter, paddingVertical: gutter / 2 };
  return (
    <PressTarget
      isSummary
      testID="change-card"
      accessibilityLabel={`${title}: ${formatter.formatValueWithUnit(change.averageMgdl)}. ${comparison}.`}
      onPress={() => router.navigate('/trends')}
      style={[styles.card, colors, padding]}
    >
      <View style={[layout.row, styles.titleRow]}>
        <AppText variant="label" color={palette.heading}>
          {title}
        </AppText>
        <Icon icon={ChevronRight} color={palette.heading} />
      </View>
      <View style={!isStacked && styles.figureRow}>
        <LargeNumber
          text={formatter.formatValue(change.averageMgdl)}
          preferredSize={MIN_VALUE_SIZE * textScale}
          maxWidth={columnWidth - 3 * gutter}
        />
        <View style={!isStacked && layout.fill}>
          <ChangeText direction={change.direction} text={comparison} />
        </View>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
  titleRow: { justifyContent: 'space-between' },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
