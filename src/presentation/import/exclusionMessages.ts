import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  listFilledCells,
  type Exclusion,
  type ExclusionReason,
} from '../../domain/import/sourceRow';
import type { Formatter } from '../formatter';

const MAX_QUOTED_CELL_COUNT = 6;
/** Long notes and serial numbers do not help to recognize a row. */
const UNQUOTABLE_CELL_PATTERN = /^[^]{61}|\S{26}/;

const REASON_MESSAGES: Record<ExclusionReason, MessageDescriptor> = {
  unclearValue: msg`The value is not a clear number`,
  splitValue: msg`A stray comma splits the date or the value`,
  outOfRange: msg`The value is out of range for a meter`,
  otherUnit: msg`The value seems to be in the other unit`,
  missingDate: msg`There is no date`,
  invalidDate: msg`The date cannot be read, or does not exist`,
  invalidTime: msg`The time cannot be read`,
  unclearTiming: msg`The meal timing was changed to something that cannot be read`,
  futureTime: msg`The date or time is in the future`,
  usualTimeAhead: msg`It is from today and has no time. Bring in the file again tomorrow`,
  newerEdit: msg`It was edited in the file, but your logbook has a newer edit`,
  repeatedRow: msg`Another row has the same time and value`,
  otherPerson: msg`It is not under your name`,
  otherTable: msg`Its table has no dates, or no blood sugar heading`,
  controlTest: msg`It is a control test of the meter`,
  summary: msg`It is an average or a total`,
  otherMeasurement: msg`It is not blood sugar, but a dose, food or something else`,
  missingValue: msg`There is no blood sugar value`,
  sensorValue: msg`It is a sensor value, not a meter reading`,
};

export function describeExclusionReason(reason: ExclusionReason, formatter: Formatter): string {
  return formatter.formatMessage(REASON_MESSAGES[reason]);
}

export function describeRowLocation({ row }: Exclusion, formatter: Formatter): string {
  const { rowNumber, sheetName } = row;
  return formatter.formatMessage(
    sheetName === undefined ? msg`Row ${rowNumber}` : msg`Row ${rowNumber} of sheet “${sheetName}”`,
  );
}

export function quoteRow({ row, cellText }: Exclusion): string {
  return (cellText === undefined ? listFilledCells(row) : [cellText])
    .filter((cell) => !UNQUOTABLE_CELL_PATTERN.test(cell))
    .slice(0, MAX_QUOTED_CELL_COUNT)
    .join(' · ');
}
