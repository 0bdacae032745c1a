import { ErrorState } from '@/components/ui/ErrorState';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Typography } from '@/components/ui/Typography';
import { useEntriesInRange } from '@/hooks/diary/useDiaryQueries';
import { formatDayHeading, getMonthRange } from '@/lib/diary/dates';
import { buildEntryRow, groupByDay } from '@/lib/diary/listRows';
import { getNigerianDate } from '@/lib/format/wallClock';

import { EntryRows } from './EntryRows';
import { MonthGrid } from './MonthGrid';
import { openCauseList } from './navigation';

type Props = { nowEpochMs: number; selectedDate: string; onSelect: (date: string) => void };

export function MonthView({ nowEpochMs, selectedDate, onSelect }: Props) {
  const query = useEntriesInRange(getMonthRange(selectedDate));
  const currentDate = getNigerianDate(nowEpochMs);
  const days = groupByDay(query.data ?? []);
  const selectedEntries = days.find(({ date }) => date === selectedDate)?.entries ?? [];

  function renderEmptyState() {
    if (query.isPending) return <ListSkeleton rowCount={1} hasMargins={false} />;
    if (query.isError)
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return <Typography color="textSecondary">Nothing is fixed for this day.</Typography>;
  }

  return (
    <EntryRows
      rows={selectedEntries.map(buildEntryRow)}
      nowEpochMs={nowEpochMs}
      emptyState={renderEmptyState()}
      header={
        <>
          <MonthGrid
            selectedDate={selectedDate}
            currentDate={currentDate}
            entryCountsByDate={new Map(days.map(({ date, entries }) => [date, entries.length]))}
            onSelect={onSelect}
          />
          <GroupTitle
            title={formatDayHeading(selectedDate, currentDate)}
            action={{ label: 'Cause list', onPress: () => openCauseList(selectedDate) }}
          />
        </>
      }
    />
  );
}
