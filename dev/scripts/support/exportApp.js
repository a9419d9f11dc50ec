import path from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT, ROOT_DIRECTORY, runNode, SetupError } from './processes.js';

/** Runs `expo export` for the production entry ('.') or the dev entry ('dev') and returns the output directory. */
export async function exportApp({ projectDirectory, outputName, cliArguments }) {
  const cwd = path.join(ROOT_DIRECTORY, projectDirectory);
  const outputDirectory = path.join(cwd, 'dist', outputName);
  const hasSucceeded = await runNode([EXPO_CLI, 'export', '--output-dir', outputDirectory, ...cliArguments], {
    cwd,
    env: EXPO_ENVIRONMENT,
  });
  if (!hasSucceeded) throw new SetupError(`expo export failed for "${projectDirectory}".`);
  return outputDirectory;
}
