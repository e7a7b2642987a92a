import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { LabeledInput } from '../../components/LabeledInput';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppearance } from '../../context/appearance';
import { parseDayCount, type ParsedDayCount } from '../../domain/dayCountInput';
import { wording } from '../../presentation/wording';

const RANGE_OPTIONS = [30, 90, 'custom'] as const;

interface RangeSelection {
  option: (typeof RANGE_OPTIONS)[number];
  customText: string;
}

export const DEFAULT_SELECTION: RangeSelection = { option: 30, customText: '30' };

export function resolveDayCount({ option, customText }: RangeSelection): ParsedDayCount {
  return option === 'custom' ? parseDayCount(customText) : { dayCount: option };
}

function getOptionLabel(option: RangeSelection['option']): string {
  return option === 'custom'
    ? wording.report.customRange
    : wording.statistics.formatDayCount(option);
}

function FieldError({ message }: { message: string }): ReactElement {
  const { palette } = useAppearance();
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="label" color={palette.error}>
      {message}
    </AppText>
  );
}

interface RangePickerProps {
  selection: RangeSelection;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({ selection, onChange }: RangePickerProps): ReactElement {
  const { isWide } = useAppearance();
  const { error } = resolveDayCount(selection);
  return (
    <>
      <ChoiceGroup
        accessibilityLabel={wording.statistics.rangeGroup}
        options={RANGE_OPTIONS}
        selectedOption={selection.option}
        onSelect={(option) => onChange({ ...selection, option })}
        getLabel={getOptionLabel}
        columnCount={isWide ? RANGE_OPTIONS.length : 2}
      />
      {selection.option === 'custom' && (
        <LabeledInput
          label={wording.report.dayCountField}
          labelAccessory={error && <FieldError message={wording.report.dayCountErrors[error]} />}
          value={selection.customText}
          onChangeText={(customText) => onChange({ ...selection, customText })}
          inputMode="numeric"
          enterKeyHint="done"
          autoFocus
          selectTextOnFocus
        />
      )}
    </>
  );
}
