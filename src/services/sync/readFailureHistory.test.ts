import { ReadFailureHistory } from './readFailureHistory';

test('a file counts as lost at its second failure, and only once', () => {
  const history = new ReadFailureHistory();
  const results = [['a'], ['a'], ['a']].map((fileIds) => history.permitReconciliation(fileIds));
  expect(results).toEqual([false, true, false]);
});
