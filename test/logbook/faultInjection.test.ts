import * as fc from 'fast-check';
import { createLogbookWithAdapters } from '../support/createLogbook';
import { createMemoryStorage } from '../support/memoryStorage';
import { FAULTS, FaultyStorage } from './faultyStorage';

jest.mock('../../src/services/yieldToEventLoop', () => ({
  yieldToEventLoop: async () => undefined,
}));

const SEQUENCES_PER_FAULT = 40;
const TIMESTAMPS = [
  '2026-10-31T23:59:00.000Z',
  '2026-11-01T00:00:00.000Z',
  '2027-01-19T08:00:00.000Z',
];

const stepSequence = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'edit', 'edit', 'delete', 'undo', 'restart'),
    targetIndex: fc.nat(3),
    takenAt: fc.constantFrom(...TIMESTAMPS),
  }),
  { minLength: 5, maxLength: 10 },
);

function describeState(reading) {
  return reading ? `${reading.valueMgdl} ${reading.takenAt} ${reading.note}` : 'absent';
}

/** Returns the id that a step changes, the reading that should result, and the call to make. */
function planStep({ action, targetIndex, takenAt }, stepIndex, app) {
  const { timeline } = app.getState();
  const target = timeline[targetIndex % timeline.length];
  const fields = { valueMgdl: 100 + stepIndex, takenAt, note: `Step ${stepIndex}` };
  const { commands, deletedReading } = app;
  if (action === 'undo' && deletedReading && !timeline.some(({ id }) => id === deletedReading.id)) {
    return [deletedReading.id, deletedReading, () => commands.restoreReading(deletedReading)];
  }
  if (action === 'delete' && target) {
    return [
      target.id,
      undefined,
      async () => (app.deletedReading = await commands.deleteReading(target.id)),
    ];
  }
  if (action === 'edit' && target)
    return [target.id, fields, () => commands.editReading(target, fields)];
  const id = `reading-${stepIndex}`;
  return [
    id,
    fields,
    () => commands.addReading({ ...fields, id, timing: 'Fasting', source: 'phone' }),
  ];
}

function findViolations({ timeline, missingMonths }, allowedStatesById) {
  const violations = [...allowedStatesById].flatMap(([id, allowedStates]) => {
    const copies = timeline.filter((reading) => reading.id === id);
    const isValid = copies.length <= 1 && allowedStates.includes(describeState(copies[0]));
    return isValid ? [] : { id, allowedStates, actualStates: copies.map(describeState) };
  });
  return [...violations, ...missingMonths];
}

async function launchApp(adapters) {
  const app = createLogbookWithAdapters(adapters);
  await app.logbook.loadRecords();
  return app;
}

async function loadState(primaryValues, replicaValues) {
  const storage = createMemoryStorage(new Map(primaryValues));
  const replicaStorage = createMemoryStorage(new Map(replicaValues));
  return (await launchApp({ storage, replicaStorage })).getState();
}

/**
 * Runs `steps`, and returns the states that each id may have. The primary copy holds the last
 * confirmed state or a later unconfirmed one. The replica may lag, but never behind a deletion.
 */
async function runSteps(steps, faultyStorage) {
  const model = { primaryStates: new Map(), replicaStates: new Map(), rejectionCount: 0 };
  let app;
  for (const [stepIndex, step] of steps.entries()) {
    if (faultyStorage.process.isKilled || step.action === 'restart') {
      app = await launchApp(faultyStorage.startProcess());
    }
    const [id, expectedReading, execute] = planStep(step, stepIndex, app);
    const [{ status }] = await Promise.allSettled([execute()]);
    const isConfirmed = status === 'fulfilled';
    if (isConfirmed) model.primaryStates.set(id, []);
    else model.rejectionCount += 1;
    if (isConfirmed && !expectedReading) model.replicaStates.set(id, []);
    for (const statesById of [model.primaryStates, model.replicaStates]) {
      statesById.set(id, [...(statesById.get(id) ?? ['absent']), describeState(expectedReading)]);
    }
  }
  faultyStorage.killProcess();
  return model;
}

/** Opens the stored data with both copies, and with each alone before and after one more launch. */
async function findAllViolations({ disk }, { primaryStates, replicaStates }) {
  const [primaryValues, replicaValues] = [disk.storage.values, disk.replicaStorage.values];
  const violations = [
    ...findViolations(await loadState(primaryValues, []), primaryStates),
    ...findViolations(await loadState([], replicaValues), replicaStates),
  ];
  const { logbook, getState } = await launchApp(disk);
  await logbook.flushReplica();
  const shownStates = [...primaryStates.keys()].map((id) => [
    id,
    [describeState(logbook.getLiveReading(id))],
  ]);
  return [
    ...violations,
    ...findViolations(getState(), primaryStates),
    ...findViolations(await loadState(primaryValues, []), shownStates),
    ...findViolations(await loadState([], replicaValues), shownStates),
  ];
}

test.each(FAULTS)('nothing confirmed is lost, doubled or revived by $name', async (fault) => {
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const faultFreeStorage = new FaultyStorage();
    expect((await runSteps(steps, faultFreeStorage)).rejectionCount).toBe(0);
    // The last index is never reached, which checks the run without a fault.
    for (let faultIndex = 0; faultIndex <= faultFreeStorage.callCount; faultIndex += 1) {
      const faultyStorage = new FaultyStorage(fault, faultIndex);
      const model = await runSteps(steps, faultyStorage);
      expect(await findAllViolations(faultyStorage, model)).toEqual([]);
    }
  });
  await fc.assert(property, { seed: FAULTS.indexOf(fault), numRuns: SEQUENCES_PER_FAULT });
});
