/**
 * @file Starts the Firebase emulators, creates the test logins, then starts Metro. When one stops, so does the other.
 * `firebase emulators:exec` cannot do this: on a signal it stops Firestore before the export has finished.
 */

import { spawn, spawnSync } from 'node:child_process';
import { createInterface } from 'node:readline';

const EMULATORS_READY_MESSAGE = 'All emulators ready';

const env = {
  ...process.env,
  METADATA_SERVER_DETECTION: 'none',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  EXPO_NO_TELEMETRY: '1',
};
const emulators = spawn(
  'firebase',
  [
    'emulators:start',
    '--project=demo-dawnring',
    '--only=auth,firestore,functions',
    '--import=dev/.emulator-data',
    '--export-on-exit',
  ],
  { stdio: ['ignore', 'pipe', 'inherit'], env },
);
let metro;

/** Signals each process once, because a repeated signal cancels the emulators' export. */
function stopProcesses(signal) {
  if (emulators.killed) return;
  emulators.kill(signal);
  metro?.kill(signal);
}

function handleExit(exitCode) {
  if (!emulators.killed) process.exitCode = exitCode ?? 1;
  stopProcesses('SIGINT');
}

function startApp() {
  const { status } = spawnSync('npm', ['run', '-s', 'dev:logins'], { stdio: 'inherit' });
  if (status !== 0) return handleExit(status);
  metro = spawn('expo', ['start', 'dev', '--web', '--localhost'], { stdio: 'inherit', env });
  metro.on('exit', handleExit);
}

createInterface({ input: emulators.stdout }).on('line', (line) => {
  console.log(line);
  // setImmediate lets the emulators' address table print before the logins.
  if (line.includes(EMULATORS_READY_MESSAGE)) setImmediate(startApp);
});
emulators.on('exit', handleExit);
emulators.on('error', (error) => {
  console.error(`The Firebase CLI must be on PATH: ${error.message}`);
  process.exitCode = 1;
});
process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
