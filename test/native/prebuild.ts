import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { listFiles, PROJECT_ROOT, readTextFile } from './projectFiles';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'modules', 'plugins', 'src', 'targets'];

function runScript(scriptPath, scriptArguments, cwd, environment = {}) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment };
  const options = { cwd, env, encoding: 'utf8', stdio: 'pipe' };
  return execFileSync(process.execPath, [require.resolve(scriptPath), ...scriptArguments], options);
}

/**
 * Registers hooks that prebuild a temporary copy of the project, because prebuild rewrites its
 * inputs. Returns the directory of the copy.
 */
export function setUpPrebuild(platform, environment = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tallydrop-prebuild-'));
  beforeAll(() => {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    const prebuildArguments = ['prebuild', '--no-install', '--platform', platform];
    runScript('expo/bin/cli', prebuildArguments, directory, environment);
  });
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function runAutolinking(command, platform) {
  const autolinkingArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', autolinkingArguments, PROJECT_ROOT));
}

/** Lists the matching files of every Expo module and React Native library linked on `platform`. */
export function listLinkedLibraryFiles(platform, pathPattern) {
  const expoModules = Object.values(runAutolinking('search', platform));
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', platform);
  const directories = new Set([
    reactNativePath,
    ...expoModules.map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ]);
  return Array.from(directories).flatMap((directory) => listFiles(directory, pathPattern));
}

export function readPlist(...pathSegments) {
  return plist.parse(readTextFile(...pathSegments));
}
