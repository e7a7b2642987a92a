import { expect, test } from './support/fixtures';
import { chooseFile } from './support/importFiles';
import { tapWithRepeats } from './support/repeatedTaps';

const READINGS = [
  { valueMgdl: 112, takenAt: '2027-01-07T12:50:00Z', note: 'Late dinner' },
  { valueMgdl: 150, takenAt: '2026-12-20T12:00:00Z' },
  { valueMgdl: 131, takenAt: '2026-12-19T12:00:00Z' },
];
const TIME = /^Time taken/;
const HERO = /^Last reading/;

/** A tour consists of lists of view-changing taps, and strings to type on the keypad. */
const TOURS = {
  saving: [['Log reading', 'Save', 'Cancel', 'Log reading', '1'], '95', ['Save', 'History']],
  'the note': [['Log reading', '1'], '95', ['Add note', 'Done', 'Add note', 'Save', 'History']],
  'the time': [
    ['Log reading', '1'],
    '95',
    [
      TIME,
      'Cancel',
      TIME,
      'Pick date',
      'Done',
      /PM$/,
      'Yesterday',
      /PM$/,
      'Cancel',
      'Keep editing',
      'Save',
      'Add another',
      'Cancel',
      'History',
    ],
  ],
  'value questions': [
    ['Log reading', '1'],
    '900',
    ['Save', 'Type it again', '1'],
    '558',
    ['Save', 'Back', 'Save', /^Yes/, 'History'],
  ],
  'a duplicate': [['Log reading', '1'], '112', ['Save', 'Cancel', 'Save', 'Save again', 'History']],
  editing: [
    [
      HERO,
      'Sources',
      'Back',
      'Bedtime',
      'Change',
      'Back',
      'Discard changes',
      HERO,
      'Save',
      'History',
    ],
  ],
  deleting: [
    [
      'History',
      /^112 /,
      'Delete',
      'Cancel',
      'Delete',
      'Delete',
      'Undo',
      /^112 /,
      'Delete',
      'Delete',
      'Close',
      'Back',
      'Trends',
    ],
  ],
  History: [
    [
      'History',
      'Month',
      'Cancel',
      'Month',
      'Year',
      /^2026/,
      /^December/,
      'Today',
      'Find',
      'Cancel',
      'Find',
      'Diabetic',
      /^Show/,
      'Clear',
      'Log reading',
      '1',
    ],
  ],
  Trends: [['Trends', '90 days', 'Fasting', 'Sources', 'Back', 'Back', 'History']],
  Settings: [
    [
      'Settings',
      'mmol/L',
      'Large text',
      'About',
      'Back',
      'Privacy',
      'Back',
      'Cloud sync',
      'Back',
      'History',
    ],
  ],
  Report: [
    [
      'Report',
      '90 days',
      'Add name and date of birth',
      'Cancel',
      'Add name and date of birth',
      'Save',
      'Custom',
      'Since a date',
      'Back',
      'History',
    ],
  ],
  targets: [
    ['Settings', "My doctor's targets", 'Enter targets', '1'],
    '80',
    ['Next', '1'],
    '130',
    ['Next', '1'],
    '180',
    ['Save', 'Remove targets', 'Remove', 'Enter targets'],
  ],
  'Delete all': [
    [
      'Settings',
      'Delete all data',
      'Continue',
      'Cancel',
      'Delete all data',
      'Continue',
      'Delete for good',
      'OK',
      'Back',
    ],
  ],
};
const FOLDED_FORM_TOUR = [
  ['Log reading', '1'],
  '95',
  [
    /^Meal timing/,
    'Bedtime',
    /^Meal timing/,
    'Back',
    'More',
    'Add note',
    'Done',
    'More',
    TIME,
    /AM$/,
    'Save',
    'History',
  ],
];

async function launchPaused(app, path = '/') {
  await app.launch({ path, readings: READINGS });
  await app.page.clock.pauseAt('2027-01-07T12:50:00Z');
  await app.page.clock.runFor(2000);
}

async function runTour(app, tour) {
  for (const part of tour) {
    await (typeof part === 'string' ? app.typeOnKeypad(part) : tapWithRepeats(app, part));
  }
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`repeated taps change nothing in ${tourName}`, async ({ app }) => {
    await launchPaused(app);
    await runTour(app, tour);
  });
}

test('repeated taps change nothing in the folded form', async ({ app }) => {
  await launchPaused(app, '/?fontScale=2');
  await runTour(app, FOLDED_FORM_TOUR);
});

test('repeated taps change nothing in an import', async ({ app, page }) => {
  await app.launch();
  await chooseFile(app, 'Date,Time,Glucose (mg/dL)\n2027-01-05,07:00,101\n2027-01-04,07:00,999');
  await expect(app.getButton('Add 1 reading')).toBeVisible();
  await page.clock.pauseAt('2027-01-07T12:50:00Z');
  await tapWithRepeats(app, [
    /left out/,
    'Back',
    'Add 1 reading',
    'Undo',
    'Cancel',
    'Undo',
    'Undo',
    'Done',
    'Log reading',
  ]);
});
