import { UserFacingError } from '@/lib/errors/UserFacingError';

export function assertFileSize(sizeBytes: number, maximumBytes: number): void {
  if (sizeBytes <= maximumBytes) return;
  throw new UserFacingError(
    `File too large: sizeBytes=${sizeBytes}, maximumBytes=${maximumBytes}`,
    'That file is too large for Coram to open.',
  );
}
