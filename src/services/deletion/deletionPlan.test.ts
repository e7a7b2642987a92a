import { MemoryDirectory } from '../../../dev/cloud/memoryDirectory';
import { FakeWatch } from '../../../dev/watch/fakeWatch';
import { OLD_KEY } from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { createDevice } from '../../../test/sync/testDevice';
import { planDeletion } from './deletionPlan';

let directory;
let watch;
let phone;

beforeEach(() => {
  directory = new MemoryDirectory();
  watch = new FakeWatch();
  phone = createDevice(directory, { watchLink: watch });
});

test.each([
  ['a valid watch message', false, () => watch.log(buildReading())],
  ['a malformed watch message', true, () => watch.deliverMessage('malformed')],
  ['a corrupt month', true, () => phone.storage.setItem(OLD_KEY, '{')],
  ['a month of a newer version', true, () => phone.storage.setItem(OLD_KEY, '{"version":2}')],
  ['a corrupt cloud file', true, () => directory.createFile('{')],
  [
    'a corrupt cloud file and a malformed watch message',
    true,
    () => directory.createFile('{').then(() => watch.deliverMessage('malformed')),
  ],
])('with %s, hasUnreadableData is %s', async (_name, isExpected, prepareData) => {
  await prepareData();
  expect((await planDeletion(phone, {})).hasUnreadableData).toBe(isExpected);
});

test('a corrupt cloud file is not declared when the cloud is left as it is', async () => {
  await directory.createFile('{');
  await phone.syncEngine.syncNow();
  await phone.settings.updateSettings({ syncEnabled: false });
  expect(await planDeletion(phone, {})).toMatchObject({
    scope: 'deviceExceptCloud',
    hasUnreadableData: false,
  });
});

test('a device that never synced and has sync off has no cloud copy', async () => {
  await phone.settings.updateSettings({ syncEnabled: false });
  expect((await planDeletion(phone, {})).scope).toBe('device');
});

test('a device without a SyncStore or a watch link counts only its own readings', async () => {
  phone = createDevice(directory, { syncStore: null });
  await phone.commands.addReading(buildReading());
  expect(await planDeletion(phone, {})).toMatchObject({
    scope: 'device',
    readingCount: 1,
    hasUnreadableData: false,
  });
});
