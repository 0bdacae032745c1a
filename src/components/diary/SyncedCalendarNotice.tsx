import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/context/ConfirmContext';
import { useSettings } from '@/context/SettingsContext';
import { useWithdrawSyncedCalendarConsentMutation } from '@/hooks/diary/useSyncedCalendarConsent';

/** Renders only while `isSyncedCalendarAllowed` is true, with the control that withdraws it. */
export function SyncedCalendarNotice() {
  const { isSyncedCalendarAllowed } = useSettings().settings;
  const requestConfirmation = useConfirm();
  const withdrawMutation = useWithdrawSyncedCalendarConsentMutation();
  if (!isSyncedCalendarAllowed) return null;

  async function confirmWithdrawal() {
    const isConfirmed = await requestConfirmation({
      title: 'Stop using your synced calendar?',
      message: 'Your dates stay in the diary, but their reminders in that calendar are removed.',
      confirmLabel: 'Remove reminders',
      isDestructive: true,
    });
    if (isConfirmed) withdrawMutation.mutate();
  }

  return (
    <Notice
      tone="neutral"
      icon="cloud-outline"
      message="You allow reminders in a synced calendar. They name no party or court."
      action={{ label: 'Stop', onPress: () => void confirmWithdrawal() }}
    />
  );
}
