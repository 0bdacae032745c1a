import { navigateBack } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';

export function UnavailableItem() {
  return (
    <EmptyState
      icon="help-outline"
      tone="neutral"
      title="Item no longer available"
      message="It isn’t in this edition of the library. Your notes are still in Saved."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
