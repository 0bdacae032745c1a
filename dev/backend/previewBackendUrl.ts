/** The browser tests store each phone's backend address under this localStorage key. */
export const BACKEND_URL_STORAGE_KEY = 'coram.backendUrl';

/** Runs in the browser preview. Returns undefined when no backend is configured. */
export function getPreviewBackendUrl(): string | undefined {
  return localStorage.getItem(BACKEND_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
}
