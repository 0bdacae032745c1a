import type { ContentFileService } from '@/services/types';

import { callBridge } from './callBridge';

export const contentFiles: ContentFileService = {
  getBundledManifest: () => callBridge('getBundledManifest'),
  copyBundledLibrary: (fileName) => callBridge('copyBundledLibrary', fileName),
  listFiles: () => callBridge('listFiles'),
  getFileSize: (fileName) => callBridge('getFileSize', fileName),
  readBytes: (fileName, offset, length) => callBridge('readBytes', fileName, offset, length),
  appendBytes: (fileName, bytes) => callBridge('appendBytes', fileName, bytes),
  calculateMd5: (fileName) => callBridge('calculateMd5', fileName),
  renameFile: (fileName, targetFileName) => callBridge('renameFile', fileName, targetFileName),
  deleteFile: (fileName) => callBridge('deleteFile', fileName),
  getAvailableBytes: () => callBridge('getAvailableBytes'),
};
