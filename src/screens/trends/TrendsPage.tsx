import { useState, type ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScreenFrame } from '../../components/ScreenFrame';
import { usePeriod } from '../../components/statistics/usePeriod';
import { useAppearance } from '../../context/appearance';
import { StorageNotice } from '../../components/StorageNotice';
import { hasTrend } from '../../domain/period';
import { wording } from '../../presentation/wording';
import { LogReadingButton } from '../LogReadingButton';
import { TooFewReadingsMessage } from './TooFewReadingsMessage';
import { TrendDetails } from './TrendDetails';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;

export function TrendsPage(): ReactElement {
  const { isNarrow, isWide } = useAppearance();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const period = usePeriod(dayCount);
  const hasTooFewReadings = period !== undefined && !hasTrend(period);
  return (
    <ScreenFrame
      title={wording.trends.title}
      leadingAction={<BackButton />}
      hasTwoColumns
      footer={hasTooFewReadings && <LogReadingButton />}
    >
      <StorageNotice />
      <ChoiceGroup
        accessibilityLabel={wording.statistics.rangeGroup}
        options={DAY_COUNTS}
        selectedOption={dayCount}
        onSelect={setDayCount}
        getLabel={wording.statistics.formatDayCount}
        columnCount={isNarrow && !isWide ? 2 : DAY_COUNTS.length}
      />
      {!period && <LoadingIndicator />}
      {hasTooFewReadings && <TooFewReadingsMessage period={period} />}
      {period && hasTrend(period) && <TrendDetails period={period} />}
    </ScreenFrame>
  );
}
