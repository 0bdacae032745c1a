import type { RoomSnapshot } from '@contracts/rooms';

import { BackendError } from '@/lib/api/BackendError';
import { leaveRoom, sendAnswer, startGame } from '@/lib/api/roomsApi';
import { createStore } from '@/lib/createStore';

import { type FatalErrorCode, openLiveSocket, type RoomIdentity } from './liveSocket';
import { createServerClock } from './serverClock';

const INITIAL_BACKOFF_MS = 500;
export const MAXIMUM_BACKOFF_MS = 4000;
export const ANSWER_RETRY_INTERVAL_MS = 1000;

export type RoomState = {
  /** `disconnected` lasts through automatic retries. `closed` is terminal. */
  status: 'connecting' | 'connected' | 'disconnected' | 'closed';
  room: RoomSnapshot | null;
  /** The choice made on this phone in the current round, whether or not the server has it. */
  localChoice: number | null;
  fatalError: BackendError | null;
};

export type RoomConnection = ReturnType<typeof createRoomConnection>;

/** The jitter spreads out the reconnections of players who lost the same network. */
function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(MAXIMUM_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}

/** One player's live view of a room. It has no side effects until `openConnection` is called. */
export function createRoomConnection(identity: RoomIdentity) {
  const { backend, code, deviceId } = identity;
  const store = createStore<RoomState>({
    status: 'connecting',
    room: null,
    localChoice: null,
    fatalError: null,
  });
  const clock = createServerClock();
  let closeSocket: (() => void) | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let answerRetryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function updateState(changes: Partial<RoomState>) {
    store.setState({ ...store.getState(), ...changes });
  }

  /** Releases the socket and every timer. `openConnection` resumes. */
  function suspendConnection() {
    closeSocket?.();
    clearTimeout(reconnectTimer);
    clearTimeout(answerRetryTimer);
  }

  function closeConnection(fatalErrorCode?: FatalErrorCode) {
    suspendConnection();
    updateState({
      status: 'closed',
      fatalError: fatalErrorCode ? new BackendError(fatalErrorCode) : null,
    });
  }

  function applySnapshot(room: RoomSnapshot) {
    clock.recordServerTime(room.serverTime);
    const { status, room: currentRoom, localChoice } = store.getState();
    if (status === 'closed' || (currentRoom && room.revision < currentRoom.revision)) return;
    const isSameRound = room.round?.index === currentRoom?.round?.index;
    updateState({ room, localChoice: isSameRound ? localChoice : null });
    if (room.state === 'finished') closeConnection();
  }

  function openSocket() {
    closeSocket = openLiveSocket(identity, {
      onRoundTrip: clock.recordRoundTrip,
      onSnapshot(room) {
        failureCount = 0;
        applySnapshot(room);
        if (store.getState().status !== 'closed') updateState({ status: 'connected' });
      },
      onDisconnect(fatalErrorCode) {
        if (fatalErrorCode) return closeConnection(fatalErrorCode);
        reconnectTimer = setTimeout(openSocket, calculateBackoffMs(failureCount));
        failureCount += 1;
        updateState({ status: 'disconnected' });
      },
    });
  }

  /** Opens a new socket at once, in place of the current one or of a scheduled retry. */
  function openConnection() {
    if (store.getState().status === 'closed') return;
    suspendConnection();
    failureCount = 0;
    updateState({ status: 'connecting' });
    openSocket();
    deliverAnswer();
  }

  /** Returns null once the window has passed or the server holds this player's answer. */
  function getAnswerableIndex(): number | null {
    const { status, room } = store.getState();
    if (status === 'closed' || !room?.round || room.round.result || room.viewer?.choice !== null)
      return null;
    return clock.getServerTime() < room.round.endsAt ? room.round.index : null;
  }

  /** The request is idempotent, so it is repeated on a timer even while an earlier one is pending. */
  function deliverAnswer() {
    clearTimeout(answerRetryTimer);
    const index = getAnswerableIndex();
    const choice = store.getState().localChoice;
    if (index === null || choice === null) return;
    answerRetryTimer = setTimeout(deliverAnswer, ANSWER_RETRY_INTERVAL_MS);
    sendAnswer(backend, code, { deviceId, index, choice }).then(
      applySnapshot,
      (error: BackendError) => {
        if (error.code === 'not_a_player' && store.getState().status !== 'closed')
          closeConnection(error.code);
      },
    );
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getServerTime: clock.getServerTime,
    openConnection,
    suspendConnection,

    startGame: async () => applySnapshot(await startGame(backend, code, deviceId)),

    /** Only the first choice of a round counts. */
    submitAnswer(choice: number) {
      if (getAnswerableIndex() === null || store.getState().localChoice !== null) return;
      updateState({ localChoice: choice });
      deliverAnswer();
    },

    /** Succeeds offline too: the server then times out a host, and scores a guest as absent. */
    async leaveRoom() {
      closeConnection();
      await leaveRoom(backend, code, deviceId).catch(() => {});
    },
  };
}
