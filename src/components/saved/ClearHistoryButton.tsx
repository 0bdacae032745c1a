import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/context/ConfirmContext';
import { useSavedItems, useSavedMutation } from '@/hooks/saved/useSavedItems';
import { clearHistory } from '@/lib/saved/history';

export function ClearHistoryButton() {
  const requestConfirmation = useConfirm();
  const { data: items } = useSavedItems('history');
  const { mutate: deleteHistory } = useSavedMutation('history', clearHistory);

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: 'Clear your history?',
      message: 'Coram will forget what you read and where you stopped. This can’t be undone.',
      confirmLabel: 'Clear all',
      isDestructive: true,
    });
    if (isConfirmed) deleteHistory();
  }

  if (!items?.length) return null;
  return <Button variant="text" label="Clear history" onPress={() => void confirmClearing()} />;
}
