import type { ReactElement } from 'react';
import { useLogbookState, useServices } from '../context/services';
import { wording } from '../presentation/wording';
import type { LogbookState } from '../services/logbook/logbook';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

/** False when the timeline is empty only because stored data could not be read. */
export function isLogbookEmpty({ timeline, loadFailure, hasDamagedData }: LogbookState): boolean {
  return timeline.length === 0 && !loadFailure && !hasDamagedData;
}

/** Tells the user about stored readings that are missing from the screen. */
export function StorageNotice(): ReactElement | null {
  const { logbook } = useServices();
  const { timeline, loadFailure, hasDamagedData, isDamageNoticePending } = useLogbookState(
    (state) => state,
  );
  const hasReadings = timeline.length > 0;

  if (loadFailure) {
    return (
      <Notice message={wording.problems.loadFailures[loadFailure]}>
        {loadFailure === 'unreadable' && (
          <ActionButton label={wording.problems.retry} onPress={() => void logbook.loadRecords()} />
        )}
      </Notice>
    );
  }
  if (isDamageNoticePending || (hasDamagedData && !hasReadings)) {
    // If the dismissal is not stored, the notice only returns at the next launch.
    const dismissNotice = (): void => void logbook.dismissDamageNotice().catch(() => undefined);
    return (
      <Notice message={wording.problems.damagedData}>
        {hasReadings && (
          <ActionButton label={wording.problems.acknowledge} onPress={dismissNotice} />
        )}
      </Notice>
    );
  }
  return null;
}
