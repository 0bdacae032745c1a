import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sharing } from '@/services/native/sharing';

import { File, files } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: {}, Share: { share: jest.fn() } }));

const JSON_FILE = { fileName: 'a.json', mimeType: 'application/json', bytes: Uint8Array.of(1) };
const PDF = { fileName: 'Deed.pdf', html: '<p>Deed</p>', marginPoints: 72 };
const PICKED_URI = 'file:///picked.json';

function mockPickedFile(content) {
  files.set(PICKED_URI, content);
  File.pickFileAsync.mockResolvedValue({ result: new File(PICKED_URI), canceled: false });
}

beforeEach(() => {
  files.clear();
  Platform.OS = 'android';
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    files.set('file:///cache/Print/random.pdf', 'pdf');
    return { uri: 'file:///cache/Print/random.pdf', numberOfPages: 1 };
  });
});

test('shares the bytes under the given name and type', async () => {
  await sharing.shareFile(JSON_FILE);

  expect(files.get('file:///cache/shared/a.json')).toEqual(JSON_FILE.bytes);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/a.json', {
    mimeType: 'application/json',
  });
});

test('replaces path and URI delimiters in a file name', async () => {
  await sharing.shareFile({ ...JSON_FILE, fileName: 'LD/12/2026 #1?.docx' });

  expect([...files.keys()]).toEqual(['file:///cache/shared/LD-12-2026 -1-.docx']);
});

test('keeps only the most recently shared file', async () => {
  await sharing.shareFile(JSON_FILE);
  await sharing.sharePdf(PDF);

  expect([...files.keys()]).toEqual(['file:///cache/shared/Deed.pdf']);
});

test('shares the printed PDF under the given name', async () => {
  await sharing.sharePdf(PDF);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/Deed.pdf', {
    mimeType: 'application/pdf',
  });
});

test('prints A4 with CSS margins on Android', async () => {
  await sharing.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    html: '<p>Deed</p><style>@page { margin: 72pt; }</style>',
  });
});

test('prints A4 with the margins option on iOS', async () => {
  Platform.OS = 'ios';
  await sharing.sharePdf(PDF);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    html: PDF.html,
    margins: { top: 72, right: 72, bottom: 72, left: 72 },
  });
});

test('shares text through the share sheet', async () => {
  await sharing.shareText('ABC123');

  expect(Share.share).toHaveBeenCalledWith({ message: 'ABC123' });
});

test('returns null when the picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await sharing.pickTextFile(10)).toBeNull();
});

test('rejects a picked file above maximumBytes', async () => {
  mockPickedFile('12345');

  await expect(sharing.pickTextFile(4)).rejects.toThrow('sizeBytes=5, maximumBytes=4');
});

test.each([
  ['android', true],
  ['ios', false],
])('reads a picked file on %s, after which its existence is %s', async (platform, isKept) => {
  Platform.OS = platform;
  mockPickedFile('{}');

  expect(await sharing.pickTextFile(10)).toBe('{}');
  expect(files.has(PICKED_URI)).toBe(isKept);
});
