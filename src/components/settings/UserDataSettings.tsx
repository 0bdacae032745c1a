import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/context/ConfirmContext';
import {
  useDeleteUserDataMutation,
  useExportUserDataMutation,
  useImportUserDataMutation,
} from '@/hooks/settings/useUserDataMutations';

export function UserDataSettings() {
  const requestConfirmation = useConfirm();
  const exportMutation = useExportUserDataMutation();
  const importMutation = useImportUserDataMutation();
  const deleteMutation = useDeleteUserDataMutation();
  const isBusy = exportMutation.isPending || importMutation.isPending || deleteMutation.isPending;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all your data?',
      message:
        'Everything you have saved in Coram on this phone will go, with your settings. This cannot be undone. The library stays.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  return (
    <View>
      <GroupTitle title="Your data" />
      <ListRow
        isFirst
        icon="share-outline"
        title="Export my data"
        subtitle={
          exportMutation.isPending
            ? 'Preparing the file…'
            : 'Your phone’s backups leave Coram out, so keep a copy.'
        }
        onPress={isBusy ? undefined : () => exportMutation.mutate()}
      />
      <ListRow
        icon="download-outline"
        title="Import my data"
        subtitle={
          importMutation.isPending ? 'Importing…' : 'Adds the contents of an export to this phone.'
        }
        onPress={isBusy ? undefined : () => importMutation.mutate()}
      />
      <ListRow
        isLast
        isDestructive
        icon="trash-outline"
        title="Delete my data"
        onPress={isBusy ? undefined : () => void confirmDeletion()}
      />
    </View>
  );
}
