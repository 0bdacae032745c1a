import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { type DiaryEntry, isReminderMissing } from '@/lib/diary/entry';
import { REMINDER_LABELS } from '@/lib/diary/labels';
import { spacing } from '@/theme';

type Props = { entry: DiaryEntry; nowEpochMs: number };

function getReminderStatus({ entry, nowEpochMs }: Props) {
  const { startEpochMs, alarmOffsetMinutes } = entry;
  if (startEpochMs <= nowEpochMs)
    return { icon: 'time-outline', label: 'No outcome yet', color: 'textSecondary' } as const;
  if (alarmOffsetMinutes !== null) {
    const label = REMINDER_LABELS[alarmOffsetMinutes];
    return { icon: 'notifications-outline', label, color: 'textSecondary' } as const;
  }
  return isReminderMissing(entry, nowEpochMs)
    ? ({ icon: 'notifications-off-outline', label: 'Reminder not set', color: 'warning' } as const)
    : ({
        icon: 'notifications-off-outline',
        label: 'No reminder',
        color: 'textSecondary',
      } as const);
}

/** Shows the reminder that the calendar holds, which may differ from the one that was chosen. */
export function ReminderStatus(props: Props) {
  const { icon, label, color } = getReminderStatus(props);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Typography variant="caption" color={color} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  label: { flexShrink: 1 },
});
