// Usage: npm test -- [text ...] [--platform ios|android]. Runs the test files whose path contains every text.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { buildBrowserApp } from './support/browser.js';
import { ROOT_DIRECTORY, runNode, runScript, SetupError } from './support/processes.js';
import { runWithEmulators } from './support/testEmulators.js';

const JEST_CLI = path.join(ROOT_DIRECTORY, 'node_modules/jest/bin/jest.js');
const JEST_PATH = /^tests\/(app|acceptance)\//;
// Each screen test file leaves its copy of the app, about 300 MB, in the Jest process.
const FILES_PER_JEST_PROCESS = 5;
// The emulators need processors too, and serve no more files than this any faster.
const NODE_TEST_CONCURRENCY = Math.min(os.availableParallelism(), 3);

function listTestPaths(filterTexts) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'tests'), { recursive: true })
    .map((name) => path.posix.join('tests', ...name.split(path.sep)))
    .filter((testPath) => testPath.endsWith('.test.js') && filterTexts.every((text) => testPath.includes(text)));
}

// Each runner resolves to descriptions of its runs that failed.

async function runNodeTests(testPaths) {
  if (testPaths.length === 0) return [];
  if (testPaths.some((testPath) => testPath.startsWith('tests/browser/'))) await buildBrowserApp();
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${NODE_TEST_CONCURRENCY}`];
  return (await runNode([...options, ...testPaths])) ? [] : ['node --test'];
}

async function runScreenTests(testPaths, platform) {
  const failedRuns = [];
  for (const chunk of splitIntoChunks(testPaths, FILES_PER_JEST_PROCESS)) {
    const jestArguments = [JEST_CLI, '--runInBand', '--runTestsByPath', ...chunk];
    const hasPassed = await runNode(jestArguments, { env: { TEST_PLATFORM: platform } });
    if (!hasPassed) failedRuns.push(`${platform}: one of ${chunk.join(', ')}`);
  }
  return failedRuns;
}

async function runTests(testPaths, platforms) {
  const jestPaths = testPaths.filter((testPath) => JEST_PATH.test(testPath));
  const screenFailures = await Promise.all(platforms.map((platform) => runScreenTests(jestPaths, platform)));
  const nodeFailures = await runNodeTests(testPaths.filter((testPath) => !JEST_PATH.test(testPath)));
  const failedRuns = [...screenFailures.flat(), ...nodeFailures];
  if (failedRuns.length > 0) throw new SetupError(`Tests failed in:\n${failedRuns.join('\n')}`);
}

await runScript(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { platform: { type: 'string' } } });
  const testPaths = listTestPaths(positionals);
  if (testPaths.length === 0) throw new SetupError(`No test file matches "${positionals.join(' ')}".`);
  const platforms = values.platform ? [values.platform] : ['ios', 'android'];
  if (testPaths.every((testPath) => testPath.startsWith('tests/domain/'))) await runTests(testPaths, platforms);
  else await runWithEmulators(() => runTests(testPaths, platforms));
});
