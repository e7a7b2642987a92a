import { buildReading } from '../../test/support/buildReading';
import { findDuplicate } from './duplicates';

const stored = buildReading({ valueMgdl: 112, takenAt: '2027-01-07T12:00:00Z' });

test.each([
  { takenAt: '2027-01-07T12:01:00Z' },
  { takenAt: '2027-01-07T11:59:00Z' },
  { valueMgdl: 111.6 },
])('a candidate with %j is a duplicate', (changes) => {
  expect(findDuplicate([stored], { ...stored, id: 'new', ...changes })).toBe(stored);
});

test.each([
  { takenAt: '2027-01-07T12:01:00.001Z' },
  { takenAt: '2027-01-07T11:58:59.999Z' },
  { valueMgdl: 113 },
  { timing: 'BeforeMeal' },
  { id: stored.id },
])('a candidate with %j is not a duplicate', (changes) => {
  expect(findDuplicate([stored], { ...stored, id: 'new', ...changes })).toBeUndefined();
});
