import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { ControlGrid } from '../../components/ControlGrid';
import { LabeledInput } from '../../components/LabeledInput';
import { useFormatter } from '../../context/formatter';
import {
  MAX_AGE_IN_YEARS,
  type BirthDateError,
  type BirthDateFields,
} from '../../domain/birthDateInput';
import type { Formatter } from '../../presentation/formatter';

type FieldName = keyof BirthDateFields;

const FIELD_LABELS: Record<FieldName, MessageDescriptor> = {
  day: msg`Day`,
  month: msg`Month`,
  year: msg`Year`,
};

export const BIRTH_DATE_ERROR_MESSAGES: Record<BirthDateError, MessageDescriptor> = {
  incomplete: msg`Fill in the day, month and year, or leave all three empty.`,
  invalidDay: msg`The day must be a number from 1 to 31.`,
  invalidMonth: msg`The month must be a number from 1 to 12.`,
  invalidYear: msg`The year needs four digits, such as 1946.`,
  ambiguousYear: msg`That year could be in either century. Type all four digits.`,
  dayNotInMonth: msg`That month does not have that many days.`,
  inFuture: msg`That date is in the future.`,
  tooOld: msg`That year is more than ${MAX_AGE_IN_YEARS} years ago.`,
};

function getFieldOrder(formatter: Formatter): FieldName[] {
  const isDayFirst = /^\d/.test(formatter.formatDate(formatter.todayStartMs, 'longMonthDayYear'));
  return isDayFirst ? ['day', 'month', 'year'] : ['month', 'day', 'year'];
}

interface BirthDateInputProps {
  fields: BirthDateFields;
  onChange: (fields: BirthDateFields) => void;
}

/** Typed, because a calendar takes many steps to go back 80 years. */
export function BirthDateInput({ fields, onChange }: BirthDateInputProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const label = t`Date of birth`;
  return (
    <View role="group" aria-label={label}>
      <Heading>{label}</Heading>
      <ControlGrid columnCount={3}>
        {getFieldOrder(formatter).map((fieldName) => (
          <LabeledInput
            key={fieldName}
            label={t(FIELD_LABELS[fieldName])}
            value={fields[fieldName]}
            onChangeText={(text) => onChange({ ...fields, [fieldName]: text })}
            inputMode="numeric"
            enterKeyHint="done"
          />
        ))}
      </ControlGrid>
    </View>
  );
}
