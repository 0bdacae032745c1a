import { createTemporaryDirectory } from '../temporaryDirectories';

/** Set `availableBytes` to 0 for a full disk: library copies and database writes then fail. */
export type FakeDisk = { dataDirectory: string; availableBytes: number };

export function createFakeDisk(): FakeDisk {
  return { dataDirectory: createTemporaryDirectory(), availableBytes: 8 * 1024 ** 3 };
}
