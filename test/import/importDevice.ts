import { readFileSync } from 'node:fs';
import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { UnansweredQuestionError } from '../../src/domain/import/questions';
import { Formatter } from '../../src/presentation/formatter';
import { buildCopyText } from '../../src/presentation/import/copyDocument';
import { createAppServices } from '../../src/services/appServices';
import { commitImport, undoImport } from '../../src/services/import/commitImport';
import { planImport } from '../../src/services/import/planImport';
import { readTables } from '../../src/services/import/readTables';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { createMemoryStorage, createStorageAdapters } from '../support/memoryStorage';

export const US_REGION = { regionCode: 'US', decimalSeparator: '.', uses24HourClock: false };
export const GERMAN_REGION = { regionCode: 'DE', decimalSeparator: ',', uses24HourClock: true };

export function readFixture(name) {
  return readFileSync(`test/fixtures/import/${name}.csv`, 'utf8');
}

export function buildCopy(readings, unit = 'mgdl', region = US_REGION) {
  return buildCopyText(readings, new Formatter(unit, region, 0));
}

/** A device on 8 January 2027. `choices` maps a kind of question to the index of its answer. */
export function createImportDevice(directory = new MemoryDirectory(), options = {}) {
  const { storage = createMemoryStorage(), now = '2027-01-08T12:00:00Z' } = options;
  const adapters = {
    ...createStorageAdapters(storage),
    getNowMs: () => Date.parse(now),
    createId: () => crypto.randomUUID(),
    getRegionSettings: () => US_REGION,
    getScreenSize: () => ({ width: 820, height: 1180 }),
    isInForeground: () => true,
  };
  const device = createAppServices(adapters, createFileSyncStore(directory), null);
  const getTimeline = () => device.logbook.store.getState().timeline;

  async function planFile(content, choices = {}) {
    const bytes = Uint8Array.from(Buffer.from(content));
    const tables = await readTables({ sizeBytes: bytes.length, readBytes: async () => bytes });
    const answers = {};
    const questions = [];
    for (;;) {
      try {
        return { ...(await planImport(tables, answers, device)), questions };
      } catch (error) {
        if (!(error instanceof UnansweredQuestionError && error.question.kind in choices))
          throw error;
        if (error.question.id in answers) throw new Error(`Repeated question ${error.question.id}`);
        questions.push(error.question);
        answers[error.question.id] = choices[error.question.kind];
      }
    }
  }

  const commitPlan = ({ changes }, onProgress = () => undefined) =>
    commitImport(changes, device, onProgress);
  return {
    ...device,
    getTimeline,
    async commitAndSync(readings) {
      await device.logbook.commitRecords(() => readings);
      await device.syncEngine.syncNow();
    },
    planFile,
    commitPlan,
    importFile: async (content, choices) => commitPlan(await planFile(content, choices)),
    undoImport: ({ storedChanges }) => undoImport(storedChanges, device, () => undefined),
    getValues: () => getTimeline().map(({ valueMgdl }) => valueMgdl),
  };
}

export function planOnEmptyDevice(content, choices?) {
  return createImportDevice().planFile(content, choices);
}

/** Returns lines such as "2025-03-14 07:30 112 Fasting toast", in UTC and newest first. */
export function listReadings({ changes }) {
  return changes.map(({ reading: { takenAt, valueMgdl, timing, note } }) =>
    `${takenAt.slice(0, 10)} ${takenAt.slice(11, 16)} ${valueMgdl} ${timing} ${note ?? ''}`.trim(),
  );
}

export function listExclusions({ exclusions }) {
  return exclusions.map(({ row, reason }) => `${row.rowNumber} ${reason}`);
}
