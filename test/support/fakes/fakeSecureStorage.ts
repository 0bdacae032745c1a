import { spyOnMethods } from './spyOnMethods';

/** Some iOS versions refuse keychain values above this size. */
const MAXIMUM_VALUE_BYTES = 2048;

export function createFakeSecureStorage() {
  const items = new Map<string, string>();
  return spyOnMethods({
    items,
    async getItem(key: string) {
      return items.get(key) ?? null;
    },
    async setItem(key: string, value: string) {
      if (Buffer.byteLength(value) > MAXIMUM_VALUE_BYTES) {
        throw new Error(`Value too large: key=${key}, maximumBytes=${MAXIMUM_VALUE_BYTES}`);
      }
      items.set(key, value);
    },
    async deleteItem(key: string) {
      items.delete(key);
    },
  });
}
