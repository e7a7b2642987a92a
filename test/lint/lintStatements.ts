import { spawnSync } from 'node:child_process';

/**
 * Lints one statement a line as `filePath`, and returns those that a rule matching `rulePattern`
 * rejects. ESLint cannot import its config inside Jest.
 */
export function lintStatements(statements, filePath, rulePattern) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--format=json', '--stdin', '--stdin-filename', filePath],
    { input: statements.join('\n'), encoding: 'utf8' },
  );
  const [{ messages, fatalErrorCount }] = JSON.parse(stdout);
  expect(fatalErrorCount).toBe(0);
  return messages
    .filter(({ ruleId }) => rulePattern.test(ruleId))
    .map(({ line }) => statements[line - 1]);
}
