import { type ChildProcess, spawn, spawnSync, type StdioOptions } from 'node:child_process';
import os from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './node/expoCli';
import { PROJECT_DIRECTORY } from '../pipeline/build/directories';

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const BACKEND_PORT = process.env.BACKEND_PORT ?? '8083';

const childProcesses: ChildProcess[] = [];
let isStopping = false;

function stopProcesses() {
  isStopping = true;
  for (const childProcess of childProcesses) childProcess.kill();
}

/** Returns this machine's address on the local network, or localhost when it has none. */
function getNetworkHost(): string {
  const addresses = Object.values(os.networkInterfaces()).flatMap((entries) => entries ?? []);
  const networkAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? 'localhost';
}

/** EXPO_PUBLIC_API_URL, when it is set, replaces the stand-in. */
function getApiUrl(host: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${BACKEND_PORT}`;
}

/** When any child process exits, the others are stopped too. */
function startProcess(
  directory: string,
  nodeArguments: string[],
  stdio: StdioOptions,
  environment = {},
) {
  const childProcess = spawn(process.execPath, nodeArguments, {
    cwd: path.join(PROJECT_DIRECTORY, directory),
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
    stdio,
  });
  childProcess.on('exit', (exitCode, signal) => {
    // A terminal's SIGINT can end a child process before this process handles it.
    if (!isStopping && exitCode !== 0 && signal !== 'SIGINT') {
      console.error(
        `Process failed: directory=${directory}, exitCode=${exitCode}, signal=${signal}`,
      );
      process.exitCode = exitCode ?? 1;
    }
    stopProcesses();
  });
  childProcesses.push(childProcess);
}

function buildLibraryIfStale() {
  const buildArguments = ['--import', 'tsx', 'pipeline/commands/build.ts'];
  const { status } = spawnSync(process.execPath, buildArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

buildLibraryIfStale();

process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);

const phoneApiUrl = getApiUrl(getNetworkHost());

startProcess(
  '.',
  ['--import', 'tsx', 'dev/backend/main.ts', BACKEND_PORT],
  ['ignore', 'inherit', 'inherit'],
);
// The phone bundler has the terminal, for its QR code and keyboard commands.
startProcess(
  'dev/phone',
  [EXPO_CLI_PATH, 'start', '--dev-client', '--port', PHONE_PORT],
  'inherit',
  { EXPO_PUBLIC_API_URL: phoneApiUrl },
);
startProcess(
  'dev/preview',
  [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', PREVIEW_PORT],
  ['ignore', 'ignore', 'inherit'],
  { EXPO_PUBLIC_API_URL: getApiUrl('localhost') },
);

console.log(`
Browser  http://localhost:${PREVIEW_PORT}/phone.html (the first load takes about a minute)
Phone    Install the development build once with "npm run android" or "npm run ios".
         Open it on the same network, and choose the server on port ${PHONE_PORT}.
Backend  ${phoneApiUrl} (set EXPO_PUBLIC_API_URL if the phone needs another address)
`);
