import { ROOM_QUESTION_COUNT, type RoomSnapshot, type RoundResult } from '@contracts/rooms';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useRemainingMs } from '@/hooks/multiplayer/useRemainingMs';
import type { RoomConnection } from '@/lib/multiplayer/roomConnection';
import { findViewer, formatRank } from '@/lib/multiplayer/standings';

import { RoundHeader } from './RoundHeader';
import { RoundVerdict } from './RoundVerdict';
import { Standings } from './Standings';
import { StatusLine } from './StatusLine';

type Props = {
  room: RoomSnapshot;
  result: RoundResult;
  nextAt: number;
  localChoice: number | null;
  connection: RoomConnection;
};

export function Leaderboard({ room, result, nextAt, localChoice, connection }: Props) {
  const secondCount = Math.ceil(useRemainingMs(nextAt, connection.getServerTime) / 1000);
  const nextLabel = result.index === ROOM_QUESTION_COUNT - 1 ? 'Final result' : 'Next question';
  const countdown = secondCount > 0 ? `${nextLabel} in ${secondCount}` : `${nextLabel}…`;
  const viewer = findViewer(room);
  return (
    <>
      <RoundHeader roundIndex={result.index} />
      <ScrollContent>
        <RoundVerdict result={result} localChoice={localChoice} />
        <View>
          <GroupTitle title="Leaderboard" />
          <Standings room={room} />
        </View>
      </ScrollContent>
      <StatusLine
        icon="play-forward-outline"
        message={viewer ? `You’re ${formatRank(viewer.rank)} · ${countdown}` : countdown}
      />
    </>
  );
}
