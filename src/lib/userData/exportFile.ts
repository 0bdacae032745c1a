import { z } from 'zod';

export const EXPORT_FORMAT = 'coram-user-data';
export const MAXIMUM_EXPORT_BYTES = 100_000_000;

const tablesSchema = z.record(
  z.string(),
  z.array(z.record(z.string(), z.union([z.string(), z.number(), z.null()]))),
);

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  /** The number of user.db migrations applied when the file was written. */
  schemaVersion: z.int().positive(),
  exportedAt: z.iso.datetime(),
  checksum: z.string(),
  tables: tablesSchema,
});

export type ExportFile = z.infer<typeof exportFileSchema>;
export type ExportedTables = ExportFile['tables'];

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a over the tables' JSON. It detects accidental damage that leaves the JSON valid. */
export function calculateTablesChecksum(tables: ExportedTables): string {
  const json = JSON.stringify(tables);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1)
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(16);
}
