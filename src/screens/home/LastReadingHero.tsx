import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { IconRow } from '../../components/IconRow';
import { HeroSurface, useHeroForeground } from '../../components/HeroSurface';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { ReadingValue } from '../../components/ReadingValue';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useTargetStatusText } from '../../components/statistics/useTargetStatusText';
import { useCareAdvice } from '../../components/useCareAdvice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useEnvironment, useLogbookState } from '../../context/services';
import { getLevel } from '../../domain/category';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { getAverageMgdl } from '../../domain/statistics';
import { isTooFarInFuture } from '../../domain/timeInput';
import { getRecentDaysRange, selectRange } from '../../domain/timeline';
import { describeMeasurement } from '../../presentation/readingDescriptions';
import { RADIUS, SPACE } from '../../presentation/tokens';
import { openReading } from '../navigation';

const VALUE_TO_WINDOW_HEIGHT = 0.105;

function useRecentFigures(): { label: string; value: string }[] {
  const { t } = useLingui();
  const formatter = useFormatter();
  const timeline = useLogbookState((state) => state.timeline);
  const today = selectRange(timeline, getRecentDaysRange(1, formatter.todayStartMs));
  const averageMgdl = getAverageMgdl(
    selectRange(timeline, getRecentDaysRange(7, formatter.todayStartMs)),
  );
  const average =
    averageMgdl === undefined
      ? t({ message: 'None', context: 'average' })
      : formatter.formatValueWithUnit(averageMgdl);
  return [
    { label: t`Today`, value: formatter.formatReadingCount(today.length) },
    { label: t`7-day average`, value: average },
  ];
}

export function LastReadingHero({
  reading,
  showsFigures,
}: {
  reading: Reading;
  showsFigures: boolean;
}): ReactElement {
  const { t } = useLingui();
  const { palette, iconScale, windowHeight, columnWidth, gutter } = useAppearance();
  const formatter = useFormatter();
  const foreground = useHeroForeground(reading);
  const figures = useRecentFigures();
  const advice = useCareAdvice(reading);
  const targetStatus = useTargetStatusText(reading);
  const level = getLevel(reading.valueMgdl, reading.timing);
  const takenAtMs = getTakenAtMs(reading);
  const caption = t`Last reading`;
  const elapsedTime = useEnvironment(({ nowMs }) =>
    isTooFarInFuture(takenAtMs, nowMs)
      ? formatter.formatDayAndTime(takenAtMs)
      : formatter.formatElapsedTime(takenAtMs, nowMs),
  );
  const accessibilityLabel = [
    `${caption}: ${describeMeasurement(reading, formatter)}, ${elapsedTime}`,
    advice,
    targetStatus,
    ...figures.map(({ label, value }) => `${label}: ${value}`),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <PressTarget
      testID="last-reading"
      isSummary
      accessibilityLabel={accessibilityLabel}
      onPress={() => openReading(reading.id)}
      style={styles.target}
    >
      <HeroSurface reading={reading} contentStyle={styles.content}>
        <View style={layout.wrappingRow}>
          <AppText variant="label" color={foreground}>
            {caption}
          </AppText>
          <AppText color={foreground}>{elapsedTime}</AppText>
        </View>
        <View>
          <ReadingValue
            text={formatter.formatValue(reading.valueMgdl)}
            preferredSize={windowHeight * VALUE_TO_WINDOW_HEIGHT * iconScale}
            maxWidth={columnWidth - 2 * gutter}
            color={foreground}
          />
          <View style={layout.wrappingRow}>
            <IconRow icon={TIMING_ICONS[reading.timing]} color={foreground} size={26}>
              <AppText variant="heading" color={foreground}>
                {formatter.formatTiming(reading.timing)}
              </AppText>
            </IconRow>
            {level !== 'Low' && <LevelChip level={level} />}
          </View>
          {targetStatus && (
            <AppText variant="label" color={foreground}>
              {targetStatus}
            </AppText>
          )}
        </View>
        {showsFigures && (
          <View
            style={[layout.wrappingRow, styles.figures, { backgroundColor: palette.heroInset }]}
          >
            {figures.map(({ label, value }) => (
              <View key={label} style={styles.figure}>
                <AppText color={foreground} isCentered reservedWidth={2 * SPACE.sm}>
                  {label}
                </AppText>
                <AppText
                  variant="heading"
                  color={foreground}
                  isCentered
                  reservedWidth={2 * SPACE.sm}
                >
                  {value}
                </AppText>
              </View>
            ))}
          </View>
        )}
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
