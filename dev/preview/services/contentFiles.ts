import type { ContentFileService } from '@/services/types';

import { callBridge } from './callBridge';

export const contentFiles: ContentFileService = {
  getBundledManifest: () => callBridge('getBundledManifest'),
  copyBundledLibrary: (fileName) => callBridge('copyBundledLibrary', fileName),
  listFiles: () => callBridge('listFiles'),
  getFileSize: (fileName) => callBridge('getFileSize', fileName),
  calculateMd5: (fileName) => callBridge('calculateMd5', fileName),
  renameFile: (fileName, targetFileName) => callBridge('renameFile', fileName, targetFileName),
  deleteFile: (fileName) => callBridge('deleteFile', fileName),
  getAvailableBytes: () => callBridge('getAvailableBytes'),
};
