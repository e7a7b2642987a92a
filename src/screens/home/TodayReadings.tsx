import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { getRecentDaysRange, selectRange } from '../../domain/timeline';
import { ReadingRow } from '../history/ReadingRow';
import { openReading } from '../navigation';

// The rows are not virtualized, and an import can put hundreds on one day.
const MAX_ROW_COUNT = 12;

export function TodayReadings({ width }: { width: number }): ReactElement | null {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const { todayStartMs } = useFormatter();
  const timeline = useLogbookState((state) => state.timeline);
  if (timeline.length === 0) return null;

  const readings = selectRange(timeline, getRecentDaysRange(1, todayStartMs));
  const listedReadings = readings.slice(0, MAX_ROW_COUNT);
  return (
    <>
      <Heading>{t`Today’s readings`}</Heading>
      <View testID="today-readings">
        {listedReadings.map((reading, index) => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            width={width}
            onPress={openReading}
            isFirstOfDay={index === 0}
            isLastOfDay={index === listedReadings.length - 1}
          />
        ))}
        {readings.length === 0 && (
          <AppText color={palette.secondaryText}>{t`Nothing logged today.`}</AppText>
        )}
        {readings.length > MAX_ROW_COUNT && (
          <AppText color={palette.secondaryText}>{t`The rest are in History.`}</AppText>
        )}
      </View>
    </>
  );
}
