import { SUBJECTS } from '@contracts/questions';
import type { RoomSnapshot, Round } from '@contracts/rooms';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AnswerOptions } from '@/components/study/AnswerOptions';
import { QuestionStem } from '@/components/study/QuestionStem';
import { Badge } from '@/components/ui/Badge';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/ServicesContext';
import { useRemainingMs } from '@/hooks/multiplayer/useRemainingMs';
import { formatCount } from '@/lib/format/numbers';
import type { RoomConnection } from '@/lib/multiplayer/roomConnection';
import { findViewer } from '@/lib/multiplayer/standings';
import { spacing } from '@/theme';

import { CountdownRing } from './CountdownRing';
import { RoundHeader } from './RoundHeader';
import { StatusLine } from './StatusLine';

const ANSWER_STATUSES = {
  open: { icon: 'flash-outline', message: 'Your first tap is your answer' },
  sending: { icon: 'paper-plane-outline', message: 'Sending your answer…' },
  accepted: { icon: 'lock-closed-outline', message: 'Answer in. Waiting for the others' },
  expired: { icon: 'timer-outline', message: 'Time’s up' },
} as const;

type Props = {
  room: RoomSnapshot;
  round: Round;
  localChoice: number | null;
  connection: RoomConnection;
};

export function LiveRound({ room, round, localChoice, connection }: Props) {
  const { device } = useServices();
  const remainingMs = useRemainingMs(round.endsAt, connection.getServerTime);
  const acceptedChoice = room.viewer?.choice ?? null;
  const status = getAnswerStatus();

  useEffect(() => AccessibilityInfo.announceForAccessibility(round.stem), [round.stem]);

  function getAnswerStatus() {
    if (acceptedChoice !== null) return 'accepted';
    if (remainingMs === 0) return 'expired';
    return localChoice === null ? 'open' : 'sending';
  }

  function selectOption(optionIndex: number) {
    connection.submitAnswer(optionIndex);
    device.playHaptic('selection');
  }

  return (
    <>
      <RoundHeader roundIndex={round.index}>
        <CountdownRing remainingMs={remainingMs} durationMs={round.endsAt - round.startedAt} />
      </RoundHeader>
      <ScrollContent>
        <View style={styles.badges}>
          <Badge label={SUBJECTS[room.subject].title} />
          <Badge label={formatCount(findViewer(room)?.score ?? 0, 'point')} tone="warning" />
        </View>
        <QuestionStem stem={round.stem} />
        <AnswerOptions
          options={round.options}
          selectedIndex={acceptedChoice ?? localChoice}
          correctIndex={null}
          onSelect={status === 'open' ? selectOption : undefined}
        />
      </ScrollContent>
      <StatusLine {...ANSWER_STATUSES[status]} />
    </>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
