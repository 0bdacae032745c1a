import { router } from 'expo-router';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryView } from '@/components/ui/QueryView';
import { useSavedItems } from '@/hooks/saved/useSavedItems';

import { SavedRow } from './SavedRow';

const RECENT_ITEM_COUNT = 5;

const SEE_ALL_ACTION = {
  label: 'See all',
  accessibilityLabel: 'See all history',
  onPress: () => router.push({ pathname: '/saved', params: { tab: 'history' } }),
};

export function RecentlyRead() {
  const query = useSavedItems('history', { limit: RECENT_ITEM_COUNT });
  return (
    <View>
      <GroupTitle title="Recently read" action={query.data?.length ? SEE_ALL_ACTION : undefined} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} hasMargins={false} />}>
        {(items) =>
          items.length === 0 ? (
            <ListRow
              isFirst
              isLast
              hasChevron
              icon="time-outline"
              title="Nothing read yet"
              subtitle="Open something in the Library and it will wait here, where you stopped."
              onPress={() => router.navigate('/library')}
            />
          ) : (
            items.map((item, index) => (
              <SavedRow
                key={item.id}
                kind="history"
                item={item}
                {...getRowEdges(index, items.length)}
              />
            ))
          )
        }
      </QueryView>
    </View>
  );
}
