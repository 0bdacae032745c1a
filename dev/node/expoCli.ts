import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../pipeline/build/directories';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** The project uses no Expo account or hosted service, so the CLI needs no network. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

export function runExpo(workspaceDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: path.resolve(PROJECT_DIRECTORY, workspaceDirectory),
    // Under Jest NODE_ENV is "test", which Expo would otherwise inline into the bundle.
    env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function exportPreview(outputDirectory: string): void {
  runExpo('dev/preview', ['export', '--platform', 'web', '--output-dir', outputDirectory]);
}
