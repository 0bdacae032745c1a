import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createProfile, type Profile } from './createProfile';
import {
  BRIDGE_PATH,
  type BridgeRequest,
  parseMessage,
  PROFILE_COOKIE_NAME,
  serializeMessage,
} from './protocol';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;
const PROFILE_COOKIE_PATTERN = new RegExp(`(?:^|; )${PROFILE_COOKIE_NAME}=([0-9a-f-]{36})(?:;|$)`);
const PROFILE_COOKIE_ATTRIBUTES = 'Path=/; Max-Age=31536000; HttpOnly; SameSite=Strict';

/** The Host check stops DNS rebinding, and the Origin check stops other sites' pages. */
function isTrustedRequest({ method, headers, socket }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

type BridgeOptions = { libraryDirectory: string; profilesDirectory: string };

/** HTTP middleware that gives the browser preview SQLite, files and PDF printing. */
export function createBridge({ libraryDirectory, profilesDirectory }: BridgeOptions) {
  const profiles = new Map<string, Profile>();

  function getProfile(profileId: string): Profile {
    const profile =
      profiles.get(profileId) ??
      createProfile(path.join(profilesDirectory, profileId), libraryDirectory);
    profiles.set(profileId, profile);
    return profile;
  }

  async function callMethod(profileId: string, { method, parameters }: BridgeRequest) {
    const { methods } = getProfile(profileId);
    if (!Object.hasOwn(methods, method)) throw new Error(`Unknown bridge method: method=${method}`);
    return Reflect.apply(methods[method as keyof typeof methods], methods, parameters);
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
    next: () => void,
  ) {
    if (request.url !== BRIDGE_PATH) return next();
    response.setHeader('Content-Type', 'application/json');
    if (!isTrustedRequest(request)) {
      const error = 'The bridge accepts only same-origin POST requests on loopback';
      response.writeHead(403).end(serializeMessage({ error }));
      return;
    }

    const profileId = request.headers.cookie?.match(PROFILE_COOKIE_PATTERN)?.[1] ?? randomUUID();
    response.setHeader(
      'Set-Cookie',
      `${PROFILE_COOKIE_NAME}=${profileId}; ${PROFILE_COOKIE_ATTRIBUTES}`,
    );
    try {
      const result = await callMethod(profileId, parseMessage(await text(request)));
      response.end(serializeMessage({ result }));
    } catch (error) {
      response.end(serializeMessage({ error: (error as Error).message }));
    }
  }

  return { handleRequest, getProfile };
}
