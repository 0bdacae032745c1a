import fs from 'node:fs';
import path from 'node:path';

import type { ContentFileService } from '@/services/types';

import { createNodeContentFiles } from '../../../dev/node/createNodeContentFiles';
import type { FakeDisk } from './fakeDisk';
import { spyOnMethods } from './spyOnMethods';

export function createFakeContentFiles(disk: FakeDisk, getLibraryDirectory: () => string) {
  const contentFiles = createNodeContentFiles(disk.dataDirectory, getLibraryDirectory);
  return spyOnMethods<ContentFileService>({
    ...contentFiles,
    async copyBundledLibrary(fileName) {
      await contentFiles.copyBundledLibrary(fileName);
      const filePath = path.join(disk.dataDirectory, fileName);
      if (fs.statSync(filePath).size > disk.availableBytes) {
        fs.truncateSync(filePath, disk.availableBytes);
        throw new Error('ENOSPC (No space left on device)');
      }
    },
    async getAvailableBytes() {
      return disk.availableBytes;
    },
  });
}
