import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { PRESET_DAY_COUNTS } from '../../domain/reportRange';
import { getCellWidth } from '../../presentation/metrics';
import { formatDayCount } from '../../presentation/report/reportContent';
import { CustomRangeFields } from './CustomRangeFields';
import type { RangeSelection } from './useReportRange';

const RANGE_OPTIONS = [...PRESET_DAY_COUNTS, 'custom'] as const;
type RangeOption = (typeof RANGE_OPTIONS)[number];

interface RangePickerProps {
  selection: RangeSelection;
  isRangeEmpty: boolean;
}

export function RangePicker(props: RangePickerProps): ReactElement {
  const { range, selectRange } = props.selection;
  const { t } = useLingui();
  const { isNarrow, isWide, readableWidth, gap, textScale } = useAppearance();
  const formatter = useFormatter();
  // A remembered custom range must not open the keyboard.
  const [hasPressedCustom, setHasPressedCustom] = useState(false);

  const selectOption = (option: RangeOption): void => {
    if (option !== 'custom') {
      selectRange({ type: 'preset', dayCount: option });
    } else if (range.type === 'preset') {
      setHasPressedCustom(true);
      selectRange({ type: 'dayCount', text: String(range.dayCount) });
    }
  };
  const columnCount = isNarrow && !isWide ? 2 : RANGE_OPTIONS.length;
  const choiceWidth = getCellWidth(readableWidth, columnCount, gap);
  return (
    <>
      <ChoiceGroup
        accessibilityLabel={t`Days to show`}
        options={RANGE_OPTIONS}
        selectedOption={range.type === 'preset' ? range.dayCount : 'custom'}
        onSelect={selectOption}
        getLabel={(option) => (option === 'custom' ? t`Custom` : formatDayCount(option, formatter))}
        columnCount={columnCount}
        minCellWidth={choiceWidth / textScale}
        fitWidth={choiceWidth}
      />
      {range.type !== 'preset' && <CustomRangeFields {...props} autoFocus={hasPressedCustom} />}
    </>
  );
}
