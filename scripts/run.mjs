/**
 * @file Bundles a TypeScript script with esbuild and runs it: `node scripts/run.mjs <directory> <name> [arguments]`.
 * The file's suffix selects how. `<name>.cpu.ts` runs under `--jitless`, the closest match for Hermes, which
 * also disables `fetch`. `<name>.emulator.ts` runs against the Firebase emulators.
 */

import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const [directory, name, ...scriptArguments] = process.argv.slice(2);
const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.ts'));
const getScriptName = (fileName) => fileName.split('.')[0];
const fileName = fileNames.find((candidate) => getScriptName(candidate) === name);
if (!fileName) {
  console.error(`name must be one of ${fileNames.map(getScriptName).join(', ')}; received ${name}`);
  process.exit(2);
}

const outputFile = `build/${directory}/${name}.mjs`;
buildSync({
  entryPoints: [`${directory}/${fileName}`],
  outfile: outputFile,
  bundle: true,
  format: 'esm',
  platform: 'node',
  packages: 'external',
  logLevel: 'error',
});

const nodeArguments = [
  ...(fileName.endsWith('.cpu.ts') ? ['--jitless', '--expose-gc'] : []),
  outputFile,
  ...scriptArguments,
];
const needsEmulators = fileName.endsWith('.emulator.ts') && !process.env.FIRESTORE_EMULATOR_HOST;
const { status } = needsEmulators
  ? spawnSync(
      'npm',
      ['run', '-s', 'emulators:exec', '--', `node ${nodeArguments.join(' ')} > ${outputFile}.log`],
      { stdio: ['inherit', 2, 2] },
    )
  : spawnSync(process.execPath, nodeArguments, { stdio: 'inherit' });
// The emulators print while they shut down, and the script's result must be the last line.
if (needsEmulators && status === 0) process.stdout.write(readFileSync(`${outputFile}.log`));
process.exit(status ?? 1);
