import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '@/context/ConfirmContext';

/** While `hasUnsavedChanges` is true, any back navigation asks first, Android's back button included. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean, message: string) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave without saving?',
      message,
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
