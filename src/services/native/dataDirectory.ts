import { Directory, File, Paths } from 'expo-file-system';

/** plugins/withBackupExclusion.js excludes the directory of this name from iCloud backup. */
const DATA_DIRECTORY_NAME = 'data';

export function getDataDirectory(): Directory {
  const directory = new Directory(Paths.document, DATA_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

export function getDataFile(fileName: string): File {
  return new File(getDataDirectory(), fileName);
}
