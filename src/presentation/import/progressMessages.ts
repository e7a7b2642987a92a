import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import type { ImportProgress } from '../../services/import/importJournal';
import type { Formatter } from '../formatter';

/** Says how far a run got before a kill or a failed write. */
export function describeInterruption(
  { operation, storedCount, totalCount }: ImportProgress,
  formatter: Formatter,
): { title: MessageDescriptor; message: MessageDescriptor } {
  const doneCount = formatter.i18n.number(storedCount);
  if (operation === 'undo') {
    return {
      title: msg`Undo did not finish`,
      message: msg`${plural(totalCount, {
        one: `${doneCount} of # reading was removed. The rest are still in your logbook.`,
        other: `${doneCount} of # readings were removed. The rest are still in your logbook.`,
      })}`,
    };
  }
  return {
    title: msg`Bringing in readings did not finish`,
    message: msg`${plural(totalCount, {
      one: `${doneCount} of # reading was stored. Bring in the same file again to finish. Nothing is added twice.`,
      other: `${doneCount} of # readings were stored. Bring in the same file again to finish. Nothing is added twice.`,
    })}`,
  };
}
