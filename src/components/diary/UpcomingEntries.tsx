import { router } from 'expo-router';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryView } from '@/components/ui/QueryView';
import { Typography } from '@/components/ui/Typography';
import { useUpcomingEntries } from '@/hooks/diary/useDiaryQueries';
import { formatDate, formatFullDate } from '@/lib/diary/dates';
import { joinDetails } from '@/lib/diary/describeEntry';
import { PURPOSE_LABELS } from '@/lib/diary/labels';
import { getNigerianDate, getNigerianTime } from '@/lib/format/wallClock';
import { createThemedStyles, radius, spacing } from '@/theme';

import { openEntryForm, openMatter } from './navigation';

const UPCOMING_ENTRY_COUNT = 3;

const OPEN_DIARY_ACTION = {
  label: 'See all',
  accessibilityLabel: 'See all court dates',
  onPress: () => router.navigate('/diary'),
};

export function UpcomingEntries() {
  const query = useUpcomingEntries(UPCOMING_ENTRY_COUNT);
  return (
    <View>
      <GroupTitle title="Coming up" action={query.data?.length ? OPEN_DIARY_ACTION : undefined} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} hasMargins={false} />}>
        {(entries) =>
          entries.length === 0 ? (
            <ListRow
              isFirst
              isLast
              hasChevron
              icon="calendar-outline"
              title="No court dates ahead"
              subtitle="Add one and your phone will remind you."
              onPress={() => openEntryForm()}
            />
          ) : (
            entries.map((entry, index) => (
              <ListRow
                key={entry.id}
                leading={<DateTile date={getNigerianDate(entry.startEpochMs)} />}
                title={entry.caseTitle}
                titleLineCount={2}
                subtitle={joinDetails([
                  `${formatDate(getNigerianDate(entry.startEpochMs), 'EEE')} ${getNigerianTime(entry.startEpochMs)}`,
                  entry.purpose && PURPOSE_LABELS[entry.purpose],
                  entry.court,
                ])}
                onPress={() => openMatter(entry)}
                {...getRowEdges(index, entries.length)}
              />
            ))
          )
        }
      </QueryView>
    </View>
  );
}

function DateTile({ date }: { date: string }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={formatFullDate(date)} style={styles.tile}>
      <Typography variant="title" color="primary" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'd')}
      </Typography>
      <Typography variant="small" color="primary" maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'MMM').toUpperCase()}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minWidth: 46,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.primaryContainer,
  },
}));
