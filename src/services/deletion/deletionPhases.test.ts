import { range } from 'd3-array';
import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { serializeRecords } from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { confirmDeletion, createDevice, runBeforeNextCall } from '../../../test/sync/testDevice';

let directory;
let phone;
let deletion;

beforeEach(async () => {
  directory = new MemoryDirectory();
  phone = createDevice(directory);
  deletion = phone.dataDeletion;
  await phone.commitAndSync([buildReading()]);
});

const getPhase = () => deletion.store.getState().phase;

test('the count publishes the fraction of cloud files that it has read', async () => {
  await Promise.all(range(50).map(() => directory.createFile(serializeRecords())));
  const states = [];
  deletion.store.subscribe((state) => states.push(state));
  await deletion.startDeletion();
  expect(states.slice(0, -1)).toEqual(
    [0, 0.4, 0.8].map((progress) => ({ phase: 'counting', progress })),
  );
});

test('a failed count is published', async () => {
  jest.spyOn(phone.logbook, 'loadRecords').mockRejectedValueOnce(new Error('EIO'));
  await deletion.startDeletion();
  expect(getPhase()).toBe('failed');
});

test('a count that finishes after it was cancelled asks for no confirmation', async () => {
  runBeforeNextCall(phone.watchInbox, 'importMessages', () => deletion.dismissDeletion());
  await deletion.startDeletion();
  expect(getPhase()).toBe('idle');
});

test('the first confirmation cannot be skipped', async () => {
  await deletion.startDeletion();
  await deletion.confirmDeletion();
  expect(phone.getTimeline()).toHaveLength(1);
});

test('a cancelled deletion cannot be continued', async () => {
  await deletion.startDeletion();
  await deletion.dismissDeletion();
  deletion.continueDeletion();
  expect(getPhase()).toBe('idle');
});

test('a second start does not reset the confirmations', async () => {
  await deletion.startDeletion();
  deletion.continueDeletion();
  await deletion.startDeletion();
  expect(getPhase()).toBe('finalConfirmation');
});

test('sync adds no reading between the count and the confirmation', async () => {
  await deletion.startDeletion();
  await directory.createFile(serializeRecords(buildReading()));
  await phone.syncEngine.syncNow();
  expect(phone.getTimeline()).toHaveLength(1);
});

test('a confirmed deletion cannot be dismissed while it runs', async () => {
  await deletion.startDeletion();
  const completion = confirmDeletion(phone);
  await deletion.dismissDeletion();
  expect(getPhase()).toBe('deleting');
  await completion;
});

test('a deletion on the device only does not wait for an earlier cloud erasure', async () => {
  await phone.syncEngine.localState.metadata.updateTasks({ isErasureDue: true });
  await phone.settings.updateSettings({ syncEnabled: false });
  await deletion.startDeletion();
  await confirmDeletion(phone);
  expect(deletion.store.getState()).toMatchObject({ phase: 'finished', isCloudPending: false });
});

test('a cloud that holds only a corrupt file is erased', async () => {
  directory.eraseFiles();
  await directory.createFile('{"note":"private');
  phone = createDevice(directory);
  await phone.dataDeletion.startDeletion();
  await confirmDeletion(phone);
  expect([...directory.files.values()]).toEqual(['{"version":1,"records":[]}']);
});
