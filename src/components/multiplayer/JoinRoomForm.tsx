import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useJoinRoomMutation } from '@/hooks/multiplayer/useRoomQueries';
import { roomCodeSchema } from '@/lib/multiplayer/roomCode';
import { fonts } from '@/theme';

import { buildRoomHref } from './navigation';
import { RoomErrorCard } from './RoomErrorCard';

const formSchema = z.object({ code: roomCodeSchema });

type Props = { displayName: string };

export function JoinRoomForm({ displayName }: Props) {
  const { mutate, error, isPending, isSuccess } = useJoinRoomMutation(displayName);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });

  function submitForm() {
    void handleSubmit(({ code }) =>
      mutate(code, { onSuccess: (room) => router.replace(buildRoomHref(room.code)) }),
    )();
  }

  return (
    <>
      <ScrollContent>
        <FormTextField
          control={control}
          name="code"
          label="Room code"
          hint="Type the host’s code, or paste the whole invitation."
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          maxFontSizeMultiplier={1.3}
          onSubmitEditing={submitForm}
          style={styles.code}
        />
        {error && <RoomErrorCard error={error} onRetry={submitForm} />}
      </ScrollContent>
      <ActionBar>
        <Button label="Join" isBusy={isPending || isSuccess} onPress={submitForm} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semiBold, fontSize: 28, letterSpacing: 6, textAlign: 'center' },
});
