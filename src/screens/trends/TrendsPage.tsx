import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScreenFrame } from '../../components/ScreenFrame';
import { usePeriod } from '../../components/statistics/usePeriod';
import { StorageNotice } from '../../components/StorageNotice';
import { useAppearance } from '../../context/appearance';
import {
  DEFAULT_TREND_DAY_COUNT,
  filterPeriod,
  hasTrend,
  type Period,
  type TimingFilter,
} from '../../domain/period';
import { RangeChoices } from './RangeChoices';
import { TimingFilterChoices } from './TimingFilterChoices';
import { TooFewReadingsMessage } from './TooFewReadingsMessage';
import { TrendDetails } from './TrendDetails';

function TrendResults({ period, timing }: { period: Period; timing: TimingFilter }): ReactElement {
  const filteredPeriod = useMemo(() => filterPeriod(period, timing), [period, timing]);
  if (!hasTrend(filteredPeriod)) return <TooFewReadingsMessage period={filteredPeriod} />;
  return <TrendDetails period={period} filteredPeriod={filteredPeriod} />;
}

/** The choices come first, so that nothing they change can move them. */
function TrendsContent(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_TREND_DAY_COUNT);
  const [timing, setTiming] = useState<TimingFilter>('Any');
  const period = usePeriod(dayCount);
  return (
    <>
      <RangeChoices dayCount={dayCount} onSelect={setDayCount} />
      <TimingFilterChoices timing={timing} onSelect={setTiming} />
      <StorageNotice range={period?.range} />
      {period ? <TrendResults period={period} timing={timing} /> : <LoadingIndicator />}
    </>
  );
}

export function TrendsPage(): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  return (
    <ScreenFrame title={t`Trends`} leadingAction={<BackButton />} hasTwoColumns contentGap={gap}>
      <TrendsContent />
    </ScreenFrame>
  );
}
