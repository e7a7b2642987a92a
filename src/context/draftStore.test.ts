import * as fc from 'fast-check';
import { buildReading } from '../../test/support/buildReading';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { applyDraftKey, getDraftValueText } from '../domain/draft';
import { Formatter } from '../presentation/formatter';
import { createAppServices } from '../services/appServices';
import { createDraftStore } from './draftStore';

const NOW_MS = Date.parse('2027-01-07T13:00:00Z');

async function createForm({ unit = 'mgdl', original } = {}) {
  const adapters = {
    storage: createMemoryStorage(),
    getNowMs: () => NOW_MS,
    createId: () => crypto.randomUUID(),
    getRegionSettings: () => ({}),
    getScreenSize: () => ({ width: 390, height: 844 }),
  };
  const services = createAppServices(adapters, null, null);
  if (original) await services.logbook.commitRecords(() => [original]);
  const { getState } = createDraftStore(services, original);
  const context = { unit, nowMs: NOW_MS, lastMealTiming: 'BeforeMeal' };
  return {
    services,
    getState,
    pressKey: (key) => getState().updateDraft(applyDraftKey(getState().draft, key, context)),
    saveDraft: (changes = {}) => {
      getState().updateDraft(changes);
      return getState().saveDraft(context, { allowDuplicate: false });
    },
    getTimeline: () => services.logbook.store.getState().timeline,
  };
}

test.each([
  ['mgdl', '.'],
  ['mgdl', ','],
  ['mmol', '.'],
  ['mmol', ','],
])(
  'in %s with "%s", any key sequence saves what was displayed or is blocked',
  async (unit, decimalSeparator) => {
    const formatter = new Formatter(unit, { decimalSeparator }, NOW_MS);
    const keySequence = fc.array(
      fc.constantFrom(...'0123456789', 'decimal', 'decimal', 'erase', 'erase'),
      { maxLength: 8 },
    );
    let savedCount = 0;
    const property = fc.asyncProperty(keySequence, async (keys) => {
      const form = await createForm({ unit });
      keys.forEach(form.pressKey);
      const displayed = formatter.localizeDecimal(getDraftValueText(form.getState().draft, unit));
      const displayedMgdl =
        Number(displayed.replace(decimalSeparator, '.')) * (unit === 'mmol' ? 18 : 1);
      await form.saveDraft();

      const isBlocked = form.getState().status.error === 'invalidValue';
      const storedValues = form.getTimeline().map((reading) => reading.valueMgdl);
      expect(storedValues).toEqual(isBlocked ? [] : [expect.closeTo(displayedMgdl, 8)]);
      savedCount += storedValues.length;
    });
    await fc.assert(property, { seed: 3, numRuns: 1000 });
    expect(savedCount).toBeGreaterThan(100);
  },
);

test('two overlapping saves commit once', async () => {
  const form = await createForm();
  const onCommit = jest.fn();
  form.services.logbook.subscribeToCommits(onCommit);
  await Promise.all([form.saveDraft({ valueText: '112' }), form.saveDraft()]);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

test.each([
  ['AfterMeal', [[{ lastTiming: 'AfterMeal' }]]],
  ['Fasting', []],
  ['Bedtime', []],
])('saving %s updates the remembered meal timing with %j', async (timing, expectedCalls) => {
  const form = await createForm();
  const updateSettings = jest.spyOn(form.services.settings, 'updateSettings');
  await form.saveDraft({ valueText: '112', timing });
  expect(updateSettings.mock.calls).toEqual(expectedCalls);
});

test.each([
  [' \n ', undefined],
  [` ${'😀'.repeat(280)} `, '😀'.repeat(280)],
])('note %# is trimmed and counted in code points', async (noteText, expectedNote) => {
  const form = await createForm();
  await form.saveDraft({ valueText: '112', noteText });
  expect(form.getTimeline().map((reading) => reading.note)).toEqual([expectedNote]);
});

describe('editing', () => {
  const original = buildReading({ valueMgdl: 112, timing: 'AfterMeal', note: 'Cake' });

  test('retyping the displayed value keeps the stored value', async () => {
    const form = await createForm({ unit: 'mmol', original });
    await form.saveDraft({ valueText: '6.2' });
    expect(form.getTimeline()).toEqual([original]);
  });

  test('changing the time does not guess the timing again', async () => {
    const form = await createForm({ original });
    await form.saveDraft({ takenAtMs: Date.parse('2027-01-07T07:00:00Z') });
    expect(form.getTimeline()).toMatchObject([
      { timing: 'AfterMeal', takenAt: '2027-01-07T07:00:00.000Z' },
    ]);
  });

  test('clearing the note removes it', async () => {
    const form = await createForm({ original });
    await form.saveDraft({ noteText: '' });
    expect(form.getTimeline()[0].note).toBeUndefined();
  });

  test('saving an untouched reading that was deleted elsewhere restores it', async () => {
    const form = await createForm({ original });
    await form.services.commands.deleteReading(original.id);
    await form.saveDraft();
    expect(form.getTimeline()).toMatchObject([{ valueMgdl: 112, note: 'Cake' }]);
  });

  test('the confirmation shows the stored result', async () => {
    const form = await createForm({ original });
    await form.services.commands.editReading(original, { valueMgdl: 200 });
    await form.saveDraft();
    expect(form.getState().status).toMatchObject({ phase: 'saved', fields: { valueMgdl: 200 } });
  });

  test('a concurrent change to an untouched field is kept', async () => {
    const form = await createForm({ original });
    await form.services.commands.editReading(original, { valueMgdl: 150 });
    await form.saveDraft({ noteText: 'Pie' });
    expect(form.getTimeline()).toMatchObject([{ valueMgdl: 150, note: 'Pie' }]);
  });
});
