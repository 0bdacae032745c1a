import { Asset } from 'expo-asset';

import { contentFiles } from '@/services/native/contentFiles';

import { files } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('@/services/native/bundledLibrary', () => ({
  BUNDLED_LIBRARY_ASSET_ID: 1,
  BUNDLED_LIBRARY_MANIFEST: { version: 0 },
}));

const ANDROID_ASSET_URI = 'file:///cache/ExponentAsset-1.db';
const IOS_ASSET_URI = 'file:///Coram.app/library.db';

/** Like expo-asset, this writes the file only while `downloaded` is false. */
function mockAsset(localUri) {
  const asset = {
    localUri,
    downloaded: false,
    async downloadAsync() {
      if (!asset.downloaded) files.set(localUri, 'library');
      asset.downloaded = true;
      return asset;
    },
  };
  jest.mocked(Asset.fromModule).mockReturnValue(asset);
}

beforeEach(() => files.clear());

test('leaves no copy of the library in the Android cache', async () => {
  mockAsset(ANDROID_ASSET_URI);
  await contentFiles.copyBundledLibrary('library.tmp');

  expect([...files]).toEqual([['file:///documents/data/library.tmp', 'library']]);
});

test('extracts the Android asset again for a retry', async () => {
  mockAsset(ANDROID_ASSET_URI);
  await contentFiles.copyBundledLibrary('library.tmp');
  files.set('file:///documents/data/library.tmp', 'damaged');
  await contentFiles.copyBundledLibrary('library.tmp');

  expect(files.get('file:///documents/data/library.tmp')).toBe('library');
});

test('copies the library out of the iOS app bundle', async () => {
  mockAsset(IOS_ASSET_URI);
  await contentFiles.copyBundledLibrary('library.tmp');

  expect([...files.keys()]).toEqual([IOS_ASSET_URI, 'file:///documents/data/library.tmp']);
});

test('rejects an invalid bundled manifest', async () => {
  await expect(contentFiles.getBundledManifest()).rejects.toThrow('version');
});

test('renames a file within the data directory', async () => {
  files.set('file:///documents/data/a.db', 'a');
  await contentFiles.renameFile('a.db', 'b.db');

  expect(await contentFiles.listFiles()).toEqual(['b.db']);
});

test('does not rename over an existing file', async () => {
  files.set('file:///documents/data/a.db', 'a').set('file:///documents/data/b.db', 'b');

  await expect(contentFiles.renameFile('a.db', 'b.db')).rejects.toThrow('Target exists');
});

test('returns the size of a file', async () => {
  files.set('file:///documents/data/a.db', 'abc');

  expect(await contentFiles.getFileSize('a.db')).toBe(3);
});

test('returns the checksum of a file', async () => {
  files.set('file:///documents/data/a.db', 'abc');

  expect(await contentFiles.calculateMd5('a.db')).toBe('md5 of abc');
});

test('returns a null size for an absent file', async () => {
  expect(await contentFiles.getFileSize('a.db')).toBeNull();
});

test('deletes an absent file without an error', async () => {
  await expect(contentFiles.deleteFile('a.db')).resolves.toBeUndefined();
});

test('reads a range of the bytes that were appended', async () => {
  await contentFiles.appendBytes('archive.gz', Uint8Array.of(1, 2));
  await contentFiles.appendBytes('archive.gz', Uint8Array.of(3, 4));

  expect([...(await contentFiles.readBytes('archive.gz', 1, 2))]).toEqual([2, 3]);
});
