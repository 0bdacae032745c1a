import { z } from 'zod';

import type { DeviceService, SqlDatabase } from '@/services/types';

export const EXPORT_FORMAT = 'coram-user-data';
export const MAXIMUM_EXPORT_BYTES = 100_000_000;

/** Values are checked by the checksum and by user.db's STRICT tables, off the JavaScript thread. */
const rowSchema = z.custom<object>((row) => typeof row === 'object' && row !== null);

export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  /** The number of user.db migrations applied when the file was written. */
  schemaVersion: z.int().positive(),
  /** An ISO 8601 time. The import does not use it, so any spelling is accepted. */
  exportedAt: z.string(),
  tables: z.record(z.string(), z.array(rowSchema)),
  checksum: z.string(),
});

export type ExportFile = z.infer<typeof exportFileSchema>;

export type TransferDependencies = {
  userDatabase: SqlDatabase;
  device: Pick<DeviceService, 'calculateSha256'>;
  /** Receives a ratio from 0 to 1. */
  reportProgress?: (ratio: number) => void;
};
