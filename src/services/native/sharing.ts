import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { assertFileSize } from '../assertFileSize';
import type { SharingService } from '../types';

const A4_POINTS = { width: 595, height: 842 };
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^]/g;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/**
 * An Android app may read a file after the share sheet has closed, so a shared file is deleted at
 * the next share or the next start of the app.
 */
export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

function prepareSharedFile(fileName: string): File {
  deleteSharedFiles();
  const directory = getSharedDirectory();
  directory.create();
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
}

/** Margins are a print option on iOS and CSS on Android. Giving both would double them. */
function getPrintOptions(html: string, margin: number) {
  return Platform.OS === 'ios'
    ? { html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
    : { html: `${html}<style>@page { margin: ${margin}pt; }</style>` };
}

export const sharing: SharingService = {
  async shareFile({ fileName, mimeType, bytes }) {
    const file = prepareSharedFile(fileName);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async sharePdf({ fileName, html, marginPoints }) {
    const file = prepareSharedFile(fileName);
    const { uri } = await printToFileAsync({
      ...A4_POINTS,
      ...getPrintOptions(html, marginPoints),
    });
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf' });
  },
  async pickTextFile(maximumBytes) {
    const { result: file } = await File.pickFileAsync();
    if (!file) return null;
    try {
      assertFileSize(file.size, maximumBytes);
      return await file.text();
    } finally {
      // iOS hands over a temporary copy. Android hands over the user's own file.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
