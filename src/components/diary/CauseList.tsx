import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useShareCauseListMutation } from '@/hooks/diary/useDiaryMutations';
import { useEntriesInRange } from '@/hooks/diary/useDiaryQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  formatWeek,
  getDayRange,
  getWeekStart,
  getWorkingWeekStart,
  shiftDays,
} from '@/lib/diary/dates';
import { buildDayRows, groupByDay } from '@/lib/diary/listRows';
import { getNigerianDate } from '@/lib/format/wallClock';
import { sizes, spacing } from '@/theme';

import { EntryRows } from './EntryRows';
import { PeriodSwitcher } from './PeriodSwitcher';

type Props = { initialDate?: string };

export function CauseList({ initialDate }: Props) {
  const nowEpochMs = useCurrentTime();
  const [weekStart, setWeekStart] = useState(() =>
    initialDate ? getWeekStart(initialDate) : getWorkingWeekStart(getNigerianDate(nowEpochMs)),
  );
  const query = useEntriesInRange(getDayRange(weekStart, daysInWeek));
  const shareMutation = useShareCauseListMutation(weekStart);
  const entries = query.data ?? [];

  return (
    <>
      <View style={styles.switcher}>
        <PeriodSwitcher
          title={formatWeek(weekStart)}
          unit="week"
          onStep={(direction) => setWeekStart(shiftDays(weekStart, direction * daysInWeek))}
        />
      </View>
      <View style={styles.list}>
        <QueryView query={query}>
          {() => (
            <EntryRows
              key={weekStart}
              rows={groupByDay(entries).flatMap(buildDayRows)}
              nowEpochMs={nowEpochMs}
              emptyState={
                <EmptyState
                  icon="calendar-outline"
                  title="Nothing fixed that week"
                  message="Use the arrows to choose another week."
                />
              }
            />
          )}
        </QueryView>
      </View>
      <ActionBar>
        <Button
          label="Share as PDF"
          icon="share-outline"
          isDisabled={entries.length === 0}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(entries)}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingLeft: sizes.screenMargin, paddingRight: spacing.xs },
  list: { flex: 1, overflow: 'hidden' },
});
