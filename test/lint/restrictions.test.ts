import { lintStatements } from './lintStatements';

const MISSING_BUILT_INS = [
  '[2, 1].toSorted();',
  'Object.groupBy([1], String);',
  'Array.fromAsync([]);',
  'Buffer.from("a");',
  'new Intl.RelativeTimeFormat("en");',
  'new Intl.NumberFormat("en").formatToParts(1);',
  'new Map().values().filter(Boolean);',
  '"a".matchAll(/a/g).toArray();',
];
const DROPPED_ERRORS = [
  'try { JSON.parse(""); } catch {}',
  'Promise.reject().catch(() => undefined);',
  'Promise.reject().then(String, () => undefined);',
];
const ALLOWED_STATEMENTS = [
  'Promise.reject().then(() => undefined).catch((error) => console.warn(error));',
  '[2, 1].findLast(Boolean);',
  'Object.values({}).filter(Boolean);',
  'Array.from(new Map().values()).filter(Boolean);',
  'new Intl.PluralRules("en");',
];
const STATEMENTS = [...MISSING_BUILT_INS, ...DROPPED_ERRORS, ...ALLOWED_STATEMENTS];

function listRejectedStatements(filePath) {
  return lintStatements(STATEMENTS, filePath, /^no-restricted-/);
}

describe('in shipped code', () => {
  let rejectedStatements;

  beforeAll(() => {
    rejectedStatements = listRejectedStatements('src/domain/example.ts');
  });

  test.each(MISSING_BUILT_INS)('rejects a built-in that Hermes lacks: %s', (statement) => {
    expect(rejectedStatements).toContain(statement);
  });

  test.each(DROPPED_ERRORS)('rejects a handler that drops its error: %s', (statement) => {
    expect(rejectedStatements).toContain(statement);
  });

  test.each(ALLOWED_STATEMENTS)('allows %s', (statement) => {
    expect(rejectedStatements).not.toContain(statement);
  });
});

test('does not restrict scripts, which run in Node', () => {
  expect(listRejectedStatements('scripts/example.ts')).toEqual([]);
});
