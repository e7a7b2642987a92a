import * as fc from 'fast-check';
import { buildReading } from '../../test/support/buildReading';
import { createStorageAdapters } from '../../test/support/memoryStorage';
import { getDraftValueText } from '../domain/draft';
import { Formatter } from '../presentation/formatter';
import { createAppServices } from '../services/appServices';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import { DraftStore } from './draftStore';

const NOW_MS = Date.parse('2027-01-07T13:00:00Z');

async function createForm({ unit = 'mgdl', original } = {}) {
  const adapters = {
    ...createStorageAdapters(),
    getNowMs: () => NOW_MS,
    createId: () => crypto.randomUUID(),
    getRegionSettings: () => ({ regionCode: unit === 'mgdl' ? 'US' : 'GB' }),
    getScreenSize: () => ({ width: 390, height: 844 }),
  };
  const services = createAppServices(adapters, null, null);
  if (original) await services.logbook.commitRecords(() => [original]);
  await services.settings.updateSettings({ hasTypedReading: false });
  const actions = new DraftStore(services, original);
  return {
    services,
    actions,
    getState: actions.store.getState,
    getSettings: services.settings.store.getState,
    pressKey: (key) => actions.pressKey(key),
    saveDraft: (changes = {}) => {
      actions.updateDraft(changes);
      return actions.saveDraft();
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
  'in %s with "%s", any key sequence saves what was displayed or asks first',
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

      const isBlocked = ['refused', 'confirmingValue'].includes(form.getState().status.phase);
      const storedValues = form.getTimeline().map((reading) => reading.valueMgdl);
      expect(storedValues).toEqual(isBlocked ? [] : [expect.closeTo(displayedMgdl, 8)]);
      savedCount += storedValues.length;
    });
    await fc.assert(property, { seed: 3, numRuns: 1000 });
    expect(savedCount).toBeGreaterThan(50);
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
  ['AfterMeal', 'AfterMeal'],
  ['Fasting', 'BeforeMeal'],
])('saving %s leaves %s as the remembered meal timing', async (timing, expectedTiming) => {
  const form = await createForm();
  await form.saveDraft({ valueText: '112', timing });
  await yieldToEventLoop();
  expect(form.getSettings().lastTiming).toBe(expectedTiming);
});

test.each([
  [' \n ', undefined],
  [` ${'😀'.repeat(280)} `, '😀'.repeat(280)],
])('note %# is trimmed and counted in code points', async (noteText, expectedNote) => {
  const form = await createForm();
  await form.saveDraft({ valueText: '112', noteText });
  expect(form.getTimeline().map((reading) => reading.note)).toEqual([expectedNote]);
});

describe('the other unit', () => {
  const ANSWER = { text: '112', unit: 'mgdl' };

  test('becomes the setting once the reading is stored', async () => {
    const form = await createForm({ unit: 'mmol' });
    await form.actions.answerValueQuestion(ANSWER);
    expect(form.getSettings().unitMode).toBe('mgdl');
  });

  test('does not become the setting if the save fails', async () => {
    const form = await createForm({ unit: 'mmol' });
    jest.spyOn(form.services.commands, 'addReading').mockRejectedValue(new Error('Disk is full'));
    await form.actions.answerValueQuestion(ANSWER);
    expect(form.getSettings().unitMode).toBe('auto');
  });

  test.each([{ unitMode: 'mmol' }, { hasTypedReading: true }])(
    'is not offered with %j',
    async (settings) => {
      const form = await createForm({ unit: 'mmol' });
      await form.services.settings.updateSettings(settings);
      await form.saveDraft({ valueText: '112' });
      expect(form.getState().status.question.options).toEqual([{ text: '11.2', unit: 'mmol' }]);
    },
  );
});

test('a confirmed duplicate does not repeat the value question', async () => {
  const form = await createForm();
  const duplicate = buildReading({
    valueMgdl: 450,
    timing: 'BeforeMeal',
    takenAt: new Date(NOW_MS).toISOString(),
  });
  await form.services.logbook.commitRecords(() => [duplicate]);
  await form.actions.answerValueQuestion({ text: '450', unit: 'mgdl' });
  await form.actions.confirmEntry(form.getState().status.entry);
  expect(form.getTimeline()).toHaveLength(2);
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

  test('saving an untouched reading that was deleted elsewhere leaves it deleted', async () => {
    const form = await createForm({ original });
    await form.services.commands.deleteReading(original.id);
    await form.saveDraft();
    expect(form.getTimeline()).toEqual([]);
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
