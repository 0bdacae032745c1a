import { randomUUID } from 'node:crypto';

import { OPTION_COUNT, type Question, type SubjectId } from '@contracts/questions';
import {
  DEVICE_ID_HEADER,
  type RoomSnapshot,
  roomSnapshotSchema,
  type ServerMessage,
  serverMessageSchema,
} from '@contracts/rooms';

import type { BackendRequest, BackendSocket } from '@/services/backend';

import { selectRoomQuestions } from './readQuestions';
import type { Transport } from './transport';

/**
 * A scripted player who knows the answers to `questions`. A refused request rejects with
 * `{ status, error }`. Every snapshot and event is checked against the contract.
 */
export function createTestPlayer(transport: Transport, questions: Question[], name: string) {
  const deviceId = randomUUID();
  const messages: ServerMessage[] = [];
  const messageListeners = new Set<() => void>();
  let code = '';
  let socket: BackendSocket | undefined;

  async function requestSnapshot(request: BackendRequest): Promise<RoomSnapshot> {
    const { status, body } = await transport.sendRequest(request);
    if (status < 300) return roomSnapshotSchema.parse(body);
    const message = `Request refused: path=${request.path}, body=${JSON.stringify(body)}`;
    throw Object.assign(new Error(message), { status, error: (body as { error: string }).error });
  }

  function sendCommand(action: string, fields?: object) {
    const path = `/rooms/${encodeURIComponent(code)}/${action}`;
    return requestSnapshot({ method: 'POST', path, body: { deviceId, ...fields } });
  }

  function getRoom() {
    const headers = { [DEVICE_ID_HEADER]: deviceId };
    return requestSnapshot({ method: 'GET', path: `/rooms/${encodeURIComponent(code)}`, headers });
  }

  /** Resolves to the first matching message at or after `startIndex`, past ones included. */
  function waitForMessage(isMatch: (message: ServerMessage) => unknown, startIndex = 0) {
    return new Promise<ServerMessage>((resolve) => {
      function checkMessages() {
        const message = messages.slice(startIndex).find(isMatch);
        if (!message) return;
        messageListeners.delete(checkMessages);
        resolve(message);
      }
      messageListeners.add(checkMessages);
      checkMessages();
    });
  }

  async function resolveChoice(choice: number | 'correct' | 'wrong'): Promise<number> {
    if (typeof choice === 'number') return choice;
    const { round } = await getRoom();
    const correctIndex = questions.find(({ stem }) => stem === round?.stem)?.correctIndex ?? 0;
    return choice === 'correct' ? correctIndex : (correctIndex + 1) % OPTION_COUNT;
  }

  return {
    deviceId,
    messages,
    getRoom,
    waitForMessage,

    async createRoom(subject: SubjectId = 'civil') {
      const questionIds = selectRoomQuestions(questions, subject).map(({ id }) => id);
      const body = { deviceId, name, subject, questionIds };
      const room = await requestSnapshot({ method: 'POST', path: '/rooms', body });
      code = room.code;
      return room;
    },

    joinRoom(roomCode: string) {
      code = roomCode;
      return sendCommand('join', { name });
    },
    startGame: () => sendCommand('start'),
    leaveRoom: () => sendCommand('leave'),
    sendAnswer: async (index: number, choice: number | 'correct' | 'wrong') =>
      sendCommand('answer', { index, choice: await resolveChoice(choice) }),

    /** Opens a socket, and resolves to its first message. */
    openSocket() {
      const firstMessage = waitForMessage(() => true, messages.length);
      const newSocket = transport.openSocket(`/rooms/${encodeURIComponent(code)}/live`, {
        onOpen: () => newSocket.send(JSON.stringify({ type: 'identify', deviceId })),
        onMessage(text) {
          messages.push(serverMessageSchema.parse(JSON.parse(text)));
          for (const listener of messageListeners) listener();
        },
        onClose() {},
      });
      socket = newSocket;
      return firstMessage;
    },
    closeSocket: () => socket?.close(),
  };
}
