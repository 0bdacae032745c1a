import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Copy } from '@contracts/catalogue';

import { calculateSha256 } from '../catalogue/copies';

type DownloadOptions = {
  copies: Copy[];
  corpusDirectory: string;
  timeoutMs?: number;
  onProgress?(message: string): void;
};

type DownloadResult = {
  downloadedCount: number;
  alreadyPresentCount: number;
  errorMessages: string[];
};

const CONCURRENT_DOWNLOAD_COUNT = 4;
const DEFAULT_TIMEOUT_MS = 120_000;

async function fetchContents(url: string, timeoutMs: number): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new Error(`request failed: status=${response.status}, url=${url}`);
  return Buffer.from(await response.arrayBuffer());
}

async function isCopyIntact(copy: Copy, filePath: string): Promise<boolean> {
  return existsSync(filePath) && calculateSha256(await readFile(filePath)) === copy.sha256;
}

async function downloadCopy(copy: Copy, filePath: string, timeoutMs: number): Promise<void> {
  const parts: Buffer[] = [];
  for (const url of copy.downloadUrls) parts.push(await fetchContents(url, timeoutMs));
  const contents = Buffer.concat(parts);
  const actualSha256 = calculateSha256(contents);
  if (actualSha256 !== copy.sha256) {
    throw new Error(
      `checksum mismatch: expectedSha256=${copy.sha256}, actualSha256=${actualSha256}`,
    );
  }
  const temporaryPath = `${filePath}.${process.pid}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

/** `fetch` reports a network failure as "fetch failed", with the reason in `cause`. */
function formatFailure(error: Error): string {
  return error.cause ? `${error.message} (${String(error.cause)})` : error.message;
}

/**
 * Downloads each copy that has `downloadUrls` and is absent or corrupt. A file is written only
 * after its checksum matches, and one failure does not stop the other downloads.
 */
export async function downloadCorpus(options: DownloadOptions): Promise<DownloadResult> {
  const { corpusDirectory, timeoutMs = DEFAULT_TIMEOUT_MS, onProgress } = options;
  const queue = options.copies.filter((copy) => copy.downloadUrls.length > 0);
  const result: DownloadResult = { downloadedCount: 0, alreadyPresentCount: 0, errorMessages: [] };

  async function drainQueue() {
    for (let copy = queue.shift(); copy; copy = queue.shift()) {
      const filePath = path.join(corpusDirectory, copy.path);
      try {
        if (await isCopyIntact(copy, filePath)) {
          result.alreadyPresentCount += 1;
          continue;
        }
        await downloadCopy(copy, filePath, timeoutMs);
        result.downloadedCount += 1;
        onProgress?.(`Downloaded ${copy.path} (${queue.length} queued)`);
      } catch (error) {
        result.errorMessages.push(`${copy.path}: ${formatFailure(error as Error)}`);
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
  return result;
}
