import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useAppearance } from '../../context/appearance';
import { getCellWidth } from '../../presentation/metrics';

const DAY_COUNTS = [7, 30, 90];

interface RangeChoicesProps {
  dayCount: number;
  onSelect: (dayCount: number) => void;
}

export function RangeChoices(props: RangeChoicesProps): ReactElement {
  const { t } = useLingui();
  const { isNarrow, isWide, fullWidth, gap, textScale } = useAppearance();
  const columnCount = isNarrow && !isWide ? 2 : DAY_COUNTS.length;
  const choiceWidth = getCellWidth(fullWidth, columnCount, gap);
  return (
    <ChoiceGroup
      accessibilityLabel={t`Days to show`}
      options={DAY_COUNTS}
      selectedOption={props.dayCount}
      onSelect={props.onSelect}
      getLabel={(dayCount) => t`${plural(dayCount, { one: '# day', other: '# days' })}`}
      columnCount={columnCount}
      minCellWidth={choiceWidth / textScale}
      fitWidth={choiceWidth}
    />
  );
}
