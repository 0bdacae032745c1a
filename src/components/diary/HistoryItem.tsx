import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { useRetryReminderMutation } from '@/hooks/diary/useDiaryMutations';
import { formatDate } from '@/lib/diary/dates';
import { describeOutcome, joinDetails } from '@/lib/diary/describeEntry';
import { type DiaryEntry, isReminderMissing } from '@/lib/diary/entry';
import { REQUESTER_LABELS } from '@/lib/diary/labels';
import { getNigerianDate, getNigerianTime } from '@/lib/format/wallClock';
import { createThemedStyles, radius, spacing } from '@/theme';

import { EntryHeading } from './EntryHeading';
import { openAdjournmentForm, openEntryForm } from './navigation';
import { ReminderStatus } from './ReminderStatus';

type Props = {
  entry: DiaryEntry;
  /** False when the notes were carried over unchanged to the next entry. */
  hasOwnNotes: boolean;
  /** True for the matter's first date, where the timeline ends. */
  isOldest: boolean;
  nowEpochMs: number;
};

export function HistoryItem({ entry, hasOwnNotes, isOldest, nowEpochMs }: Props) {
  const styles = useStyles();
  const retryMutation = useRetryReminderMutation();
  const isOpen = entry.disposition === null;
  const title = formatDate(getNigerianDate(entry.startEpochMs), 'EEE, d MMMM yyyy');

  function renderStatus() {
    if (!isOpen) return <Typography variant="bodyMedium">{describeOutcome(entry)}</Typography>;
    if (!isReminderMissing(entry, nowEpochMs))
      return <ReminderStatus entry={entry} nowEpochMs={nowEpochMs} />;
    return (
      <Notice
        icon="notifications-off-outline"
        message="This date’s reminder is not set."
        action={{ label: 'Set it', onPress: () => retryMutation.mutate(entry.id) }}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.marker, isOpen && styles.openMarker]} />
        {!isOldest && <View style={styles.line} />}
      </View>
      <Card style={styles.card}>
        <EntryHeading title={title} entry={entry} nowEpochMs={nowEpochMs} />
        <Typography variant="caption" color="textSecondary">
          {joinDetails([getNigerianTime(entry.startEpochMs), entry.court])}
        </Typography>
        {renderStatus()}
        {entry.requestedBy && (
          <Typography variant="caption" color="textSecondary">
            {REQUESTER_LABELS[entry.requestedBy]}
          </Typography>
        )}
        {entry.outcomeNotes !== '' && <Typography selectable>{entry.outcomeNotes}</Typography>}
        {hasOwnNotes && entry.notes !== '' && <Typography selectable>{entry.notes}</Typography>}
        <View style={styles.actions}>
          <Pill
            label="Edit"
            icon="create-outline"
            onPress={() => openEntryForm({ entryId: entry.id })}
          />
          {!isOpen && <Pill label="Edit outcome" onPress={() => openAdjournmentForm(entry)} />}
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  track: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xl },
  marker: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  openMarker: { borderColor: colors.primary, backgroundColor: colors.primary },
  // The negative margin extends the line to the next row's marker.
  line: {
    flex: 1,
    width: 2,
    marginBottom: spacing.xs - spacing.xl,
    backgroundColor: colors.border,
  },
  card: { flex: 1, paddingBottom: spacing.sm, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
