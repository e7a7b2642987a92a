import { lintStatements } from './lintStatements';

const UNLOCALIZED_STATEMENTS = [
  '<AppText>Saved</AppText>;',
  '<AppText>{`${count} readings`}</AppText>;',
  '<ActionButton label="Save" />;',
  '<ActionButton label="OK" />;',
  '<View aria-label="Blood sugar" />;',
  'useAnnouncement("not saved yet");',
  'renderPage(`<td>Average ${value}</td>`);',
];
const ALLOWED_STATEMENTS = [
  '<ActionButton kind="primary" label={t`Save`} />;',
  'formatter.formatMessage(msg`Deleted ${value}`);',
  'renderPage(`<td class="strong">${value}</td>`);',
  'new Error("The catalogue is missing");',
];

test('lint rejects user text outside the catalogue, and nothing else', () => {
  const statements = [...UNLOCALIZED_STATEMENTS, ...ALLOWED_STATEMENTS];
  expect(lintStatements(statements, 'src/screens/Example.tsx', /lingui|no-restricted/)).toEqual(
    UNLOCALIZED_STATEMENTS,
  );
});
