import { range } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';
import { buildCopy, createImportDevice } from '../../../test/import/importDevice';
import { buildReading } from '../../../test/support/buildReading';
import { createPendingPromise } from '../../../test/sync/testDevice';

const READING = buildReading();

let copy;
let phone;

beforeEach(async () => {
  copy = await buildCopy([READING]);
  phone = createImportDevice();
});
afterEach(() => jest.useRealTimers());

test('a sync that hangs delays the preview by five seconds at most', async () => {
  jest.useFakeTimers();
  jest.spyOn(phone.syncEngine, 'syncNow').mockImplementation(createPendingPromise);
  const [plan] = await Promise.all([phone.planFile(copy), jest.advanceTimersByTimeAsync(5100)]);
  expect(plan.changes).toMatchObject([{ kind: 'add' }]);
});

test.each([
  ['nothing', []],
  ['a reading', [buildReading()]],
])(
  'with %s to upload, the preview of known readings does not wait for a sync',
  async (_name, pendingReadings) => {
    await phone.commitAndSync([READING]);
    await phone.logbook.commitRecords(() => pendingReadings);
    const syncNow = jest.spyOn(phone.syncEngine, 'syncNow');
    await phone.planFile(copy);
    expect(syncNow).not.toHaveBeenCalled();
  },
);

// 1,400 records of about 1,390 bytes each make 1.95 MB.
describe('1,400 readings with the longest notes', () => {
  function buildFile(intervalMinutes) {
    const rows = range(1400).map((index) => {
      const takenAtMs = Date.UTC(2025, 2, 1) + index * intervalMinutes * millisecondsInMinute;
      return `${new Date(takenAtMs).toISOString()};101;${'😀'.repeat(280)}`;
    });
    return ['Date;Fasting;Note', ...rows].join('\n');
  }

  test('are refused within one month', async () => {
    await expect(phone.planFile(buildFile(30))).rejects.toMatchObject({ code: 'monthFull' });
  });

  test('are accepted across two months', async () => {
    expect((await phone.planFile(buildFile(60))).changes).toHaveLength(1400);
  });
});
