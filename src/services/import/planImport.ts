import { group, sort } from 'd3-array';
import pTimeout from 'p-timeout';
import type { Candidate } from '../../domain/import/candidate';
import { assertNotSensorSeries } from '../../domain/import/fileChecks';
import { ImportError } from '../../domain/import/importError';
import { countChanges, type ImportPlan } from '../../domain/import/importPlan';
import { ImportPlanner, type Change } from '../../domain/import/importPlanner';
import { buildTableLayouts, type ClassifiedTable } from '../../domain/import/layout/tableLayouts';
import { requireAnswer, type Answers } from '../../domain/import/questions';
import { EXCLUSION_REASONS, type Exclusion } from '../../domain/import/sourceRow';
import { getDeviceSource } from '../deviceSource';
import { assertWithinCapacity } from '../logbook/partitionFormat';
import { getMonthKey } from '../logbook/partitionKeys';
import { MAX_READING_COUNT } from '../logbook/readingCommands';
import { forEachWithYield } from './forEachWithYield';
import type { ImportDependencies } from './importDependencies';
import { loadUndoTimestamps } from './importJournal';
import { readCandidates } from './readCandidates';

const SYNC_TIMEOUT_MS = 5000;
// Fewer readings fit in a month's storage whatever their notes are.
const MIN_CHECKED_MONTH_SIZE = 1000;

/** Readings, edits and deletions that have yet to be pulled would change the plan. */
async function waitForPull(savedIds: Set<string>, dependencies: ImportDependencies): Promise<void> {
  const { logbook, syncEngine } = dependencies;
  const { status, pendingCount } = syncEngine.store.getState();
  const isDownloading = status === 'syncing' && pendingCount === 0;
  if (!isDownloading && Array.from(savedIds).every((id) => logbook.getRecord(id))) return;
  await pTimeout(syncEngine.syncNow(), { milliseconds: SYNC_TIMEOUT_MS, message: false });
}

async function compareWithLogbook(
  candidates: readonly Candidate[],
  dependencies: ImportDependencies,
): Promise<ImportPlanner> {
  const { logbook, adapters } = dependencies;
  const savedIds = new Set(candidates.flatMap(({ savedReading }) => savedReading?.id ?? []));
  await logbook.loadRecords();
  await waitForPull(savedIds, dependencies);
  const undoTimestamps = await loadUndoTimestamps(adapters);
  const planner = new ImportPlanner(
    {
      nowMs: adapters.getNowMs(),
      source: getDeviceSource(adapters),
      createId: adapters.createId,
      getRecord: (id) => logbook.getRecord(id),
      isUndoVersion: ({ id, updatedAt }) => undoTimestamps.get(id) === updatedAt,
    },
    savedIds,
  );
  await forEachWithYield(logbook.getAllRecords(), (record) => planner.indexRecord(record));
  // Of two rows with one id, the unedited one keeps it.
  const getPriority = ({ savedReading, adjustments }: Candidate): number =>
    savedReading ? Number(adjustments.includes('editedRow')) : 2;
  await forEachWithYield(sort(candidates, getPriority), (each) => planner.planCandidate(each));
  return planner;
}

function assertCountFits(changes: readonly Change[], storedCount: number): void {
  const addedCount = changes.length - countChanges(changes, 'update');
  if (storedCount + addedCount > MAX_READING_COUNT) throw new ImportError('logbookFull');
}

function assertMonthsFit(changes: readonly Change[]): void {
  for (const monthChanges of group(changes, ({ takenAtMs }) => getMonthKey(takenAtMs)).values()) {
    if (monthChanges.length < MIN_CHECKED_MONTH_SIZE) continue;
    try {
      const json = JSON.stringify(monthChanges.map(({ reading }) => reading));
      assertWithinCapacity(json, { insertsRecords: true });
    } catch (error) {
      throw new ImportError('monthFull', { cause: error });
    }
  }
}

function assertHasValues(candidates: readonly Candidate[], exclusions: readonly Exclusion[]): void {
  if (candidates.length > 0) return;
  const reasons = new Set(exclusions.map(({ reason }) => reason));
  reasons.delete('missingValue');
  reasons.delete('otherTable');
  if (reasons.size === 0) throw new ImportError('noValues');
  if (reasons.size === 1 && reasons.has('sensorValue')) throw new ImportError('onlySensorValues');
}

function selectWantedChanges(changes: Change[], answers: Answers): Change[] {
  const count = countChanges(changes, 'restore');
  const shouldRestore =
    count > 0 &&
    requireAnswer(answers, {
      id: 'restoreDeleted',
      kind: 'restoreDeleted',
      count,
      options: [true, false],
    });
  return shouldRestore ? changes : changes.filter(({ kind }) => kind !== 'restore');
}

/** Stores nothing. Rejects with UnansweredQuestionError until `answers` is complete. */
export async function planImport(
  tables: ClassifiedTable[],
  answers: Answers,
  dependencies: ImportDependencies,
): Promise<ImportPlan> {
  const { adapters, logbook } = dependencies;
  const layouts = buildTableLayouts(tables, answers);
  const { candidates, exclusions } = await readCandidates(layouts, answers, adapters.getNowMs());
  assertHasValues(candidates, exclusions);
  const planner = await compareWithLogbook(candidates, dependencies);
  const changes = selectWantedChanges(planner.changes, answers);
  assertCountFits(changes, logbook.store.getState().timeline.length);
  assertNotSensorSeries(candidates, answers);
  assertMonthsFit(changes);

  const exclusionsByReason = group([...exclusions, ...planner.exclusions], ({ reason }) => reason);
  return {
    changes: sort(changes, ({ takenAtMs }) => -takenAtMs),
    exclusions: EXCLUSION_REASONS.flatMap((reason) => exclusionsByReason.get(reason) ?? []),
    existingCount: planner.existingCount,
    newerCount: planner.newerCount,
    stillDeletedCount: planner.changes.length - changes.length,
    guessedColumns: layouts.flatMap(({ guessedColumns }) => guessedColumns),
    unusedColumns: layouts.flatMap(({ unusedColumns }) => unusedColumns),
  };
}
