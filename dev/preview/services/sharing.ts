import { assertFileSize } from '@/services/assertFileSize';
import type { SharingService } from '@/services/types';

import { callBridge } from './callBridge';

function downloadFile(fileName: string, mimeType: string, content: Uint8Array | string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function pickFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Whatever the phone would hand to the share sheet becomes a download. */
export const sharing: SharingService = {
  shareFile: async ({ fileName, mimeType, bytes }) => downloadFile(fileName, mimeType, bytes),
  shareText: async (text) => downloadFile('shared-text.txt', 'text/plain', text),
  async sharePdf({ fileName, html, marginPoints }) {
    downloadFile(fileName, 'application/pdf', await callBridge('printPdf', html, marginPoints));
  },
  async pickTextFile(maximumBytes) {
    const file = await pickFile();
    if (!file) return null;
    assertFileSize(file.size, maximumBytes);
    return file.text();
  },
};
