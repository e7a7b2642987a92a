import {
  createReading,
  getTakenAtMs,
  isLive,
  isPurged,
  toTimestamp,
  type LogRecord,
  type Reading,
} from '../reading';
import { getNextTimestamp } from '../versioning';
import { getDuplicateKey, type Candidate } from './candidate';
import type { Exclusion } from './sourceRow';

/** One record to commit. */
export interface Change extends Pick<Candidate, 'takenAtMs' | 'unit' | 'adjustments'> {
  kind: 'add' | 'update' | 'restore';
  reading: Reading;
  /** The stored version that the change was planned against. */
  previous: LogRecord | undefined;
  /** True when the id comes from a saved copy, so other devices may hold it too. */
  hasSavedId: boolean;
}

export interface PlanningContext {
  nowMs: number;
  source: Reading['source'];
  createId: () => string;
  getRecord: (id: string) => LogRecord | undefined;
  /** True for a version that Undo wrote, which is not an edit by the user. */
  isUndoVersion: (record: LogRecord) => boolean;
}

function hasSameFields(left: Reading, right: Reading): boolean {
  return (
    left.valueMgdl === right.valueMgdl &&
    left.takenAt === right.takenAt &&
    left.timing === right.timing &&
    (left.note ?? '') === (right.note ?? '')
  );
}

/** Returns the earliest timestamp that supersedes `record`. */
function getSuccessorMs(record: LogRecord | undefined): number {
  return record ? Date.parse(record.updatedAt) + 1 : 0;
}

/**
 * Compares a file with the logbook. Pass every stored record to `indexRecord`, then every
 * candidate to `planCandidate`, rows of a saved copy first.
 */
export class ImportPlanner {
  readonly changes: Change[] = [];
  readonly exclusions: Exclusion[] = [];
  existingCount = 0;
  /** How many of the existing readings were edited after the copy was saved. */
  newerCount = 0;
  private readonly liveIdsByKey = new Map<number, string[]>();
  private readonly deletedKeys = new Set<number>();
  private readonly plannedKeys = new Set<number>();
  private readonly plannedIds = new Set<string>();
  private template: Reading | undefined;

  /** `savedIds` are all the ids in the file. */
  constructor(
    private readonly context: PlanningContext,
    private readonly savedIds: ReadonlySet<string>,
  ) {}

  indexRecord(record: LogRecord): void {
    if (isPurged(record)) return;
    const key = getDuplicateKey(getTakenAtMs(record), record.valueMgdl);
    if (record.deleted) this.deletedKeys.add(key);
    else this.liveIdsByKey.set(key, [...(this.liveIdsByKey.get(key) ?? []), record.id]);
  }

  planCandidate(candidate: Candidate): void {
    const { savedReading, takenAtMs, fields } = candidate;
    const key = getDuplicateKey(takenAtMs, fields.valueMgdl);
    // A row that was duplicated in a spreadsheet repeats an id, and is a reading of its own.
    if (savedReading && !this.plannedIds.has(savedReading.id)) {
      this.plannedIds.add(savedReading.id);
      this.planSavedReading(candidate, { ...savedReading, ...fields }, key);
    } else {
      this.planNewReading(candidate, key);
    }
    this.plannedKeys.add(key);
  }

  private planNewReading(candidate: Candidate, key: number): void {
    if (this.plannedKeys.has(key)) {
      this.exclusions.push({ row: candidate.row, reason: 'repeatedRow' });
    } else if (this.liveIdsByKey.has(key)) {
      this.existingCount += 1;
    } else {
      const { createId, source, nowMs } = this.context;
      // New readings share their timestamps, which are slow to format.
      this.template ??= createReading({ ...candidate.fields, id: '', source }, nowMs);
      const reading = { ...this.template, ...candidate.fields, id: createId() };
      this.addChange(this.deletedKeys.has(key) ? 'restore' : 'add', candidate, reading);
    }
  }

  private planSavedReading(candidate: Candidate, reading: Reading, key: number): void {
    const stored = this.context.getRecord(reading.id);
    if (!stored) {
      const isDuplicate = this.liveIdsByKey.get(key)?.some((id) => !this.savedIds.has(id));
      if (isDuplicate) this.existingCount += 1;
      else this.addChange('add', candidate, this.withWinningTimestamp(candidate, reading));
      return;
    }

    const isStoredNewer =
      Date.parse(stored.updatedAt) > Date.parse(reading.updatedAt) &&
      !this.context.isUndoVersion(stored);
    if (isLive(stored)) {
      this.planUpdate(candidate, { ...stored, ...reading }, stored, isStoredNewer);
    } else if (isStoredNewer) {
      // The current time also supersedes deletions that this device has not pulled yet.
      const updatedAt = getNextTimestamp(stored, this.context.nowMs);
      this.addChange('restore', candidate, { ...reading, updatedAt });
    } else {
      this.addChange('add', candidate, this.withWinningTimestamp(candidate, reading));
    }
  }

  private planUpdate(
    candidate: Candidate,
    reading: Reading,
    stored: Reading,
    isStoredNewer: boolean,
  ): void {
    if (hasSameFields(stored, reading)) {
      this.existingCount += 1;
    } else if (!isStoredNewer) {
      this.addChange('update', candidate, this.withWinningTimestamp(candidate, reading));
    } else if (candidate.adjustments.includes('editedRow')) {
      this.exclusions.push({ row: candidate.row, reason: 'newerEdit' });
    } else {
      this.existingCount += 1;
      this.newerCount += 1;
    }
  }

  /** Raises `updatedAt` as little as possible, so that a later edit on another device still wins. */
  private withWinningTimestamp({ adjustments }: Candidate, reading: Reading): Reading {
    const minimumMs = Math.max(
      getSuccessorMs(this.context.getRecord(reading.id)),
      getSuccessorMs(adjustments.includes('editedRow') ? reading : undefined),
    );
    const isLateEnough = Date.parse(reading.updatedAt) >= minimumMs;
    return isLateEnough ? reading : { ...reading, updatedAt: toTimestamp(minimumMs) };
  }

  private addChange(kind: Change['kind'], candidate: Candidate, reading: Reading): void {
    const { takenAtMs, unit, adjustments } = candidate;
    const previous = this.context.getRecord(reading.id);
    const hasSavedId = this.savedIds.has(reading.id);
    this.changes.push({ kind, reading, previous, hasSavedId, takenAtMs, unit, adjustments });
  }
}
