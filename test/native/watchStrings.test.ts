import { listPluralCategories } from '../locales/messageChecks';
import { readCatalog, TRANSLATED_LANGUAGES } from '../support/catalogs';
import { listFiles, readTextFile } from './projectFiles';

const { strings } = JSON.parse(readTextFile('targets/watch/Localizable.xcstrings'));
const SWIFT_SOURCE = listFiles('targets/watch', /(Model|Views).+\.swift$/)
  .map((filePath) => readTextFile(filePath))
  .join('\n');

/** These look a string literal up in the catalog. A `String` variable is shown untranslated. */
const LOCALIZED_LITERAL =
  /(?:String\(localized: |\b(?:Text|Button|Label|alert|accessibilityLabel|accessibilityHint)\()"([^"]*)"/g;
const TECHNICAL_LITERAL =
  /(?:case \w+ = |resourceName = |system(?:Image|Name): |withExtension: |preconditionFailure\()"[^"]*"|"(?:mg\/dL|mmol\/L)"/g;
const INTERPOLATION = /\\\(.*?\)/g;

function containsWord(literal) {
  return /[a-z]{2}|OK/.test(literal.replace(INTERPOLATION, ''));
}

test('every string literal with a word is localized', () => {
  const remainingSource = SWIFT_SOURCE.replace(LOCALIZED_LITERAL, '').replace(
    TECHNICAL_LITERAL,
    '',
  );
  expect(remainingSource.match(/"[^"\n]*"/g).filter(containsWord)).toEqual([]);
});

test('the String Catalog holds exactly the localized literals', () => {
  const keys = Array.from(SWIFT_SOURCE.matchAll(LOCALIZED_LITERAL), ([, literal]) => literal)
    .filter(containsWord)
    .map((literal) => literal.replace(/\\\(\w+Count\)/, '%lld'));
  expect(new Set(Object.keys(strings))).toEqual(new Set(keys));
});

describe.each(TRANSLATED_LANGUAGES)('%s', (language) => {
  function buildExpectedEntry(key) {
    const isPlural = key.includes('%lld');
    const value = expect.stringMatching(isPlural ? /%lld \S/ : /\S/);
    const entry = { stringUnit: { state: 'translated', value } };
    const pluralEntries = listPluralCategories(language).map((category) => [category, entry]);
    return isPlural ? { variations: { plural: Object.fromEntries(pluralEntries) } } : entry;
  }

  test('translates every string', () => {
    for (const [key, { localizations }] of Object.entries(strings)) {
      expect([key, localizations[language]]).toEqual([key, buildExpectedEntry(key)]);
    }
  });

  test("uses the phone's words", () => {
    const sharedEntries = readCatalog(language).filter(({ message }) => message in strings);
    expect(
      sharedEntries.map(({ message }) => strings[message].localizations[language].stringUnit.value),
    ).toEqual(sharedEntries.map(({ translation }) => translation));
  });
});
