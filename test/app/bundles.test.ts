import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const EXPORT_TIMEOUT_MS = 900_000;

function listBundledSources(platform) {
  const directory = `build/bundles/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
}

beforeAll(() => {
  execSync('npm run build:bundles', {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}, EXPORT_TIMEOUT_MS);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds the production entry, the routes and the cloud module', () => {
    const expectedSources = ['/index.ts', '/src/app/log.tsx', '/modules/personal-cloud/index.ts'];
    expect(listBundledSources(platform)).toEqual(expect.arrayContaining(expectedSources));
  });

  test('holds nothing from dev/ or test/', () => {
    const forbiddenSources = listBundledSources(platform).filter((source) =>
      /\/(dev|test)\/|\.test\./.test(source),
    );
    expect(forbiddenSources).toEqual([]);
  });
});
