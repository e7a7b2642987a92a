import { isLive, type LogRecord, type Reading } from '../../domain/reading';
import { sortNewestFirst, type Timeline } from '../../domain/timeline';
import { compareVersions, mergeVersions } from '../../domain/versioning';
import { sortKeysNewestFirst } from './partitionKeys';

function hasSameContent(previous: LogRecord, record: LogRecord): boolean {
  return compareVersions(previous, record) === 0 && mergeVersions(previous, record) === previous;
}

/** The in-memory copy of the loaded partitions. Each id is in exactly one partition. */
export class RecordIndex {
  private readonly recordsByKey = new Map<string, Map<string, LogRecord>>();
  private readonly keyById = new Map<string, string>();
  private readonly timelineByKey = new Map<string, Timeline>();
  private timeline: Timeline | undefined;

  getKey(id: string): string | undefined {
    return this.keyById.get(id);
  }

  getRecord(id: string): LogRecord | undefined {
    const key = this.keyById.get(id);
    return key === undefined ? undefined : this.recordsByKey.get(key)?.get(id);
  }

  getPartitionRecords(key: string): LogRecord[] {
    return Array.from(this.recordsByKey.get(key)?.values() ?? []);
  }

  countPartitionRecords(key: string): number {
    return this.recordsByKey.get(key)?.size ?? 0;
  }

  getAllRecords(): LogRecord[] {
    return Array.from(this.recordsByKey.keys()).flatMap((key) => this.getPartitionRecords(key));
  }

  putRecord(key: string, record: LogRecord): void {
    const previous = this.getRecord(record.id);
    const previousKey = this.keyById.get(record.id);
    if (previousKey !== undefined && previousKey !== key) {
      this.recordsByKey.get(previousKey)?.delete(record.id);
      this.timelineByKey.delete(previousKey);
    }
    const records = this.recordsByKey.get(key) ?? new Map<string, LogRecord>();
    this.recordsByKey.set(key, records.set(record.id, record));
    this.keyById.set(record.id, key);
    // No screen shows syncState, so marking records as synced must not regroup History.
    if (previous && hasSameContent(previous, record)) return;
    this.timelineByKey.delete(key);
    this.timeline = undefined;
  }

  removeRecord(key: string, id: string): void {
    this.recordsByKey.get(key)?.delete(id);
    this.keyById.delete(id);
    this.timelineByKey.delete(key);
    this.timeline = undefined;
  }

  /** Months never overlap, so only a changed month is sorted again. */
  getTimeline(): Timeline {
    if (!this.timeline) {
      const keys = sortKeysNewestFirst(this.recordsByKey.keys());
      this.timeline = new Array<Reading>().concat(...keys.map((key) => this.getMonthTimeline(key)));
    }
    return this.timeline;
  }

  private getMonthTimeline(key: string): Timeline {
    const timeline =
      this.timelineByKey.get(key) ?? sortNewestFirst(this.getPartitionRecords(key).filter(isLive));
    this.timelineByKey.set(key, timeline);
    return timeline;
  }
}
