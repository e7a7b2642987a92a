import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

/** A relative path starts at the project root. */
export function readTextFile(...pathSegments) {
  return readFileSync(path.resolve(PROJECT_ROOT, ...pathSegments), 'utf8');
}

export function listFiles(directory, pathPattern) {
  return readdirSync(path.resolve(PROJECT_ROOT, directory), { recursive: true })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => pathPattern.test(filePath));
}
