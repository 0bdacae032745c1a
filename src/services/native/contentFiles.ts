import { libraryManifestSchema } from '@contracts/library';
import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import type { ContentFileService } from '../types';
import { BUNDLED_LIBRARY_ASSET_ID, BUNDLED_LIBRARY_MANIFEST } from './bundledLibrary';
import { getDataDirectory, getDataFile } from './dataDirectory';

async function copyBundledLibrary(fileName: string) {
  const asset = Asset.fromModule(BUNDLED_LIBRARY_ASSET_ID);
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Bundled library has no localUri: uri=${asset.uri}`);

  const source = new File(localUri);
  const target = getDataFile(fileName);
  if (localUri.startsWith(Paths.cache.uri)) {
    // Android extracts the asset to the cache. Moving that file leaves no second copy, and
    // clearing `downloaded` makes a retry extract it again.
    asset.downloaded = false;
    await source.move(target, { overwrite: true });
  } else {
    // iOS reads the asset in place, in the read-only app bundle.
    await source.copy(target, { overwrite: true });
  }
}

export const contentFiles: ContentFileService = {
  copyBundledLibrary,
  async getBundledManifest() {
    return libraryManifestSchema.parse(BUNDLED_LIBRARY_MANIFEST);
  },
  async listFiles() {
    return getDataDirectory()
      .list()
      .map((entry) => entry.name);
  },
  async getFileSize(fileName) {
    const file = getDataFile(fileName);
    return file.exists ? file.size : null;
  },
  async readBytes(fileName, offset, length) {
    const handle = getDataFile(fileName).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async appendBytes(fileName, bytes) {
    const file = getDataFile(fileName);
    if (!file.exists) file.create();
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },
  async calculateMd5(fileName) {
    // `File.md5` and `File.info` hash on the JavaScript thread. Only the legacy call is asynchronous.
    const info = await getInfoAsync(getDataFile(fileName).uri, { md5: true });
    if (!info.exists || !info.md5) throw new Error(`File is unreadable: fileName=${fileName}`);
    return info.md5;
  },
  async renameFile(fileName, targetFileName) {
    await getDataFile(fileName).move(getDataFile(targetFileName));
  },
  async deleteFile(fileName) {
    const file = getDataFile(fileName);
    if (file.exists) file.delete();
  },
  async getAvailableBytes() {
    return Paths.availableDiskSpace;
  },
};
