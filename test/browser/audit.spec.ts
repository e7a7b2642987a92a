import { auditScreen, auditTaps, DISPLAY_CONFIGURATIONS } from './support/audit';
import { expect, test } from './support/fixtures';

const FINISH_BUTTON = /AM$|^Done$/;

// The widest value, chips, weekday and month, with every mark that a row can carry.
const READINGS = [
  { valueMgdl: 188, timing: 'AfterMeal', note: 'Late dinner last night', source: 'watch' },
  {
    valueMgdl: 48,
    timing: 'BeforeMeal',
    note: 'Shaky',
    source: 'watch',
    takenAt: '2027-01-06T15:58:00Z',
  },
  { valueMgdl: 599, timing: 'BeforeMeal', takenAt: '2026-09-30T16:00:00Z' },
];

/** Each tour calls `audit` with the name of a state and the taps that lead to it. */
const TOURS = {
  async logging(app, audit) {
    await audit('Home');
    await audit('Log', 'Log reading');
    await audit('nothing typed', 'Save');
    // An error that is too long for the display opens a dialog.
    if (await app.getDialog().isVisible()) await app.tap('OK');
    await audit('longest input', ...'188888');
    await audit('blocked value', 'Save');
    await audit('value question', 'Type it again', '3', '1', 'Save');
    await app.tap('Back');
    await app.tapFormField('Add note');
    await audit('note editor');
  },
  async time(app, audit) {
    await app.tap('Log reading', '3', '3');
    await app.tapFormField(/^Time taken/);
    await audit('future time', ...'1000', FINISH_BUTTON);
    await audit('time editor', 'Day earlier', 'Day earlier');
    await audit('longest time', ...'88888');
    await audit('invalid time', FINISH_BUTTON);
    await audit('back-dated Log', ...'1000', FINISH_BUTTON);
    await app.tap('Save', /33/);
    await app.getButton('Add another').waitFor();
    await audit('Home with Add another');
    await audit('empty time editor', 'Add another');
  },
  async reading(app, audit) {
    await audit('Reading', /^Last reading/, 'Fasting', 'Bedtime');
    await audit('discard dialog', 'Back');
    await audit('delete dialog', 'Keep editing', 'Delete');
    await app.tap('Delete', 'Back');
    await audit('low Home');
    await audit('low Reading', /^Last reading/);
  },
  async settings(app, audit) {
    await app.tap('Settings');
    await audit('Settings');
    await audit('About', 'About');
    await audit('Privacy', 'Back', 'Privacy');
  },
};

function defineTourTests(fontScale, setUpTaps = []) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`the ${tourName} screens pass the audit`, async ({ app, page }) => {
      await app.launch({ path: `/?fontScale=${fontScale}`, readings: READINGS });
      await app.tap(...setUpTaps);
      await runTour(app, async (stateName, ...taps) => {
        const problems = [...(await auditTaps(app, taps)), ...(await auditScreen(page))];
        expect.soft(problems, stateName).toEqual([]);
      });
    });
  }
}

for (const { name, fontScale, contextOptions } of DISPLAY_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);
    defineTourTests(fontScale);

    test('the empty Home passes the audit', async ({ app, page }) => {
      await app.launch({ path: `/?fontScale=${fontScale}` });
      expect(await auditScreen(page)).toEqual([]);
    });
  });
}

test.describe('the smallest phone with Large text on top of the largest system size', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  defineTourTests(3.571, ['Settings', 'Large text', 'Back']);
});

test.describe('the audit itself', () => {
  const FAULTS = [
    ['Small text', 'h1 { font-size: 19px !important }'],
    ['Small target', 'button { min-height: 0 !important; height: 55px !important }'],
    ['Clipped text', 'h1 { width: 60px; overflow: hidden; white-space: nowrap !important }'],
    ['Broken word', 'h1 { width: 60px }'],
    ['Ellipsis', 'h1 { text-overflow: ellipsis }'],
    ['Overlapping control', 'button { margin-bottom: -40px !important }'],
    [
      'Covered control',
      'body::after { content: ""; position: fixed; inset: auto 0 0; height: 30px }',
    ],
    ['axe color-contrast', 'h1 { color: #ccc !important }'],
  ];
  for (const [expectedProblem, content] of FAULTS) {
    test(`reports ${expectedProblem}`, async ({ app, page }) => {
      await app.launch();
      await page.addStyleTag({ content });
      expect(await auditScreen(page)).toContainEqual(expect.stringContaining(expectedProblem));
    });
  }

  test('reports a key that needs scrolling', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await page.addStyleTag({ content: '[data-testid=keypad] { margin-top: 200px }' });
    expect(await auditScreen(page)).toContain('Covered control: Erase');
  });

  test('reports a control that a tap moves', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await page.addStyleTag({ content: 'div:has(> [role=alert]) { margin-bottom: 20px }' });
    expect(await auditTaps(app, ['Save'])).toContain('Moved control: Fasting');
  });
});
