import { useLingui } from '@lingui/react/macro';
import { startOfMonth } from 'date-fns/startOfMonth';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { FullScreenDialog } from '../../../components/FullScreenDialog';
import type { Timeline } from '../../../domain/timeline';
import { buildMonthItems, isYearHeader, type MonthGroup } from '../../../presentation/historyItems';
import { MonthList } from './MonthList';
import { YearGrid } from './YearGrid';

interface MonthDialogProps {
  readings: Timeline;
  /** The day at the top of History. */
  currentDayMs: number;
  /** Says that `readings` are the matches of a search. */
  filterBanner: ReactNode;
  onSelect: (month: MonthGroup) => void;
  onCancel: () => void;
}

export function MonthDialog(props: MonthDialogProps): ReactElement {
  const { readings, currentDayMs, filterBanner, onSelect, onCancel } = props;
  const { t } = useLingui();
  const monthItems = useMemo(() => buildMonthItems(readings), [readings]);
  const years = monthItems.items.filter(isYearHeader);
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const [chosenYear, setChosenYear] = useState<number>();

  if (isChoosingYear) {
    const chooseYear = (year: number): void => {
      setChosenYear(year);
      setIsChoosingYear(false);
    };
    return (
      <FullScreenDialog
        title={t`Go to year`}
        pinnedContent={filterBanner}
        onCancel={() => setIsChoosingYear(false)}
      >
        <YearGrid
          years={years}
          currentYear={new Date(currentDayMs).getFullYear()}
          onSelect={chooseYear}
        />
      </FullScreenDialog>
    );
  }

  const title = t`Go to month`;
  return (
    <FullScreenDialog
      title={title}
      contentType="list"
      pinnedContent={filterBanner}
      onCancel={onCancel}
      trailingAction={
        years.length > 1 && (
          <ActionButton
            kind="link"
            icon={CalendarDays}
            label={t`Year`}
            onPress={() => setIsChoosingYear(true)}
          />
        )
      }
    >
      <MonthList
        {...monthItems}
        title={title}
        currentMonthStartMs={startOfMonth(currentDayMs).getTime()}
        initialYear={chosenYear}
        onSelect={onSelect}
      />
    </FullScreenDialog>
  );
}
