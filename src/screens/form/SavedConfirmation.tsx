import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { LevelChip } from '../../components/CategoryChips';
import { Icon } from '../../components/Icon';
import { HeroSurface, useHeroForeground } from '../../components/HeroSurface';
import { ReadingValue } from '../../components/ReadingValue';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTargetStatusText } from '../../components/statistics/useTargetStatusText';
import { useCareAdvice } from '../../components/useCareAdvice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getLevel } from '../../domain/category';
import { getTakenAtMs, type ReadingFields } from '../../domain/reading';
import { describeMeasurement } from '../../presentation/readingDescriptions';

const DISPLAY_DURATION_MS = 1100;
const VALUE_TO_WINDOW_HEIGHT = 0.12;

interface SavedConfirmationProps {
  fields: ReadingFields;
  showsDate: boolean;
  /** Must be stable: a new function restarts the timer. */
  onFinish: () => void;
}

export function SavedConfirmation({
  fields,
  showsDate,
  onFinish,
}: SavedConfirmationProps): ReactElement {
  const { t } = useLingui();
  const { windowHeight, readableWidth, gutter, isStacked, isLandscapePhone } = useAppearance();
  const formatter = useFormatter();
  const foreground = useHeroForeground(fields);
  const advice = useCareAdvice(fields);
  const targetStatus = useTargetStatusText(fields);
  const level = getLevel(fields.valueMgdl, fields.timing);
  const takenAtMs = getTakenAtMs(fields);
  const date =
    showsDate && `${formatter.formatDay(takenAtMs)}, ${formatter.formatClockTime(takenAtMs)}`;

  useAnnouncement(
    [t`Saved`, describeMeasurement(fields, formatter), targetStatus, date, advice]
      .filter(Boolean)
      .join('. '),
    { outlivesScreen: true },
  );
  useEffect(() => {
    const timer = setTimeout(onFinish, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onFinish]);

  return (
    <ScreenFrame contentType="text">
      <HeroSurface role="status" reading={fields} contentStyle={styles.content}>
        {!isStacked && !isLandscapePhone && level !== 'Low' && (
          <Icon icon={CircleCheck} color={foreground} size={56} />
        )}
        <Heading variant="display" color={foreground}>
          {t`Saved`}
        </Heading>
        <ReadingValue
          text={formatter.formatValue(fields.valueMgdl)}
          preferredSize={windowHeight * VALUE_TO_WINDOW_HEIGHT}
          maxWidth={readableWidth - 2 * gutter}
          color={foreground}
        />
        {level !== 'Low' && <LevelChip level={level} />}
        <AppText variant="heading" color={foreground} isCentered>
          {formatter.formatTiming(fields.timing)}
        </AppText>
        {targetStatus && (
          <AppText variant="label" color={foreground} isCentered>
            {targetStatus}
          </AppText>
        )}
        {date && (
          <AppText variant="label" color={foreground} isCentered>
            {date}
          </AppText>
        )}
      </HeroSurface>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
