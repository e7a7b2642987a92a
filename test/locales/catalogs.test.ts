import { execSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import linguiConfig from '../../lingui.config';
import { readCatalog, readPoFile, TRANSLATED_LANGUAGES } from '../support/catalogs';
import {
  getPlaceholderSignature,
  hasPluralCategories,
  listPluralCategories,
} from './messageChecks';

const EXTRACTION_DIRECTORY = 'build/messages';
const SOURCE_ENTRIES = readCatalog('en');

function getCompiledMessages(locale) {
  return jest.requireActual(`../../src/locales/${locale}`).messages;
}

function listMessages(entries) {
  return entries
    .map(({ message, context }) => (context ? `${message} (${context})` : message))
    .sort();
}

function extractEntries() {
  const configPath = `${EXTRACTION_DIRECTORY}/lingui.config.json`;
  const catalogs = [{ ...linguiConfig.catalogs[0], path: `${EXTRACTION_DIRECTORY}/{locale}` }];
  mkdirSync(EXTRACTION_DIRECTORY, { recursive: true });
  writeFileSync(configPath, JSON.stringify({ rootDir: process.cwd(), locales: ['en'], catalogs }));
  execSync(`npx lingui extract-template --workers 1 --config ${configPath}`, { stdio: 'pipe' });
  return readPoFile(`${EXTRACTION_DIRECTORY}/messages.pot`);
}

test('en.po holds exactly the messages in the source', () => {
  expect(listMessages(SOURCE_ENTRIES)).toEqual(listMessages(extractEntries()));
});

test.each(TRANSLATED_LANGUAGES)('%s translates every message', (language) => {
  const translations = new Map(readCatalog(language).map((entry) => [entry.id, entry.translation]));
  expect(listMessages(SOURCE_ENTRIES.filter(({ id }) => !translations.get(id)))).toEqual([]);
});

describe.each([...TRANSLATED_LANGUAGES, 'en-GB'])('%s', (locale) => {
  const messages = getCompiledMessages(locale);

  test('uses the placeholders of each source message', () => {
    const sourceMessages = getCompiledMessages('en');
    const mismatches = SOURCE_ENTRIES.filter(
      ({ id }) =>
        getPlaceholderSignature(messages[id]) !== getPlaceholderSignature(sourceMessages[id]),
    );
    expect(listMessages(mismatches)).toEqual([]);
  });

  test('has file names that every file system accepts', () => {
    const fileNames = SOURCE_ENTRIES.filter(({ comments }) =>
      /file name/.test(comments.join()),
    ).map(({ id }) => messages[id].join(''));
    expect(fileNames).toEqual(Array(2).fill(expect.stringMatching(/^[A-Za-z-]+$/)));
  });
});

test.each(TRANSLATED_LANGUAGES)('%s has its own plural categories', (language) => {
  const messages = getCompiledMessages(language);
  const categories = listPluralCategories(language);
  const mismatches = SOURCE_ENTRIES.filter(
    ({ id }) => !hasPluralCategories(messages[id], categories),
  );
  expect(listMessages(mismatches)).toEqual([]);
});

test('British English has no American spelling', () => {
  const texts = Object.values(getCompiledMessages('en-GB')).map((message) =>
    JSON.stringify(message),
  );
  expect(texts.filter((text) => /color|liter\b|center|gray|license/.test(text))).toEqual([]);
  expect(texts).toContain('["What the colours mean"]');
});
