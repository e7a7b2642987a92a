import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { countChanges } from '../../domain/import/importPlan';
import type { CommitOutcome } from '../../services/import/commitImport';
import type { Formatter } from '../formatter';
import { getWriteErrorAdvice } from '../writeErrorMessage';
import { describeInterruption } from './progressMessages';

/** Returns the title, then any further sentences. */
function listOutcomeMessages(outcome: CommitOutcome, formatter: Formatter): MessageDescriptor[] {
  if (outcome.failure) {
    const { title, message } = describeInterruption(outcome, formatter);
    return [title, message, getWriteErrorAdvice(outcome.failure.error)];
  }
  const updatedCount = countChanges(outcome.storedChanges, 'update');
  const count = outcome.storedCount - updatedCount;
  const [countMessage, updateMessage] =
    outcome.operation === 'import'
      ? [
          msg`${plural(count, { one: '# reading was added.', other: '# readings were added.' })}`,
          msg`${plural(updatedCount, { one: '# reading was changed.', other: '# readings were changed.' })}`,
        ]
      : [
          msg`${plural(count, { one: '# reading was removed again.', other: '# readings were removed again.' })}`,
          msg`${plural(updatedCount, { one: '# reading was changed back.', other: '# readings were changed back.' })}`,
        ];
  if (updatedCount === 0) return [countMessage];
  return count === 0 ? [updateMessage] : [countMessage, updateMessage];
}

export function describeOutcome(
  outcome: CommitOutcome,
  formatter: Formatter,
): { title: string; message: string } {
  const [title = '', ...sentences] = listOutcomeMessages(outcome, formatter).map((message) =>
    formatter.formatMessage(message),
  );
  return { title, message: sentences.join(' ') };
}
