import { planOnEmptyDevice } from '../../../test/import/importDevice';

test.each([
  ['n/a', undefined],
  ['Flu\0\0', 'Flu'],
])('the note cell %j is stored as %s', async (cell, note) => {
  const { changes } = await planOnEmptyDevice(`Date;Fasting;Note\n2025-03-14;101;${cell}`);
  expect(changes[0].reading.note).toBe(note);
});
