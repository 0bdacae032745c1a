import { SUBJECTS } from '@contracts/questions';
import type { RoomSnapshot, RoundResult } from '@contracts/rooms';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReviewedQuestion } from '@/components/study/ReviewedQuestion';
import { ActionBar } from '@/components/ui/ActionBar';
import { navigateBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Notice } from '@/components/ui/Notice';
import { StackHeader } from '@/components/ui/StackHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { spacing } from '@/theme';

import { ClosedRoomState } from './ClosedRoomState';
import { Podium } from './Podium';
import { Standings } from './Standings';

const FINISH_MESSAGES = {
  completed: null,
  host_left: 'The host left the room.',
  host_dropped: 'The host lost their connection.',
  expired: 'The room reached its 30-minute limit.',
};

type Props = { room: RoomSnapshot };

export function GameResult({ room }: Props) {
  const listRef = useRef<FlashListRef<RoundResult>>(null);
  const finishMessage = FINISH_MESSAGES[room.finishReason ?? 'completed'];
  if (finishMessage && room.review.length === 0) {
    return <ClosedRoomState title="This game has ended" message={finishMessage} />;
  }
  return (
    <>
      <StackHeader title="Final result" subtitle={SUBJECTS[room.subject].title} />
      <VirtualList
        ref={listRef}
        data={room.review}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item: { index, question, choice } }) => (
          <ReviewedQuestion
            item={{ question, selectedIndex: choice, isFlagged: false }}
            questionNumber={index + 1}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            {finishMessage && <Notice message={finishMessage} />}
            <Podium room={room} />
            <Standings room={room} />
            <GroupTitle title="Review" />
          </View>
        }
      />
      <ActionBar>
        <Button
          label="See answers"
          variant="secondary"
          onPress={() => void listRef.current?.scrollToIndex({ index: 0 })}
        />
        <Button label="Done" onPress={navigateBack} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
