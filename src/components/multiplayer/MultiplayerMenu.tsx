import { SUBJECTS } from '@contracts/questions';
import { displayNameSchema, MAXIMUM_NAME_LENGTH, MINIMUM_NAME_LENGTH } from '@contracts/rooms';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { FormTextField } from '@/components/form/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSettings } from '@/context/SettingsContext';
import { useActiveRoom } from '@/hooks/multiplayer/useRoomQueries';

import { GameIntroduction } from './GameIntroduction';
import { buildRoomHref } from './navigation';

const formSchema = z.object({ displayName: displayNameSchema });

export function MultiplayerMenu() {
  const { settings, updateSettings } = useSettings();
  const { data: activeRoom } = useActiveRoom();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: settings.displayName ?? '' },
  });

  function saveNameAndNavigate(href: '/multiplayer/create' | '/multiplayer/join') {
    void handleSubmit(({ displayName }) => {
      updateSettings({ displayName });
      Keyboard.dismiss();
      router.navigate(href);
    })();
  }

  return (
    <ScrollContent>
      {activeRoom && (
        <Notice
          tone="primary"
          icon="play-circle-outline"
          message={`You are still in room ${activeRoom.code}, ${SUBJECTS[activeRoom.subject].title}.`}
          action={{
            label: 'Return',
            onPress: () => router.navigate(buildRoomHref(activeRoom.code)),
          }}
        />
      )}
      {/* First, so that the keyboard cannot cover it on a small screen. */}
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        isRequired
        hint={`${MINIMUM_NAME_LENGTH} to ${MAXIMUM_NAME_LENGTH} characters. Other players see it.`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View>
        <ListRow
          isFirst
          hasChevron
          icon="add-circle-outline"
          title="Create room"
          subtitle="Choose a subject and share the code"
          onPress={() => saveNameAndNavigate('/multiplayer/create')}
        />
        <ListRow
          isLast
          hasChevron
          icon="enter-outline"
          title="Join room"
          subtitle="Enter a friend’s code"
          onPress={() => saveNameAndNavigate('/multiplayer/join')}
        />
      </View>
      <GameIntroduction />
    </ScrollContent>
  );
}
