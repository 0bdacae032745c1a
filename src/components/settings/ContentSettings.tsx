import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { useLibraryState } from '@/context/LibraryContext';

export function ContentSettings() {
  const libraryState = useLibraryState();
  if (libraryState.status !== 'ready') return null;
  return (
    <View>
      <GroupTitle title="Content" />
      <ListRow
        isFirst
        isLast
        icon="albums-outline"
        title="Content version"
        subtitle={`Edition ${libraryState.version}`}
      />
    </View>
  );
}
