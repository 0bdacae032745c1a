import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { describeOutcome, describeSitting } from '@/lib/diary/describeEntry';
import { type DiaryEntry, isAwaitingDate } from '@/lib/diary/entry';
import { sizes, spacing } from '@/theme';

import { EntryHeading } from './EntryHeading';
import { openAdjournmentForm, openMatter } from './navigation';
import { ReminderStatus } from './ReminderStatus';

type Props = { entry: DiaryEntry; nowEpochMs: number };

export function EntryCard({ entry, nowEpochMs }: Props) {
  const isOpen = entry.disposition === null;
  const actionLabel = isOpen ? 'Adjourn' : 'Fix a date';
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openMatter(entry)} style={styles.summary}>
        <EntryHeading title={entry.caseTitle} entry={entry} nowEpochMs={nowEpochMs} />
        <Typography variant="caption" color="textSecondary">
          {describeSitting(entry)}
        </Typography>
      </Touchable>
      <View style={styles.footer}>
        {isOpen ? (
          <ReminderStatus entry={entry} nowEpochMs={nowEpochMs} />
        ) : (
          <Typography variant="caption" style={styles.outcome}>
            {describeOutcome(entry)}
          </Typography>
        )}
        {(isOpen || isAwaitingDate(entry)) && (
          <Touchable
            aria-label={`${actionLabel}: ${entry.caseTitle}`}
            onPress={() => openAdjournmentForm(entry)}
            style={styles.action}
          >
            <Typography variant="captionStrong" color="primary">
              {actionLabel}
            </Typography>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const CARD_PADDING = 14;

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: spacing.sm },
  summary: { gap: 3, paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: CARD_PADDING,
  },
  outcome: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.sm, paddingRight: CARD_PADDING },
  action: { marginLeft: 'auto', justifyContent: 'center', paddingHorizontal: CARD_PADDING },
});
