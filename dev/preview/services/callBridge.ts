import { createCallQueue } from '@/services/createCallQueue';

import type { BridgeMethods } from '../bridge/createProfile';
import {
  BRIDGE_PATH,
  type BridgeResponse,
  parseMessage,
  serializeMessage,
} from '../bridge/protocol';

const enqueueCall = createCallQueue();

async function sendRequest(method: string, parameters: unknown[]): Promise<unknown> {
  const body = serializeMessage({ method, parameters });
  const response = await fetch(BRIDGE_PATH, { method: 'POST', body });
  const { result, error } = parseMessage<BridgeResponse>(await response.text());
  if (error !== undefined) throw new Error(error);
  return result;
}

/**
 * Calls are sent one at a time. Statements then run in call order, as they do on the phone, and
 * the profile cookie from the first response accompanies every later request.
 */
export function callBridge<Method extends keyof BridgeMethods>(
  method: Method,
  ...parameters: Parameters<BridgeMethods[Method]>
) {
  return enqueueCall(() => sendRequest(method, parameters)) as ReturnType<BridgeMethods[Method]>;
}
