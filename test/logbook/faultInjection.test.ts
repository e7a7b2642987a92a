import * as fc from 'fast-check';
import { createLogbook, openLogbook } from '../support/createLogbook';
import { createMemoryStorage } from '../support/memoryStorage';

const SEQUENCES_PER_FAULT = 250;
const TIMESTAMPS = [
  '2026-10-31T23:59:00.000Z',
  '2026-11-01T00:00:00.000Z',
  '2027-01-19T08:00:00.000Z',
];

const FAULTS = [
  { name: 'an error before the call takes effect', takesEffect: false, stopsApp: false },
  { name: 'an error after the call takes effect', takesEffect: true, stopsApp: false },
  { name: 'a stop before the call takes effect', takesEffect: false, stopsApp: true },
  { name: 'a stop after the call takes effect', takesEffect: true, stopsApp: true },
];

const stepSequence = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'edit', 'edit', 'edit', 'delete', 'undo', 'restart'),
    targetIndex: fc.nat(3),
    takenAt: fc.constantFrom(...TIMESTAMPS),
  }),
  { minLength: 5, maxLength: 10 },
);

/** Fails call number `faultIndex`. After a stop, every call fails until `isStopped` is cleared. */
function createFaultyStorage(disk, fault, faultIndex) {
  const storage = { callCount: 0, isStopped: false };
  for (const method of ['getAllKeys', 'getItem', 'setItem', 'removeItem']) {
    storage[method] = async (...args) => {
      if (storage.isStopped) throw new Error('App is stopped');
      if (storage.callCount++ !== faultIndex) return disk[method](...args);
      if (fault.takesEffect) await disk[method](...args);
      storage.isStopped = fault.stopsApp;
      throw new Error('Injected fault');
    };
  }
  return storage;
}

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

/** The model allows, for each id, its last confirmed state and any unconfirmed state after it. */
function findViolations(timeline, allowedStatesById) {
  return [...allowedStatesById].flatMap(([id, allowedStates]) => {
    const copies = timeline.filter((reading) => reading.id === id);
    const isValid = copies.length <= 1 && allowedStates.includes(describeState(copies[0]));
    return isValid ? [] : { id, allowedStates, actualStates: copies.map(describeState) };
  });
}

async function runSteps(steps, fault, faultIndex) {
  const disk = createMemoryStorage();
  const storage = createFaultyStorage(disk, fault, faultIndex);
  const allowedStatesById = new Map();
  const violations = [];
  let app;
  for (const [stepIndex, step] of steps.entries()) {
    if (!app || storage.isStopped || step.action === 'restart') {
      storage.isStopped = false;
      app = createLogbook(storage, () => Date.parse(TIMESTAMPS[0]));
      await app.logbook.loadRecords();
    }
    const [id, expectedReading, execute] = planStep(step, stepIndex, app);
    const [{ status }] = await Promise.allSettled([execute()]);
    const earlierStates = status === 'fulfilled' ? [] : (allowedStatesById.get(id) ?? ['absent']);
    allowedStatesById.set(id, [...earlierStates, describeState(expectedReading)]);
    if (faultIndex === undefined && status === 'rejected') violations.push({ id, status });
  }
  const { timeline, hasCorruptData } = (await openLogbook(disk, () => 0)).getState();
  violations.push(...findViolations(timeline, allowedStatesById));
  return { callCount: storage.callCount, outcome: { violations, hasCorruptData } };
}

test.each(FAULTS)('nothing confirmed is lost or doubled by $name', async (fault) => {
  const expectedOutcome = { violations: [], hasCorruptData: false };
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const { callCount, outcome } = await runSteps(steps, fault, undefined);
    expect(outcome).toEqual(expectedOutcome);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      expect((await runSteps(steps, fault, faultIndex)).outcome).toEqual(expectedOutcome);
    }
  });
  await fc.assert(property, { seed: FAULTS.indexOf(fault), numRuns: SEQUENCES_PER_FAULT });
});
