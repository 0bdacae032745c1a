import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirm } from '@/context/ConfirmContext';
import {
  useDeleteUserDataMutation,
  useExportUserDataMutation,
  useImportUserDataMutation,
} from '@/hooks/settings/useUserDataMutations';

import { TransferRow } from './TransferRow';

function describeProgress(ratio: number | null, activeLabel: string, finalLabel: string) {
  if (ratio === null) return null;
  return { ratio, label: ratio < 1 ? `${activeLabel} · ${Math.floor(ratio * 100)}%` : finalLabel };
}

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
      <TransferRow
        isFirst
        icon="share-outline"
        title="Export my data"
        subtitle="Your phone’s backups leave Coram out, so keep a copy."
        progress={describeProgress(
          exportMutation.progressRatio,
          'Preparing the file',
          'Finishing…',
        )}
        onPress={isBusy ? undefined : () => exportMutation.mutate()}
      />
      <TransferRow
        icon="download-outline"
        title="Import my data"
        subtitle="Adds the contents of an export to this phone."
        progress={describeProgress(
          importMutation.progressRatio,
          'Checking the file',
          'Saving your records…',
        )}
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
