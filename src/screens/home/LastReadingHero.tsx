import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { Icon } from '../../components/Icon';
import { HeroSurface, useHeroForeground } from '../../components/HeroSurface';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { ReadingValue } from '../../components/ReadingValue';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useLogbookState } from '../../context/services';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { getAverageMgdl } from '../../domain/statistics';
import { getRecentDaysRange, selectRange } from '../../domain/timeline';
import { describeMeasurement } from '../../presentation/readingDescriptions';
import { RADIUS, SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { openReading } from '../navigation';

const VALUE_TO_WINDOW_HEIGHT = 0.105;

function useRecentFigures(): { label: string; value: string }[] {
  const formatter = useFormatter();
  const timeline = useLogbookState((state) => state.timeline);
  const today = selectRange(timeline, getRecentDaysRange(1, formatter.todayStartMs));
  const averageMgdl = getAverageMgdl(
    selectRange(timeline, getRecentDaysRange(7, formatter.todayStartMs)),
  );
  const average =
    averageMgdl === undefined ? wording.home.noAverage : formatter.formatValueWithUnit(averageMgdl);
  return [
    { label: wording.today, value: wording.formatReadingCount(today.length) },
    { label: wording.home.weekAverage, value: average },
  ];
}

export function LastReadingHero({ reading }: { reading: Reading }): ReactElement {
  const { palette, textScale, windowHeight, columnWidth, gutter } = useAppearance();
  const formatter = useFormatter();
  const foreground = useHeroForeground(reading);
  const figures = useRecentFigures();
  const elapsedTime = useEnvironment(({ nowMs }) =>
    formatter.formatElapsedTime(getTakenAtMs(reading), nowMs),
  );
  const accessibilityLabel = [
    `${wording.home.lastReading}: ${describeMeasurement(reading, formatter)}, ${elapsedTime}`,
    ...figures.map(({ label, value }) => `${label}: ${value}`),
  ].join('. ');

  return (
    <PressTarget
      testID="last-reading"
      isSummary
      accessibilityLabel={accessibilityLabel}
      onPress={() => openReading(reading.id)}
      style={styles.target}
    >
      <HeroSurface measurement={reading} contentStyle={styles.content}>
        <View style={layout.wrappingRow}>
          <AppText variant="label" color={foreground}>
            {wording.home.lastReading}
          </AppText>
          <AppText color={foreground}>{elapsedTime}</AppText>
        </View>
        <View>
          <ReadingValue
            text={formatter.formatValue(reading.valueMgdl)}
            preferredSize={windowHeight * VALUE_TO_WINDOW_HEIGHT * textScale}
            maxWidth={columnWidth - 2 * gutter}
            color={foreground}
          />
          <View style={layout.wrappingRow}>
            <View style={layout.row}>
              <Icon icon={TIMING_ICONS[reading.timing]} color={foreground} size={26} />
              <AppText variant="heading" color={foreground}>
                {wording.timings[reading.timing]}
              </AppText>
            </View>
            <CategoryChips {...reading} />
          </View>
        </View>
        <View style={[layout.wrappingRow, styles.figures, { backgroundColor: palette.heroInset }]}>
          {figures.map(({ label, value }) => (
            <View key={label} style={styles.figure}>
              <AppText color={foreground} isCentered>
                {label}
              </AppText>
              <AppText variant="heading" color={foreground} isCentered>
                {value}
              </AppText>
            </View>
          ))}
        </View>
      </HeroSurface>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, borderRadius: RADIUS.hero },
  content: { justifyContent: 'space-between', gap: 0 },
  figures: { marginTop: SPACE.md, padding: SPACE.sm, borderRadius: RADIUS.control },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
