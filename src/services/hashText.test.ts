import { hashText } from './hashText';

test('matches the 32-bit FNV-1a test vector for "foobar"', () => {
  expect(hashText('foobar')).toBe(0xbf9cf968);
});
