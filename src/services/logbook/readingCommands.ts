import {
  createReading,
  isPurged,
  toTimestamp,
  type Reading,
  type ReadingFields,
} from '../../domain/reading';
import {
  getNextTimestamp,
  isExpiredTombstone,
  toPurgedRecord,
  toTombstone,
} from '../../domain/versioning';
import { StorageError } from '../storage';
import type { Logbook } from './logbook';

export const MAX_READING_COUNT = 100_000;

export class ReadingDeletedError extends Error {}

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

  /** Applies `changes` to the current version. Rejects with ReadingDeletedError if there is none. */
  editReading({ id }: Pick<Reading, 'id'>, changes: Partial<ReadingFields>): Promise<void> {
    return this.logbook.commitRecords(() => {
      const current = this.logbook.getLiveReading(id);
      if (!current) throw new ReadingDeletedError(`Cannot edit deleted reading ${id}`);
      return [this.buildNextVersion(current, changes)];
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

  /** Makes a deleted reading live again. If it is already live, its current fields are kept. */
  restoreReading(lastLiveVersion: Reading, changes: Partial<ReadingFields> = {}): Promise<void> {
    return this.logbook.commitRecords(() => {
      const base = this.logbook.getLiveReading(lastLiveVersion.id) ?? lastLiveVersion;
      return [this.buildNextVersion(base, changes)];
    });
  }

  /** The timestamp is unchanged, so that a later edit from another device still wins. */
  async purgeExpiredTombstones(): Promise<void> {
    await this.logbook.loadRecords();
    const nowMs = this.getNowMs();
    await this.logbook.commitRecords(() =>
      this.logbook
        .getAllRecords()
        .filter((record) => isExpiredTombstone(record, nowMs))
        .map((record) => toPurgedRecord(record.id, record.updatedAt)),
    );
  }

  /**
   * Purges exactly `ids`, with timestamps that supersede every version from before `purgedAtMs`.
   * Repeating a call with the same arguments only finishes what is left.
   */
  async purgeRecords(ids: readonly string[], purgedAtMs = this.getNowMs()): Promise<void> {
    await this.logbook.loadRecords();
    await this.logbook.commitRecords(() =>
      ids.flatMap((id) => {
        const current = this.logbook.getRecord(id);
        if (!current) return toPurgedRecord(id, toTimestamp(purgedAtMs));
        if (isPurged(current) && Date.parse(current.updatedAt) >= purgedAtMs) return [];
        return toPurgedRecord(id, getNextTimestamp(current, purgedAtMs));
      }),
    );
  }

  private buildNextVersion(base: Reading, changes: Partial<ReadingFields>): Reading {
    const updatedAt = getNextTimestamp(this.logbook.getRecord(base.id) ?? base, this.getNowMs());
    return { ...base, ...changes, updatedAt, syncState: 'local' };
  }
}
