import { router } from 'expo-router';

import { IconButton } from './IconButton';

/** A screen opened by a deep link has no history, so it returns to Home. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type Props = { onPress?: () => void };

export function BackButton({ onPress = navigateBack }: Props) {
  return <IconButton icon="chevron-back" label="Back" onPress={onPress} />;
}
