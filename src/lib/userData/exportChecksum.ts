import { yieldToEventLoop } from '@/lib/yieldToEventLoop';

import type { TransferDependencies } from './exportFile';
import type { UserTable } from './userTables';

/** Part of the file format: another value gives the same rows another checksum. */
export const ROWS_PER_BATCH = 250;
export const SHA256_PREFIX = 'sha256:';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const FNV_SLICE_LENGTH = 200_000;

export type TableRows = { table: UserTable; rows: object[] };

/** Writes the keys in column order, so the text does not depend on how a file was last saved. */
function serializeRows({ table, rows }: TableRows): string {
  return JSON.stringify(rows, table.columns);
}

/** Each batch is hashed by an asynchronous native call, so the screen responds between batches. */
export function createExportHasher(device: TransferDependencies['device']) {
  const batchDigests: string[] = [];
  return {
    /** Takes the batches in table name order, then row order. Returns the batch as a JSON array. */
    async addBatch(batch: TableRows): Promise<string> {
      const json = serializeRows(batch);
      batchDigests.push(`${batch.table.name}:${await device.calculateSha256(json)}`);
      return json;
    },
    async calculateChecksum(): Promise<string> {
      return SHA256_PREFIX + (await device.calculateSha256(batchDigests.join('\n')));
    },
  };
}

/** The checksum of a file without `SHA256_PREFIX`: FNV-1a over the JSON of `tables` in name order. */
export async function calculateFnvChecksum(
  tables: TableRows[],
  reportProgress: (ratio: number) => void,
): Promise<string> {
  const members: string[] = [];
  for (const tableRows of tables) {
    members.push(`"${tableRows.table.name}":${serializeRows(tableRows)}`);
    await yieldToEventLoop();
  }
  const json = `{${members.join(',')}}`;

  let hash = FNV_OFFSET_BASIS;
  for (let offset = 0; offset < json.length; offset += FNV_SLICE_LENGTH) {
    const endOffset = Math.min(offset + FNV_SLICE_LENGTH, json.length);
    for (let index = offset; index < endOffset; index += 1)
      hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
    reportProgress(endOffset / json.length);
    await yieldToEventLoop();
  }
  return (hash >>> 0).toString(16);
}
