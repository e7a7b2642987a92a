import { MemoryDirectory } from '../../dev/cloud/memoryDirectory';
import { getReplicaStorage, joinStoredValues } from '../support/memoryStorage';
import { confirmDeletion, createDevice } from './testDevice';

async function createDeviceWithDetails(reportPreferences) {
  const device = createDevice(new MemoryDirectory());
  await device.settings.updateSettings({ reportPreferences });
  await device.settings.flushReplica();
  return device;
}

async function deleteAllData(device) {
  await device.dataDeletion.startDeletion();
  await confirmDeletion(device);
}

test('Delete all removes the name from a replica that refuses writes', async () => {
  const device = await createDeviceWithDetails({ patientName: 'Ann Lee' });
  jest.spyOn(getReplicaStorage(device.storage), 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await deleteAllData(device);
  expect(joinStoredValues(device.storage)).not.toContain('Ann Lee');
});

test('Delete all removes report details that a later release stored', async () => {
  const device = await createDeviceWithDetails({ insuranceNumber: 'A123456' });
  await deleteAllData(device);
  expect(joinStoredValues(device.storage)).not.toContain('A123456');
});
