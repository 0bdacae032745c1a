import fs from 'node:fs';
import path from 'node:path';

/** The directory that all workers of one Jest run share. It is deleted when the run ends. */
export function getRunDirectory(): string {
  const runDirectory = process.env.TEST_RUN_DIRECTORY;
  if (!runDirectory) throw new Error('TEST_RUN_DIRECTORY is unset: globalSetup has not run');
  return runDirectory;
}

export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(getRunDirectory(), 'data-'));
}

/** Returns the directory `name`, which `writeDirectory` fills the first time a run asks for it. */
export function getSharedDirectory(
  name: string,
  writeDirectory: (outputDirectory: string) => void,
): string {
  const sharedDirectory = path.join(getRunDirectory(), name);
  if (fs.existsSync(sharedDirectory)) return sharedDirectory;

  const outputDirectory = createTemporaryDirectory();
  writeDirectory(outputDirectory);
  try {
    fs.renameSync(outputDirectory, sharedDirectory);
  } catch (error) {
    // The rename fails harmlessly when another worker has published the same directory first.
    if (!fs.existsSync(sharedDirectory)) throw error;
  }
  return sharedDirectory;
}
