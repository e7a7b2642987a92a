import { isPurged, type LogRecord } from '../../domain/reading';
import type { Logbook } from '../logbook/logbook';

export function isPending(record: LogRecord): boolean {
  return record.syncState !== 'synced';
}

/** An index of the ids that await a push, so that an everyday sync never scans the logbook. */
export class PendingChanges {
  /** Live readings and tombstones. */
  readonly readingIds = new Set<string>();
  readonly purgeIds = new Set<string>();

  constructor(
    private readonly logbook: Logbook,
    private readonly onChange: () => void,
  ) {
    logbook.subscribeToCommits((records) => this.indexRecords(records));
  }

  /** Finds what no commit announced: loaded records, and removed ones. */
  scanLogbook(): void {
    this.readingIds.clear();
    this.purgeIds.clear();
    this.indexRecords(this.logbook.getAllRecords());
  }

  private indexRecords(records: readonly LogRecord[]): void {
    for (const record of records) {
      this.readingIds.delete(record.id);
      this.purgeIds.delete(record.id);
      if (isPending(record)) (isPurged(record) ? this.purgeIds : this.readingIds).add(record.id);
    }
    this.onChange();
  }
}
