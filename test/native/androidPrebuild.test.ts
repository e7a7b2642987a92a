import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { MAX_NOTE_LENGTH } from '../../src/domain/note';
import { MAX_READING_COUNT } from '../../src/services/logbook/readingCommands';
import { buildReading } from '../support/buildReading';
import { listLinkedLibraryFiles, runAutolinking, setUpPrebuild } from './prebuild';
import { readTextFile } from './projectFiles';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const directory = setUpPrebuild('android');
const mainDirectory = path.join(directory, 'android/app/src/main');
const appManifestPath = path.join(mainDirectory, 'AndroidManifest.xml');

function readAppManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(appManifestPath);
}

/** Applies `tools:node="remove"` as the manifest merger does. Later paths have priority. */
async function mergePermissions(manifestPaths) {
  const permissions = new Set();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }
  }
  return Array.from(permissions).sort();
}

test('requests only the permissions that the app uses, libraries included', async () => {
  const libraryPaths = listLinkedLibraryFiles('android', /src.main.AndroidManifest\.xml$/);
  expect(libraryPaths).toContainEqual(expect.stringContaining('expo-network'));
  expect(await mergePermissions([...libraryPaths, appManifestPath])).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('disables over-the-air updates', async () => {
  const enabledValue = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    await readAppManifest(),
    'expo.modules.updates.ENABLED',
  );
  expect(enabledValue).toBe('false');
});

test('disables right-to-left layout, whatever a library manifest declares', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());
  expect(application.$).toMatchObject({
    'android:supportsRtl': 'false',
    'tools:replace': 'android:supportsRtl',
  });
});

test('offers the eight languages in the per-app setting', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());
  expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  const localeConfig = readTextFile(mainDirectory, 'res/xml/locales_config.xml');
  expect(localeConfig.match(/(?<=android:name=")[^"]+/g).join()).toBe('en,es,de,fr,pt,it,nl,pl');
});

test('allows system backups', async () => {
  expect(AndroidConfig.AllowBackup.getAllowBackupFromManifest(await readAppManifest())).toBe(true);
});

test('sizes AsyncStorage for a full logbook with the longest notes', () => {
  const gradleProperties = readTextFile(directory, 'android/gradle.properties');
  const [, sizeMegabytes] = gradleProperties.match(/^AsyncStorage_db_size_in_MB=(\d+)$/m);
  const largestReading = buildReading({ note: '🩸'.repeat(MAX_NOTE_LENGTH) });
  const logbookBytes = MAX_READING_COUNT * Buffer.byteLength(JSON.stringify(largestReading));
  expect(Number(sizeMegabytes) * BYTES_PER_MEGABYTE).toBeGreaterThan(logbookBytes);
});

test('has an adaptive icon with a monochrome layer', () => {
  const iconXml = readTextFile(mainDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml');
  expect(iconXml).toContain('<monochrome');
});

describe('autolinking', () => {
  let packageNames;

  beforeAll(() => {
    packageNames = runAutolinking('resolve', 'android').modules.map((entry) => entry.packageName);
  });

  test.each(['personal-cloud', 'system-locale'])('finds %s', (packageName) => {
    expect(packageNames).toContain(packageName);
  });

  test.each(['watch-link', 'expo-updates', 'expo-insights'])('does not link %s', (packageName) => {
    expect(packageNames).not.toContain(packageName);
  });
});
