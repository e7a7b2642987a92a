import '../app/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { App } from '../../App';
import { createAppServices } from '../../src/services/appServices';
import { deviceAdapters } from '../../src/services/device/deviceAdapters';
import { pressButtons } from '../app/pressButtons';

let services;

/** Imports a Windows-1252 file, which Expo's own TextDecoder cannot read. */
async function importThroughSettings(row) {
  const file = new File(Paths.cache, 'picked.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(Buffer.from(`Date,Fasting,Note\n${row}`, 'latin1')));
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  render(<App services={services} />);
  await pressButtons('Settings', 'Bring in readings', 'Add 1 reading', 'Done');
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 7, 42) });
  services = createAppServices(deviceAdapters, null, null);
});

test('an imported reading does not count as typed', async () => {
  await importThroughSettings('2027-01-05,117,');
  expect(screen.getByTestId('last-reading')).toHaveTextContent(/117/);
  expect(services.settings.store.getState().hasTypedReading).toBe(false);
});

test('an imported reading is in the copy saved to the picked folder', async () => {
  const directory = new Directory(Paths.document, 'Health');
  directory.create({ intermediates: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  await importThroughSettings('2027-01-06,118,café');
  await pressButtons('Settings', 'Save a copy', 'OK');
  const text = await new File(directory, 'Tallydrop-readings-2027-01-07.csv').text();
  expect(text).toContain('2027-01-06,07:00,118,mg/dL,Fasting,Pre-Diabetic,café,');
});
