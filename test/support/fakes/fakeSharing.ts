import type { SharingService } from '@/services/types';

import { spyOnMethods } from './spyOnMethods';

/** The picker is cancelled unless a test calls `pickTextFile.mockResolvedValueOnce(text)`. */
export function createFakeSharing() {
  return spyOnMethods<SharingService>({
    shareFile: async () => {},
    shareText: async () => {},
    sharePdf: async () => {},
    pickTextFile: async () => null,
  });
}
