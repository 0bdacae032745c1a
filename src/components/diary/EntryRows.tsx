import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatDayHeading } from '@/lib/diary/dates';
import type { DiaryRow } from '@/lib/diary/listRows';
import { getNigerianDate } from '@/lib/format/wallClock';

import { EntryCard } from './EntryCard';

type Props = {
  rows: DiaryRow[];
  nowEpochMs: number;
  header?: ReactElement;
  emptyState: ReactElement;
};

export function EntryRows({ rows, nowEpochMs, header, emptyState }: Props) {
  const currentDate = getNigerianDate(nowEpochMs);
  return (
    <VirtualList
      testID="diary-rows"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <GroupTitle title={formatDayHeading(row.date, currentDate)} />
        ) : (
          <EntryCard entry={row.entry} nowEpochMs={nowEpochMs} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
