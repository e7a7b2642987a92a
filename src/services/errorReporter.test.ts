import * as v from 'valibot';
import { buildReading } from '../../test/support/buildReading';
import { readingSchema } from '../domain/reading';
import { createErrorReporter } from './errorReporter';

function logFailure(throwError) {
  const writeLog = jest.fn();
  try {
    throwError();
  } catch (error) {
    createErrorReporter(writeLog)('logbook.loadRecords', error);
  }
  return writeLog.mock.lastCall[0];
}

test('an entry names the operation, the error code and the status', () => {
  const entry = logFailure(() => {
    throw Object.assign(new Error('Drive returned HTTP 503'), { code: 'unreachable' });
  });
  expect(entry.split('\n')[0]).toBe(
    '[Tallydrop] logbook.loadRecords failed: Error (unreachable): Drive returned HTTP 503',
  );
});

test('an entry has the stack frames and the cause', () => {
  const entry = logFailure(function writePartition() {
    throw new Error('Write failed', { cause: new RangeError('Disk is full') });
  });
  expect(entry).toMatch(/at writePartition[^]*Caused by RangeError: Disk is full/);
});

test.each([
  ['a JSON syntax error', () => JSON.parse('{"note":private}')],
  ['a schema error', () => v.parse(readingSchema, buildReading({ timing: 'private\n  at home' }))],
  [
    'a thrown record',
    () => {
      throw buildReading({ note: 'private' });
    },
  ],
])('%s does not log a note', (_name, throwError) => {
  expect(logFailure(throwError)).not.toMatch(/private|at home/);
});

test('a schema error does not log a value', () => {
  const entry = logFailure(() => v.parse(readingSchema, buildReading({ valueMgdl: 987.6 })));
  expect(entry.split('\n')[0]).toMatch(/Received #\.#$/);
});
