import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { getSharedDirectory } from './temporaryDirectories';

/**
 * Returns the directory of the built fixture library. The build runs in a child process, because
 * the pipeline needs Node's module resolution, which the React Native presets replace.
 */
export function getFixtureLibraryDirectory(): string {
  return getSharedDirectory('fixture-library', (outputDirectory) => {
    const scriptPath = path.join(__dirname, 'jest/writeFixtureLibrary.ts');
    execFileSync(process.execPath, ['--import', 'tsx', scriptPath, outputDirectory]);
  });
}
