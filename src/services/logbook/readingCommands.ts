import { createReading, isLive, type Reading, type ReadingFields } from '../../domain/reading';
import {
  getNextTimestamp,
  isExpiredTombstone,
  toPurgedRecord,
  toTombstone,
} from '../../domain/versioning';
import { StorageError } from '../storage';
import type { Logbook } from './logbook';

export const MAX_READING_COUNT = 100_000;

/** Turns user actions into timestamped record versions and commits them. */
export class ReadingCommands {
  constructor(
    private readonly logbook: Logbook,
    private readonly getNowMs: () => number,
  ) {}

  /** The caller supplies `fields.id`, so that a retry after a failed write cannot duplicate. */
  addReading(fields: ReadingFields & Pick<Reading, 'id' | 'source'>): Promise<void> {
    return this.logbook.commitRecords(() => {
      if (this.logbook.store.getState().timeline.length >= MAX_READING_COUNT) {
        throw new StorageError('capacityExceeded', `Reading count reached ${MAX_READING_COUNT}`);
      }
      return [createReading(fields, this.getNowMs())];
    });
  }

  /** Applies `changes` to the current version, or to `original` if it has since been deleted. */
  editReading(original: Reading, changes: Partial<ReadingFields>): Promise<void> {
    return this.logbook.commitRecords(() => {
      const current = this.logbook.getRecord(original.id) ?? original;
      const base = isLive(current) ? current : original;
      const updatedAt = getNextTimestamp(current, this.getNowMs());
      return [{ ...base, ...changes, updatedAt, syncState: 'local' }];
    });
  }

  /** Resolves to the version that was deleted, which `restoreReading` accepts. */
  async deleteReading(id: string): Promise<Reading | undefined> {
    let deletedReading: Reading | undefined;
    await this.logbook.commitRecords(() => {
      deletedReading = this.logbook.getLiveReading(id);
      return deletedReading ? [toTombstone(deletedReading, this.getNowMs())] : [];
    });
    return deletedReading;
  }

  restoreReading(deletedReading: Reading): Promise<void> {
    return this.editReading(deletedReading, {});
  }

  /** The timestamp is unchanged, so that a later edit from another device still wins. */
  async purgeExpiredTombstones(): Promise<void> {
    await this.logbook.requireAllRecords();
    const nowMs = this.getNowMs();
    await this.logbook.commitRecords(() =>
      this.logbook
        .getAllRecords()
        .filter((record) => isExpiredTombstone(record, nowMs))
        .map((record) => toPurgedRecord(record.id, record.updatedAt)),
    );
  }

  /** Fresh timestamps make the purge win over every version that other devices hold. */
  async purgeAllRecords(): Promise<void> {
    await this.logbook.requireAllRecords();
    await this.logbook.commitRecords(() =>
      this.logbook
        .getAllRecords()
        .map((record) => toPurgedRecord(record.id, getNextTimestamp(record, this.getNowMs()))),
    );
  }
}
