import { displayNameSchema } from '@contracts/rooms';
import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSettings } from '@/context/SettingsContext';

type Props = { title: string; Form: ComponentType<{ displayName: string }> };

/** A deep link can arrive without a display name, which the menu then asks for. */
export function RoomEntryScreen({ title, Form }: Props) {
  const displayName = displayNameSchema.safeParse(useSettings().settings.displayName).data;
  if (!displayName) return <Redirect href="/multiplayer" />;
  return (
    <ScreenFrame>
      <StackHeader title={title} subtitle={`Playing as ${displayName}`} />
      <Form displayName={displayName} />
    </ScreenFrame>
  );
}
