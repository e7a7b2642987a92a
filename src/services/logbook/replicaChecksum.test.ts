import { splitChecksum } from './replicaChecksum';

test('a value that lost its checksum line is returned whole', () => {
  expect(splitChecksum('{"version":1}')).toEqual({ json: '{"version":1}' });
});
