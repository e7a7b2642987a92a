import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { Icon } from '../../components/Icon';
import { HeroSurface, useHeroForeground } from '../../components/HeroSurface';
import { ReadingValue } from '../../components/ReadingValue';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { isLow } from '../../domain/category';
import { getTakenAtMs, type ReadingFields } from '../../domain/reading';
import { describeMeasurement } from '../../presentation/readingDescriptions';
import { wording } from '../../presentation/wording';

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
  const { windowHeight, readableWidth, gutter, isStacked } = useAppearance();
  const formatter = useFormatter();
  const foreground = useHeroForeground(fields);
  const takenAtMs = getTakenAtMs(fields);
  const date =
    showsDate && `${formatter.formatDay(takenAtMs)}, ${formatter.formatClockTime(takenAtMs)}`;

  useAnnouncement(
    [wording.form.saved, describeMeasurement(fields, formatter), date].filter(Boolean).join('. '),
    { outlivesScreen: true },
  );
  useEffect(() => {
    const timer = setTimeout(onFinish, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onFinish]);

  return (
    <ScreenFrame>
      <HeroSurface role="status" measurement={fields} contentStyle={styles.content}>
        {!isStacked && !isLow(fields.valueMgdl) && (
          <Icon icon={CircleCheck} color={foreground} size={56} />
        )}
        <Heading variant="display" color={foreground}>
          {wording.form.saved}
        </Heading>
        <ReadingValue
          text={formatter.formatValue(fields.valueMgdl)}
          preferredSize={windowHeight * VALUE_TO_WINDOW_HEIGHT}
          maxWidth={readableWidth - 2 * gutter}
          color={foreground}
        />
        <CategoryChips {...fields} />
        <AppText variant="heading" color={foreground} isCentered>
          {wording.timings[fields.timing]}
        </AppText>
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
