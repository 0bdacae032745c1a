import {
  type AnswerRequest,
  type CreateRoomRequest,
  type JoinRoomRequest,
  roomSnapshotSchema,
} from '@contracts/rooms';
import { z } from 'zod';

import type { BackendService } from '@/services/backend';

import { requestJson } from './requestJson';

export function buildRoomPath(
  code: string,
  action: 'join' | 'start' | 'answer' | 'leave' | 'live',
) {
  return `/rooms/${encodeURIComponent(code)}/${action}`;
}

function postRoomRequest(backend: BackendService | null, path: string, body: object) {
  return requestJson(backend, { method: 'POST', path, body }, roomSnapshotSchema);
}

export function createRoom(backend: BackendService | null, request: CreateRoomRequest) {
  return postRoomRequest(backend, '/rooms', request);
}

export function joinRoom(backend: BackendService | null, code: string, request: JoinRoomRequest) {
  return postRoomRequest(backend, buildRoomPath(code, 'join'), request);
}

export function startGame(backend: BackendService | null, code: string, deviceId: string) {
  return postRoomRequest(backend, buildRoomPath(code, 'start'), { deviceId });
}

export function sendAnswer(backend: BackendService | null, code: string, request: AnswerRequest) {
  return postRoomRequest(backend, buildRoomPath(code, 'answer'), request);
}

export function leaveRoom(backend: BackendService | null, code: string, deviceId: string) {
  return postRoomRequest(backend, buildRoomPath(code, 'leave'), { deviceId });
}

export function checkBackendHealth(backend: BackendService | null) {
  return requestJson(backend, { method: 'GET', path: '/health' }, z.object({}));
}
