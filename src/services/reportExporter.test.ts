import { createPendingPromise } from '../../test/sync/testDevice';
import { renderPdfWithTimeout } from './reportExporter';

afterEach(() => jest.useRealTimers());

test.each([
  [39_999, 0],
  [40_000, 1],
])('after %d ms, a report of 50 pages has timed out %d times', async (elapsedMs, callCount) => {
  jest.useFakeTimers();
  const onTimeout = jest.fn();
  renderPdfWithTimeout({ renderPdf: createPendingPromise }, { pageCount: 50 }).catch(onTimeout);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(onTimeout).toHaveBeenCalledTimes(callCount);
});
