import { readFiles } from './cloudFile';

const WHOLE_CONTENT = '{"version":1,"records":[]}';

describe('in a cloud that lists no sizes', () => {
  const readContents = (contents) =>
    readFiles({ readFile: async () => contents.shift() }, [{ id: 'a' }]);

  test('an empty download is a failure, not a corrupt file', async () => {
    expect(await readContents(['', '', ''])).toMatchObject({
      files: [],
      failures: [{ fileId: 'a', error: { code: 'unreachable' } }],
    });
  });

  test.each([
    [['{', '{', WHOLE_CONTENT], 'current'],
    [['{', '{', '{'], 'malformed'],
  ])('the downloads %j give a file with status %s', async (contents, status) => {
    expect((await readContents([...contents])).files).toMatchObject([{ status }]);
  });
});
