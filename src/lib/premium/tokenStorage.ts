import { z } from 'zod';

import type { SecureStorageService } from '@/services/types';

/** Some iOS versions refuse a value above about 2 KB, and a signed transaction is longer. */
const CHUNK_LENGTH = 1500;
const CHUNK_COUNT_KEY = 'premiumToken.chunkCount';
const MAXIMUM_CHUNK_COUNT = 100;

/** A damaged count reads as no token, which "Restore purchase" replaces. */
const chunkCountSchema = z.coerce.number().int().min(0).max(MAXIMUM_CHUNK_COUNT).catch(0);

const getChunkKey = (index: number) => `premiumToken.${index}`;

async function listChunkKeys(storage: SecureStorageService): Promise<string[]> {
  const chunkCount = chunkCountSchema.parse(await storage.getItem(CHUNK_COUNT_KEY));
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(index));
}

export async function loadToken(storage: SecureStorageService): Promise<string | null> {
  const chunks = await Promise.all(
    (await listChunkKeys(storage)).map((key) => storage.getItem(key)),
  );
  return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
}

/** The count is written last, so an interrupted write never reads back as a shorter token. */
export async function saveToken(storage: SecureStorageService, token: string): Promise<void> {
  await deleteToken(storage);
  const chunkCount = Math.ceil(token.length / CHUNK_LENGTH);
  for (let index = 0; index < chunkCount; index += 1) {
    await storage.setItem(
      getChunkKey(index),
      token.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    );
  }
  await storage.setItem(CHUNK_COUNT_KEY, String(chunkCount));
}

export async function deleteToken(storage: SecureStorageService): Promise<void> {
  for (const key of [CHUNK_COUNT_KEY, ...(await listChunkKeys(storage))])
    await storage.deleteItem(key);
}
