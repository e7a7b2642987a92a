import type { ReactElement } from 'react';
import { useLogbookState, useServices } from '../context/services';
import { wording } from '../presentation/wording';
import { isLogbookIncomplete } from '../services/logbook/logbookState';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** Tells the user about stored readings that are missing from the screen. */
export function StorageNotice(): ReactElement | null {
  const { logbook } = useServices();
  const loadFailure = useLogbookState((state) => state.loadFailure);
  const isIncomplete = useLogbookState(isLogbookIncomplete);
  const hasReadings = useLogbookState((state) => state.timeline.length > 0);

  if (loadFailure) {
    return (
      <Notice message={wording.problems.loadFailures[loadFailure]}>
        {loadFailure === 'unreadable' && (
          <ActionButton label={wording.problems.retry} onPress={() => void logbook.loadRecords()} />
        )}
      </Notice>
    );
  }
  if (isIncomplete) {
    // If the dismissal is not stored, the notice only returns at the next launch.
    const dismissNotice = (): void => void logbook.dismissCorruptionNotice().catch(() => undefined);
    return (
      <Notice message={wording.problems.corruptData}>
        {hasReadings && (
          <ActionButton label={wording.problems.acknowledge} onPress={dismissNotice} />
        )}
      </Notice>
    );
  }
  return null;
}
