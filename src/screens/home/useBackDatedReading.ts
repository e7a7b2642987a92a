import { useBackDatedSaveStore } from '../../context/backDatedSaveStore';
import { useFormatter } from '../../context/formatter';
import { useLogbookState, useServices } from '../../context/services';
import type { Reading } from '../../domain/reading';

/** Returns the newest entry if its time was chosen and it was saved today. */
export function useBackDatedReading(): Reading | undefined {
  const { logbook } = useServices();
  const { todayStartMs } = useFormatter();
  const readingId = useBackDatedSaveStore((state) => state.readingId);
  const reading = useLogbookState(() =>
    readingId ? logbook.getLiveReading(readingId) : undefined,
  );
  return reading && Date.parse(reading.createdAt) >= todayStartMs ? reading : undefined;
}
