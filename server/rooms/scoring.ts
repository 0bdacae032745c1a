import type { RoomPlayer, RoundResult } from '@contracts/rooms';

import type { Player, Room } from './room';

const MAXIMUM_POINTS = 1000;
const MINIMUM_POINTS = 500;
const MS_PER_POINT = 20;

type Totals = Omit<RoomPlayer, 'rank'>;

/** Returns the points for a correct answer. */
export function calculateAnswerScore(msTaken: number): number {
  return Math.max(MINIMUM_POINTS, MAXIMUM_POINTS - Math.floor(msTaken / MS_PER_POINT));
}

/** Returns one result for each closed round. Without `player`, each is unanswered. */
export function listRoundResults(room: Room, player: Player | undefined): RoundResult[] {
  const answersByIndex = player && room.answers[player.id];
  return room.questions.slice(0, room.closedRoundCount).map((question, index) => {
    const answer = answersByIndex?.[index];
    if (!answer) return { index, question, choice: null, msTaken: null, points: 0 };
    const { choice, msTaken } = answer;
    const points = choice === question.correctIndex ? calculateAnswerScore(msTaken) : 0;
    return { index, question, choice, msTaken, points };
  });
}

function calculateTotals(room: Room, player: Player): Totals {
  const results = listRoundResults(room, player);
  return {
    id: player.id,
    name: player.name,
    isHost: player.deviceId === room.hostId,
    hasLeft: player.hasLeft,
    score: results.reduce((sum, { points }) => sum + points, 0),
    correctCount: results.filter(({ points }) => points > 0).length,
    totalAnswerMs: results.reduce((sum, { msTaken }) => sum + (msTaken ?? room.timings.roundMs), 0),
    lastPoints: results.at(-1)?.points ?? 0,
  };
}

function compareTotals(first: Totals, second: Totals): number {
  return second.score - first.score || first.totalAnswerMs - second.totalAnswerMs;
}

export function rankPlayers(room: Room): RoomPlayer[] {
  const sortedTotals = room.players
    .map((player) => calculateTotals(room, player))
    .sort(compareTotals);
  return sortedTotals.map((totals) => ({
    ...totals,
    rank: 1 + sortedTotals.findIndex((other) => compareTotals(other, totals) === 0),
  }));
}
