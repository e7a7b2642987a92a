import type { LogRecord } from '../../domain/reading';
import type { Logbook } from '../logbook/logbook';

export function isPending(record: LogRecord): boolean {
  return record.syncState !== 'synced';
}

/** An index of the ids that await a push, so that an everyday sync never scans the logbook. */
export class PendingChanges {
  private readonly ids = new Set<string>();

  constructor(
    private readonly logbook: Logbook,
    private readonly onChange: () => void,
  ) {
    logbook.subscribeToCommits((records) => this.indexRecords(records));
  }

  getCount(): number {
    return this.ids.size;
  }

  getIds(): string[] {
    return Array.from(this.ids);
  }

  /** Finds what no commit announced: loaded records, and those of a partly failed commit. */
  scanLogbook(): void {
    this.indexRecords(this.logbook.getAllRecords());
  }

  private indexRecords(records: readonly LogRecord[]): void {
    for (const record of records) {
      if (isPending(record)) this.ids.add(record.id);
      else this.ids.delete(record.id);
    }
    this.onChange();
  }
}
