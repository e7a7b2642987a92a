import type { ReactElement } from 'react';
import { ControlGrid } from '../../../components/ControlGrid';
import type { YearGroup } from '../../../presentation/historyItems';
import { PeriodCard } from './PeriodCard';

interface YearGridProps {
  years: YearGroup[];
  currentYear: number;
  onSelect: (year: number) => void;
}

export function YearGrid({ years, currentYear, onSelect }: YearGridProps): ReactElement {
  return (
    <ControlGrid>
      {years.map(({ year, months }) => (
        <PeriodCard
          key={year}
          variant="tile"
          title={String(year)}
          readings={months.flatMap((month) => month.readings)}
          isCurrent={year === currentYear}
          onPress={() => onSelect(year)}
        />
      ))}
    </ControlGrid>
  );
}
