import { TECHNICAL_HEADINGS } from './copyFormat';
import { parseSavedVersion } from './savedVersion';

const CELLS_BY_HEADING = {
  value_mgdl: '101',
  taken_at: '2025-03-14T06:00:00.000Z',
  utc_offset_minutes: '60',
  shown_offset_minutes: '60',
  timing_code: 'Fasting',
  source: 'phone',
  created_at: '2025-03-14T06:01:00.000Z',
  updated_at: '2025-03-14T06:02:00.000Z',
  tallydrop_id: 'saved-id',
};
const CELLS = Object.values(CELLS_BY_HEADING);
const INDEXES = TECHNICAL_HEADINGS.map((heading) => Object.keys(CELLS_BY_HEADING).indexOf(heading));

test('a row with the id in its last column has a saved version', () => {
  expect(parseSavedVersion({ cells: CELLS }, INDEXES).reading.id).toBe('saved-id');
});

test('a row that ends before the id column has no saved version', () => {
  expect(parseSavedVersion({ cells: CELLS.slice(0, -1) }, INDEXES)).toBeUndefined();
});
