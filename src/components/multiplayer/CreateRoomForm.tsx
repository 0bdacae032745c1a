import type { SubjectId } from '@contracts/questions';
import { MAXIMUM_PLAYER_COUNT, ROOM_QUESTION_COUNT } from '@contracts/rooms';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { SUBJECT_OPTIONS } from '@/components/study/subjectOptions';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SelectField } from '@/components/ui/SelectField';
import { useCreateRoomMutation } from '@/hooks/multiplayer/useRoomQueries';

import { buildRoomHref } from './navigation';
import { RoomErrorCard } from './RoomErrorCard';

type Props = { displayName: string };

export function CreateRoomForm({ displayName }: Props) {
  const [subject, setSubject] = useState<SubjectId>('civil');
  const { mutate, error, isPending, isSuccess } = useCreateRoomMutation(displayName);

  function submitForm() {
    mutate(subject, { onSuccess: ({ code }) => router.replace(buildRoomHref(code)) });
  }

  return (
    <>
      <ScrollContent>
        <SelectField
          label="Subject"
          hint={`${ROOM_QUESTION_COUNT} of its shorter questions, drawn at random.`}
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={setSubject}
        />
        {error && <RoomErrorCard error={error} onRetry={submitForm} />}
        <View>
          <ListRow
            isFirst
            icon="share-social-outline"
            title="Share the code"
            subtitle={`Up to ${MAXIMUM_PLAYER_COUNT - 1} others can join. The room closes after 30 minutes.`}
          />
          <ListRow
            isLast
            icon="play-outline"
            title="Start when everyone is in"
            subtitle="Keep Coram open as you play. If the host leaves, the game ends."
          />
        </View>
      </ScrollContent>
      <ActionBar>
        <Button label="Create" isBusy={isPending || isSuccess} onPress={submitForm} />
      </ActionBar>
    </>
  );
}
