import { useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Heading } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlGrid } from '../../components/ControlGrid';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { useFormatter } from '../../context/formatter';
import { listMonths, type HistoryItem } from '../../presentation/historyItems';
import { wording } from '../../presentation/wording';

const MIN_YEAR_WIDTH = 86;

interface MonthDialogProps {
  items: readonly HistoryItem[];
  onSelect: (itemIndex: number) => void;
  onCancel: () => void;
}

export function MonthDialog({ items, onSelect, onCancel }: MonthDialogProps): ReactElement {
  const formatter = useFormatter();
  const months = useMemo(() => listMonths(items), [items]);
  const years = Array.from(new Set(months.map((month) => month.year)));
  const [selectedYear, setSelectedYear] = useState(years[0]);
  const monthsOfYear = months.filter((month) => month.year === selectedYear).reverse();
  return (
    <FullScreenDialog title={wording.history.monthJumpTitle} onCancel={onCancel}>
      {years.length > 1 && (
        <ChoiceGroup
          accessibilityLabel={wording.history.yearGroup}
          options={years}
          selectedOption={selectedYear}
          onSelect={setSelectedYear}
          getLabel={String}
          columnCount={3}
          minCellWidth={MIN_YEAR_WIDTH}
        />
      )}
      <Heading>{String(selectedYear)}</Heading>
      <ControlGrid>
        {monthsOfYear.map(({ year, dayStartMs, itemIndex }) => {
          const monthName = formatter.formatDate(dayStartMs, 'month');
          return (
            <ActionButton
              key={dayStartMs}
              kind="tinted"
              label={monthName}
              accessibilityLabel={`${monthName} ${year}`}
              onPress={() => onSelect(itemIndex)}
            />
          );
        })}
      </ControlGrid>
    </FullScreenDialog>
  );
}
