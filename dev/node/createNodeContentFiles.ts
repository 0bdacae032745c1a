import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { libraryManifestSchema } from '@contracts/library';

import type { ContentFileService } from '@/services/types';

import { resolveDataFile } from './resolveDataFile';

/**
 * Content files in `dataDirectory`, with the build in `getLibraryDirectory()` as the bundled
 * library. All I/O is synchronous, so that calls also settle under fake timers.
 */
export function createNodeContentFiles(
  dataDirectory: string,
  getLibraryDirectory: () => string,
): ContentFileService {
  const getPath = (fileName: string) => resolveDataFile(dataDirectory, fileName);
  return {
    async getBundledManifest() {
      const json = fs.readFileSync(path.join(getLibraryDirectory(), 'library.json'), 'utf8');
      return libraryManifestSchema.parse(JSON.parse(json));
    },
    async copyBundledLibrary(fileName) {
      fs.copyFileSync(path.join(getLibraryDirectory(), 'library.db'), getPath(fileName));
    },
    async listFiles() {
      return fs.readdirSync(dataDirectory);
    },
    async getFileSize(fileName) {
      return fs.statSync(getPath(fileName), { throwIfNoEntry: false })?.size ?? null;
    },
    async readBytes(fileName, offset, length) {
      const bytes = new Uint8Array(length);
      const descriptor = fs.openSync(getPath(fileName), 'r');
      try {
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    async appendBytes(fileName, bytes) {
      fs.appendFileSync(getPath(fileName), bytes);
    },
    async calculateMd5(fileName) {
      return createHash('md5')
        .update(fs.readFileSync(getPath(fileName)))
        .digest('hex');
    },
    async renameFile(fileName, targetFileName) {
      if (fs.existsSync(getPath(targetFileName))) {
        throw new Error(`Rename target exists: targetFileName=${targetFileName}`);
      }
      fs.renameSync(getPath(fileName), getPath(targetFileName));
    },
    async deleteFile(fileName) {
      fs.rmSync(getPath(fileName), { force: true });
    },
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(dataDirectory);
      return bavail * bsize;
    },
  };
}
