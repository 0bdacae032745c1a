import { type ChildProcess, spawn, spawnSync, type StdioOptions } from 'node:child_process';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, REPOSITORY_DIRECTORY } from './node/expoCli';

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const childProcesses: ChildProcess[] = [];

function stopProcesses() {
  for (const childProcess of childProcesses) childProcess.kill();
}

/** When any child process exits, the others are stopped too. */
function startProcess(directory: string, nodeArguments: string[], stdio: StdioOptions) {
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: path.join(REPOSITORY_DIRECTORY, directory),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio,
  });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
  });
  childProcesses.push(childProcess);
}

function buildLibraryIfStale() {
  const buildArguments = ['--import', 'tsx', 'pipeline/commands/build.ts'];
  const { status } = spawnSync(process.execPath, buildArguments, {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

buildLibraryIfStale();

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);

// The phone bundler has the terminal, for its QR code and keyboard commands.
startProcess(
  'dev/phone',
  [EXPO_CLI_PATH, 'start', '--dev-client', '--port', PHONE_PORT],
  'inherit',
);
startProcess(
  'dev/preview',
  [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', PREVIEW_PORT],
  ['ignore', 'ignore', 'inherit'],
);

console.log(`
Browser  http://localhost:${PREVIEW_PORT}/phone.html (the first load takes about a minute)
Phone    Install the development build once with "npm run android" or "npm run ios".
         Open it on the same network, and choose the server on port ${PHONE_PORT}.
`);
