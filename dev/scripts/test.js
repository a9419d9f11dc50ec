// Usage: npm test -- [text ...] [--platform ios|android]. Runs the test files whose path contains every text.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildBrowserApp } from './support/browser.js';
import { ROOT_DIRECTORY, runNode, runScript, SetupError } from './support/processes.js';
import { runWithEmulators } from './support/testEmulators.js';

const JEST_CLI = path.join(ROOT_DIRECTORY, 'node_modules/jest/bin/jest.js');
// The emulators need processors too, and serve no more files than this any faster.
const NODE_TEST_CONCURRENCY = Math.min(os.availableParallelism(), 3);
const JEST_PATH = /^tests\/(app|acceptance)\//;

function listTestPaths(filterTexts) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'tests'), { recursive: true })
    .map((name) => path.posix.join('tests', ...name.split(path.sep)))
    .filter((testPath) => testPath.endsWith('.test.js') && filterTexts.every((text) => testPath.includes(text)));
}

async function runTests(testPaths, platforms) {
  const nodePaths = testPaths.filter((testPath) => !JEST_PATH.test(testPath));
  const jestPaths = testPaths.filter((testPath) => JEST_PATH.test(testPath));
  if (nodePaths.some((testPath) => testPath.startsWith('tests/browser/'))) await buildBrowserApp();
  const results = [];
  if (nodePaths.length > 0)
    results.push(
      await runNode(['--test', '--test-reporter=spec', `--test-concurrency=${NODE_TEST_CONCURRENCY}`, ...nodePaths]),
    );
  if (jestPaths.length > 0) {
    const jestArguments = [JEST_CLI, '--runTestsByPath', ...jestPaths];
    results.push(
      ...(await Promise.all(platforms.map((platform) => runNode(jestArguments, { env: { TEST_PLATFORM: platform } })))),
    );
  }
  if (results.includes(false)) process.exitCode = 1;
}

await runScript(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { platform: { type: 'string' } } });
  const testPaths = listTestPaths(positionals);
  if (testPaths.length === 0) throw new SetupError(`No test file matches "${positionals.join(' ')}".`);
  const platforms = values.platform ? [values.platform] : ['ios', 'android'];
  if (testPaths.every((testPath) => testPath.startsWith('tests/domain/'))) await runTests(testPaths, platforms);
  else await runWithEmulators(() => runTests(testPaths, platforms));
});
