import { buildReading } from '../../../test/support/buildReading';
import { createDevice, START_MS, waitForDeletion } from '../../../test/sync/testDevice';
import { createIntent, writeIntent } from './deletionIntent';
import { planDeletion } from './deletionPlan';

describe('a new deletion that starts while an interrupted one is stored', () => {
  let phone;

  beforeEach(async () => {
    phone = createDevice(null, { syncStore: null });
    await phone.logbook.commitRecords(() => [buildReading()]);
    await writeIntent(phone.storage, createIntent(await planDeletion(phone, {}), [], START_MS));
    await phone.dataDeletion.startDeletion();
  });

  test('keeps its confirmation open', async () => {
    await phone.dataDeletion.resumeInterruptedDeletion();
    expect(phone.dataDeletion.store.getState().phase).toBe('firstConfirmation');
  });

  test('can be cancelled without cancelling the interrupted one', async () => {
    await phone.dataDeletion.dismissDeletion();
    await phone.dataDeletion.resumeInterruptedDeletion();
    await waitForDeletion(phone);
    expect(phone.getTimeline()).toEqual([]);
  });
});
