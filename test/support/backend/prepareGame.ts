import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { OPTION_COUNT, type Question } from '@contracts/questions';
import type { RoomSnapshot, Round, ServerMessage } from '@contracts/rooms';

import type { Transport } from './transport';

const RETRY_DELAY_MS = 100;
const MAXIMUM_ATTEMPT_COUNT = 300;

type GameOptions = {
  /** One for each instance. After a failure a player moves to the next. */
  transports: Transport[];
  /** The room's ten questions, all of one subject. */
  questions: Question[];
  playerCount: number;
  getAnswerDelayMs(): number;
  onMessage?(message: ServerMessage): void;
  onAnswer?(latencyMs: number): void;
};

/** An acknowledged answer, with the bounds within which the server must have timed it. */
type SentAnswer = { choice: number; minimumMs: number; maximumMs: number };

/** A player who reconnects and repeats requests, and answers two questions in three correctly. */
function createPlayer(options: GameOptions, playerIndex: number) {
  const { transports, questions } = options;
  const deviceId = randomUUID();
  const answers: Promise<SentAnswer | null>[] = [];
  let failureCount = 0;

  const getTransport = () => transports[(playerIndex + failureCount) % transports.length]!;

  async function waitForRetry() {
    failureCount += 1;
    if (failureCount > MAXIMUM_ATTEMPT_COUNT) {
      throw new Error(`Server unreachable: failureCount=${failureCount}`);
    }
    await sleep(RETRY_DELAY_MS);
  }

  /** Resolves to null for `round_closed`, and rejects for any other refusal. */
  async function sendCommand(path: string, fields: object = {}): Promise<RoomSnapshot | null> {
    const body = { deviceId, name: `Player ${playerIndex + 1}`, ...fields };
    while (true) {
      const request = getTransport().sendRequest({ method: 'POST', path, body });
      const response = await request.catch(() => null);
      if (response && response.status < 300) return response.body as RoomSnapshot;
      if (response && response.status !== 503) {
        if ((response.body as { error: string }).error === 'round_closed') return null;
        throw new Error(`Request refused: path=${path}, body=${JSON.stringify(response.body)}`);
      }
      await waitForRetry();
    }
  }

  async function sendAnswer(code: string, { index, startedAt }: Round) {
    const offset = (index + playerIndex) % 3 === 0 ? 1 : 0;
    const choice = (questions[index]!.correctIndex + offset) % OPTION_COUNT;
    const delayMs = options.getAnswerDelayMs();
    await sleep(delayMs);
    const startMs = performance.now();
    const room = await sendCommand(`/rooms/${code}/answer`, { index, choice });
    options.onAnswer?.(performance.now() - startMs);
    // Timers and stored times are both rounded to the millisecond.
    return room && { choice, minimumMs: delayMs - 2, maximumMs: room.serverTime - startedAt };
  }

  /** Resolves to the finished room, or to null when the socket closes first. */
  function playOnSocket(code: string, onConnected: () => void) {
    return new Promise<RoomSnapshot | null>((resolve, reject) => {
      const socket = getTransport().openSocket(`/rooms/${code}/live`, {
        onOpen: () => socket.send(JSON.stringify({ type: 'identify', deviceId })),
        onMessage(text) {
          const message: ServerMessage = JSON.parse(text);
          options.onMessage?.(message);
          if (!('room' in message)) return;
          onConnected();
          const { round, state } = message.room;
          if (round && !round.result) {
            (answers[round.index] ??= sendAnswer(code, round)).catch(reject);
          }
          if (state !== 'finished') return;
          resolve(message.room);
          socket.close();
        },
        onClose: () => resolve(null),
      });
    });
  }

  /** Recalculates the score from the player's own record and the specification's formula. */
  async function checkScore({ review, players, viewer, finishReason }: RoomSnapshot) {
    const sentAnswers = await Promise.all(answers);
    const points = questions.map(({ correctIndex }, index) => {
      const answer = sentAnswers[index];
      if (answer?.choice !== correctIndex) return 0;
      const msTaken = review[index]?.msTaken ?? NaN;
      if (msTaken < answer.minimumMs || msTaken > answer.maximumMs) return NaN;
      return Math.max(500, 1000 - Math.floor(msTaken / 20));
    });
    const expectedScore = points.reduce((sum, value) => sum + value);
    const score = players.find(({ id }) => id === viewer?.playerId)?.score;
    return {
      isScoreCorrect: finishReason === 'completed' && score === expectedScore,
      missedAnswerCount: questions.length - sentAnswers.filter(Boolean).length,
    };
  }

  async function playUntilFinished(code: string, onConnected: () => void) {
    while (true) {
      const finishedRoom = await playOnSocket(code, onConnected);
      if (finishedRoom) return checkScore(finishedRoom);
      await waitForRetry();
    }
  }

  return { sendCommand, playUntilFinished };
}

/** Fills a room with connected players. Returns a function that plays it to the end. */
export async function prepareGame(options: GameOptions) {
  const { questions, playerCount } = options;
  const players = Array.from({ length: playerCount }, (_, index) => createPlayer(options, index));
  const host = players[0]!;
  const roomFields = { subject: questions[0]!.subject, questionIds: questions.map(({ id }) => id) };
  const { code } = (await host.sendCommand('/rooms', roomFields))!;

  const results: ReturnType<typeof host.playUntilFinished>[] = [];
  for (const player of players) {
    await player.sendCommand(`/rooms/${code}/join`);
    await new Promise<void>((resolve, reject) => {
      const result = player.playUntilFinished(code, resolve);
      result.catch(reject);
      results.push(result);
    });
  }

  return async function playGame() {
    await host.sendCommand(`/rooms/${code}/start`);
    return Promise.all(results);
  };
}
