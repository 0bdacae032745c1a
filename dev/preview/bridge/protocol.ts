export const BRIDGE_PATH = '/__bridge';
export const PROFILE_COOKIE_NAME = 'coram_profile';

export type BridgeRequest = { method: string; parameters: unknown[] };
export type BridgeResponse = { result?: unknown; error?: string };

const BYTES_KEY = '$bytes';

/** JSON in which each `Uint8Array` is carried as base64. */
export function serializeMessage(message: BridgeRequest | BridgeResponse): string {
  return JSON.stringify(message, function (this: Record<string, unknown>, key, value) {
    // `value` has already been through `Buffer.prototype.toJSON`, and `this[key]` has not.
    const original = this[key];
    if (!ArrayBuffer.isView(original)) return value;
    const characters = Array.from(original as Uint8Array, (byte) => String.fromCharCode(byte));
    return { [BYTES_KEY]: btoa(characters.join('')) };
  });
}

export function parseMessage<Message>(json: string): Message {
  return JSON.parse(json, (_key, value) =>
    typeof value?.[BYTES_KEY] === 'string'
      ? Uint8Array.from(atob(value[BYTES_KEY]), (character) => character.charCodeAt(0))
      : value,
  );
}
