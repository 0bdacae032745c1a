import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Typography } from '@/components/ui/Typography';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/lib/diary/describeEntry';
import type { DiaryEntry } from '@/lib/diary/entry';
import { spacing } from '@/theme';

import { HistoryItem } from './HistoryItem';
import { MissingEntry } from './MissingEntry';
import { openAdjournmentForm } from './navigation';

type Props = {
  /** The matter's last entry comes first. */
  entries: DiaryEntry[];
};

export function MatterHistory({ entries }: Props) {
  const nowEpochMs = useCurrentTime();
  const [lastEntry] = entries;
  if (lastEntry === undefined) return <MissingEntry />;

  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <HistoryItem
            entry={item}
            hasOwnNotes={item.notes !== entries[index - 1]?.notes}
            isOldest={index === entries.length - 1}
            nowEpochMs={nowEpochMs}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <Typography selectable variant="lawHeading" role="heading">
              {lastEntry.caseTitle}
            </Typography>
            <Typography selectable color="textSecondary">
              {joinDetails([lastEntry.suitNumber, lastEntry.court])}
            </Typography>
            <GroupTitle title="History" />
          </View>
        }
      />
      {lastEntry.disposition !== 'ended' && (
        <ActionBar>
          <Button
            label={lastEntry.disposition === null ? 'Adjourn' : 'Fix a date'}
            onPress={() => openAdjournmentForm(lastEntry)}
          />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
