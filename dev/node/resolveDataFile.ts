import path from 'node:path';

/** Returns the path of `fileName`, which must name a direct child of `dataDirectory`. */
export function resolveDataFile(dataDirectory: string, fileName: string): string {
  if (!/^\w[\w.-]*$/.test(fileName)) {
    throw new Error(`Invalid data file name: fileName=${JSON.stringify(fileName)}`);
  }
  return path.join(dataDirectory, fileName);
}
