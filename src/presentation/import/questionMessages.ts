import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { toLocalNoonMs, type CalendarDate } from '../../domain/import/cells/dateText';
import type { Question } from '../../domain/import/questions';
import type { Formatter } from '../formatter';
import { UNIT_SYMBOLS } from '../messages';
import { getColumnName } from './columnName';

export interface QuestionText {
  title: MessageDescriptor;
  hint: MessageDescriptor;
  /** One for each of the question's options. */
  labels: string[];
}

const FILE_UNIT_SYMBOLS = { ...UNIT_SYMBOLS, gramsPerLiter: 'g/L' };
// Not a comma, which is a decimal separator in many files.
const EXAMPLE_SEPARATOR = ' · ';

function formatCalendarDate(date: CalendarDate, formatter: Formatter): string {
  const style = date.year === undefined ? 'monthDay' : 'longMonthDayYear';
  return formatter.formatDate(toLocalNoonMs(date), style);
}

function describeUnitQuestion(
  { label, examples: numbers, options }: Extract<Question, { kind: 'unit' }>,
  formatter: Formatter,
): QuestionText {
  const examples = numbers
    .map((number) => formatter.localizeDecimal(String(number)))
    .join(EXAMPLE_SEPARATOR);
  const unit = label && UNIT_SYMBOLS[label];
  return {
    title: msg`Which unit are these numbers in?`,
    hint: unit
      ? msg`The file says ${unit}, but its numbers do not fit that unit: ${examples}`
      : msg`The file does not say. Its numbers look like this: ${examples}`,
    labels: options.map((option) => FILE_UNIT_SYMBOLS[option]),
  };
}

export function describeQuestion(question: Question, formatter: Formatter): QuestionText {
  const getYesNoLabels = (yes: MessageDescriptor, no: MessageDescriptor): string[] =>
    question.options.map((option) => formatter.formatMessage(option ? yes : no));

  switch (question.kind) {
    case 'valueColumn':
      return {
        title: msg`Which column holds your blood sugar?`,
        hint: msg`Each one is shown with its first numbers.`,
        labels: question.options.map((option) =>
          option === 'all'
            ? formatter.formatMessage(msg`All of these columns`)
            : `${getColumnName(option, formatter)}\n${option.examples.join(EXAMPLE_SEPARATOR)}`,
        ),
      };
    case 'extraColumn': {
      const columnName = getColumnName(question.column, formatter);
      const examples = question.column.examples.join(EXAMPLE_SEPARATOR);
      return {
        title: msg`Does “${columnName}” hold blood sugar too?`,
        hint: msg`Its numbers look like this: ${examples}`,
        labels: getYesNoLabels(msg`Yes, bring it in`, msg`No, leave it out`),
      };
    }
    case 'person':
      return {
        title: msg`Which readings are yours?`,
        hint: msg`This file has readings under several names.`,
        labels: question.options,
      };
    case 'unit':
      return describeUnitQuestion(question, formatter);
    case 'dateOrder': {
      const dateText = question.text;
      return {
        title: msg`Which date is ${dateText}?`,
        hint: msg`Your answer applies to every date in the file.`,
        labels: question.options.map(({ date }) => formatCalendarDate(date, formatter)),
      };
    }
    case 'year': {
      const date = formatCalendarDate(question.date, formatter);
      return {
        title: msg`Which year is ${date} in?`,
        hint: msg`It is the newest date in the file that has no year.`,
        labels: question.options.map(String),
      };
    }
    case 'isSensor':
      return {
        title: msg`Where are these numbers from?`,
        hint: msg`They are only minutes apart, like those of a sensor worn on the skin. Tallydrop keeps meter readings only.`,
        labels: getYesNoLabels(msg`A sensor`, msg`A finger-prick meter`),
      };
    case 'restoreDeleted': {
      const { count } = question;
      return {
        title: msg`${plural(count, { one: 'Bring back # deleted reading?', other: 'Bring back # deleted readings?' })}`,
        hint: msg`This file has readings that were deleted from your logbook.`,
        labels: getYesNoLabels(msg`Yes, bring back`, msg`No, leave deleted`),
      };
    }
  }
}
