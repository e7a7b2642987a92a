import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { buildReading } from '../support/buildReading';
import { joinStoredValues } from '../support/memoryStorage';
import { SimulatedDevice } from './simulatedDevice';
import {
  confirmDeletion,
  downloadReadings,
  START_MS,
  syncInOrder,
  waitForDeletion,
} from './testDevice';

const MONTHS = ['2026-10', '2026-11', '2026-12'];

/** Kills the app after `writeCount` writes of a confirmed deletion. The first stores the intent. */
async function interruptDeletion(writeCount, syncEnabled, getNowMs = () => START_MS) {
  const directory = new MemoryDirectory();
  const device = new SimulatedDevice({ createConnection: () => directory }, getNowMs, null);
  await device.launchApp();
  await device.app.commitAndSync(
    MONTHS.map((month) => buildReading({ takenAt: `${month}-05T08:00:00Z` })),
  );
  await device.app.settings.updateSettings({ syncEnabled });
  await device.app.dataDeletion.startDeletion();
  device.scheduleCrash(writeCount);
  await confirmDeletion(device.app);
  const wasKilled = !device.isAlive();
  await device.launchApp();
  return { directory, app: device.app, wasKilled };
}

async function resumeDeletion(app) {
  await app.dataDeletion.resumeInterruptedDeletion();
  await waitForDeletion(app);
  await syncInOrder(app);
}

test.each([
  ['everywhere', true, 0],
  ['on the device only', false, 3],
])('a deletion %s finishes after a kill at any write', async (_, syncEnabled, cloudCount) => {
  for (let writeCount = 1; ; writeCount += 1) {
    const { directory, app, wasKilled } = await interruptDeletion(writeCount, syncEnabled);
    await resumeDeletion(app);
    expect(joinStoredValues(app.storage)).not.toContain('valueMgdl');
    expect(await downloadReadings(directory)).toHaveLength(cloudCount);
    if (!wasKilled) return;
  }
});

test('a resumed deletion keeps a reading that was logged after the confirmation', async () => {
  let nowMs = START_MS;
  const { app } = await interruptDeletion(1, true, () => nowMs);
  nowMs += 60_000;
  await app.commands.addReading(buildReading({ valueMgdl: 73 }));
  await resumeDeletion(app);
  expect(app.getTimeline()).toMatchObject([{ valueMgdl: 73 }]);
});
