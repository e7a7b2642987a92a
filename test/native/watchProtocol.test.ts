import { CATEGORIES } from '../../src/domain/category';
import { TIMINGS } from '../../src/domain/reading';
import { UNITS } from '../../src/domain/units';
import { buildWatchContext } from '../../src/services/watch/watchContext';
import { WATCH_PROTOCOL_VERSION, watchMessageSchema } from '../../src/services/watch/watchMessage';
import { buildReading } from '../support/buildReading';
import { listFiles, readTextFile } from './projectFiles';
import { createWatchFixture, WATCH_ENTRY } from './watchFixture';

const swiftSource = ['targets/watch', 'modules/watch-link']
  .flatMap((directory) => listFiles(directory, /\.swift$/))
  .map((filePath) => readTextFile(filePath))
  .join('\n');

const context = buildWatchContext({
  unit: 'mgdl',
  decimalSeparator: '.',
  lastTiming: 'BeforeMeal',
  lastReading: buildReading(),
  acknowledgedIds: [],
});

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

function getTypeBody(typeName) {
  return swiftSource.match(new RegExp(`^(?:struct|enum) ${typeName}:.*?^}`, 'ms'))[0];
}

function listStoredProperties(typeName) {
  return listCaptures(getTypeBody(typeName), /^ {2}(?:@Field )?(?:let|var) (\w+)[^{\n]*$/gm).sort();
}

test.each([
  ['WatchMessage', watchMessageSchema.entries],
  ['WatchContext', context],
  ['ValueScale', context.scale],
  ['LastReading', context.lastReading],
])('Swift struct %s has the TypeScript field names', (typeName, typeScriptFields) => {
  expect(listStoredProperties(typeName)).toEqual(Object.keys(typeScriptFields).sort());
});

test('Swift record InboxMessage has the TypeScript field names', async () => {
  const { watch } = createWatchFixture();
  watch.log(WATCH_ENTRY);
  const [message] = await watch.listMessages();
  expect(listStoredProperties('InboxMessage')).toEqual(Object.keys(message).sort());
});

test.each([
  ['Timing', TIMINGS],
  ['GlucoseUnit', UNITS],
  ['ReadingCategory', CATEGORIES],
])('Swift enum %s has the TypeScript values', (typeName, expectedValues) => {
  expect(listCaptures(getTypeBody(typeName), /case \w+ = "(\w+)"/g)).toEqual(expectedValues);
});

test('Swift has the TypeScript protocol version', () => {
  expect(swiftSource).toContain(`let protocolVersion = ${WATCH_PROTOCOL_VERSION}\n`);
});

test('the phone and the watch use the same payload key', () => {
  expect(listCaptures(swiftSource, /let payloadKey = "(\w+)"/g)).toEqual(['json', 'json']);
});

test.each(UNITS)('the bundled %s context equals that of a new install', async (unit) => {
  const phone = createWatchFixture();
  await phone.settings.updateSettings({ unitMode: unit });
  await phone.launchApp();
  const bundledJson = readTextFile(`targets/watch/Resources/initial-context-${unit}.json`);
  expect(JSON.parse(bundledJson)).toEqual(phone.getContext());
});
