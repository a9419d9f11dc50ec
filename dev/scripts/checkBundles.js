// Exports the production iOS and Android bundles and fails if a module from dev/ is in them.
import fs from 'node:fs';
import path from 'node:path';
import { exportApp } from './support/exportApp.js';
import { runScript, SetupError } from './support/processes.js';

await runScript(async () => {
  const outputDirectory = await exportApp({
    projectDirectory: '.',
    outputName: 'native',
    cliArguments: ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--source-maps'],
  });
  const mapNames = fs.readdirSync(outputDirectory, { recursive: true }).filter((name) => name.endsWith('.map'));
  if (mapNames.length < 2)
    throw new SetupError(`Expected a source map for each platform and found ${mapNames.length}.`);
  for (const mapName of mapNames) {
    const { sources } = JSON.parse(fs.readFileSync(path.join(outputDirectory, mapName), 'utf8'));
    const devSources = sources.filter((source) => /^\/?(dev|tests|server)\//.test(source));
    if (devSources.length > 0) throw new SetupError(`${mapName} contains ${devSources.join(', ')}.`);
    console.log(`${mapName}: ${sources.length} modules, none from dev/`);
  }
});
