import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LabeledInput } from '../../components/LabeledInput';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { getNoonMs, toIsoDate } from '../../domain/isoDate';
import { PRESET_DAY_COUNTS } from '../../domain/reportRange';
import { getDayStartMs, getRecentDaysRange } from '../../domain/timeline';
import { getCellWidth } from '../../presentation/metrics';
import { RangeStatus } from './RangeStatus';
import type { RangeSelection } from './useReportRange';

type SinceOption = 'sinceDate' | 'sinceLastReport';

const SINCE_LABELS: Record<SinceOption, MessageDescriptor> = {
  sinceDate: msg`Since a date`,
  sinceLastReport: msg`Since the last report`,
};

interface CustomRangeFieldsProps {
  selection: RangeSelection;
  isRangeEmpty: boolean;
  autoFocus: boolean;
}

export function CustomRangeFields({
  selection,
  isRangeEmpty,
  autoFocus,
}: CustomRangeFieldsProps): ReactElement {
  const { range, resolvedRange, lastReportDate, selectRange } = selection;
  const { t } = useLingui();
  const { gap, isWide, readableWidth } = useAppearance();
  const { DatePicker } = useServices().adapters;
  const { todayStartMs } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const selectStartDate = useCallback(
    (dateMs: number) => selectRange({ type: 'sinceDate', date: toIsoDate(dateMs) }),
    [selectRange],
  );

  const selectOption = (option: SinceOption): void => {
    Keyboard.dismiss();
    setIsPickerOpen(option === 'sinceDate');
    if (option === 'sinceLastReport') {
      selectRange({ type: option });
    } else if (range.type !== 'sinceDate') {
      const dayCount = resolvedRange.dayCount ?? PRESET_DAY_COUNTS[0];
      selectStartDate(getRecentDaysRange(dayCount, todayStartMs).startMs);
    }
  };
  const options: SinceOption[] = lastReportDate ? ['sinceLastReport', 'sinceDate'] : ['sinceDate'];
  const columnCount = isWide ? options.length : 1;
  return (
    <View style={{ gap }}>
      <LabeledInput
        label={t`Number of days`}
        value={range.type === 'dayCount' ? range.text : String(resolvedRange.dayCount ?? '')}
        onChangeText={(text) => selectRange({ type: 'dayCount', text })}
        inputMode="numeric"
        enterKeyHint="done"
        autoFocus={autoFocus}
        selectTextOnFocus
      />
      <RangeStatus resolvedRange={resolvedRange} isRangeEmpty={isRangeEmpty} />
      <ChoiceGroup
        accessibilityLabel={t`Start of the report`}
        options={options}
        selectedOption={options.find((option) => option === range.type)}
        onSelect={selectOption}
        getLabel={(option) => t(SINCE_LABELS[option])}
        columnCount={columnCount}
        fitWidth={getCellWidth(readableWidth, columnCount, gap)}
      />
      {isPickerOpen && range.type === 'sinceDate' && (
        <DatePicker
          label={t`First day`}
          dateMs={getNoonMs(range.date)}
          maxDateMs={getDayStartMs(todayStartMs, 1) - 1}
          onChange={selectStartDate}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
