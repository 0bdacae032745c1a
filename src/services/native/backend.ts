import type { BackendService } from '../backend';
import { createHttpBackend } from '../createHttpBackend';

/** Returns null, which turns the online features off, without an address or in a release without HTTPS. */
export function createNativeBackend(
  backendUrl: string | undefined,
  isRelease: boolean,
): BackendService | null {
  if (!backendUrl || (isRelease && !backendUrl.startsWith('https://'))) return null;
  return createHttpBackend(backendUrl);
}
