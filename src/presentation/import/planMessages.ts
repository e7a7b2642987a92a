import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { countAdjustments, countChanges, type ImportPlan } from '../../domain/import/importPlan';
import type { ColumnSummary } from '../../domain/import/questions';
import { MAX_NOTE_LENGTH } from '../../domain/note';
import type { Formatter } from '../formatter';
import { getColumnName } from './columnName';

type CountedFact = [count: number, getMessage: (count: number) => MessageDescriptor];

function listLogbookFacts(plan: ImportPlan): CountedFact[] {
  return [
    [
      plan.existingCount,
      (count) =>
        msg`${plural(count, { one: '# is already in your logbook.', other: '# are already in your logbook.' })}`,
    ],
    [
      plan.newerCount,
      (count) =>
        msg`${plural(count, { one: '# has a newer edit in your logbook, which is kept.', other: '# have newer edits in your logbook, which are kept.' })}`,
    ],
    [
      countChanges(plan.changes, 'update'),
      (count) =>
        msg`${plural(count, { one: '# reading in your logbook will be changed to match the file.', other: '# readings in your logbook will be changed to match the file.' })}`,
    ],
    [
      countChanges(plan.changes, 'restore'),
      (count) =>
        msg`${plural(count, { one: '# deleted reading will come back.', other: '# deleted readings will come back.' })}`,
    ],
    [
      plan.stillDeletedCount,
      (count) =>
        msg`${plural(count, { one: '# deleted reading stays deleted.', other: '# deleted readings stay deleted.' })}`,
    ],
  ];
}

function listAdjustmentFacts({ changes }: ImportPlan): CountedFact[] {
  const maxLength = MAX_NOTE_LENGTH;
  return [
    [
      countAdjustments(changes, 'editedRow'),
      (count) =>
        msg`${plural(count, { one: '# row was edited after this copy was saved. It is read as edited.', other: '# rows were edited after this copy was saved. They are read as edited.' })}`,
    ],
    [
      countAdjustments(changes, 'inheritedDate'),
      (count) =>
        msg`${plural(count, { one: '# has no date. The date above it is used.', other: '# have no date. The date above each is used.' })}`,
    ],
    [
      countAdjustments(changes, 'time'),
      (count) =>
        msg`${plural(count, { one: '# has no time. A usual hour for its timing is used.', other: '# have no time. A usual hour for each timing is used.' })}`,
    ],
    [
      countAdjustments(changes, 'meridiem'),
      (count) =>
        msg`${plural(count, { one: '# has no AM or PM. That is guessed.', other: '# have no AM or PM. That is guessed.' })}`,
    ],
    [
      countAdjustments(changes, 'shortenedNote'),
      (count) =>
        msg`${plural(count, { one: `# long note keeps only its first ${maxLength} characters.`, other: `# long notes keep only their first ${maxLength} characters.` })}`,
    ],
    [
      countAdjustments(changes, 'timing'),
      (count) =>
        msg`${plural(count, { one: '# has no meal timing. It is guessed from the time of day.', other: '# have no meal timing. It is guessed from the time of day.' })}`,
    ],
  ];
}

function joinColumnNames(columns: ColumnSummary[], formatter: Formatter): string {
  return Array.from(new Set(columns.map((column) => getColumnName(column, formatter)))).join(', ');
}

/** Returns a sentence for what is already there, and for each guess. */
export function listPlanFacts(plan: ImportPlan, formatter: Formatter): string[] {
  const messages = [...listLogbookFacts(plan), ...listAdjustmentFacts(plan)]
    .filter(([count]) => count > 0)
    .map(([count, getMessage]) => getMessage(count));
  const guessedNames = joinColumnNames(plan.guessedColumns, formatter);
  if (guessedNames)
    messages.unshift(msg`No heading says blood sugar. The numbers come from: ${guessedNames}.`);
  const unusedNames = joinColumnNames(plan.unusedColumns, formatter);
  if (unusedNames) messages.push(msg`Columns that were not read: ${unusedNames}.`);
  return messages.map((message) => formatter.formatMessage(message));
}
