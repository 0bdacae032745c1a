import { router, useLocalSearchParams } from 'expo-router';

import { ClearHistoryButton } from '@/components/saved/ClearHistoryButton';
import { SavedList } from '@/components/saved/SavedList';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { savedKindSchema } from '@/lib/saved/savedItems';

const TAB_OPTIONS = [
  { value: 'favourites', label: 'Favourites' },
  { value: 'bookmarks', label: 'Bookmarks' },
  { value: 'notes', label: 'Notes' },
  { value: 'history', label: 'History' },
] as const;

export default function SavedRoute() {
  const kind = savedKindSchema.catch('favourites').parse(useLocalSearchParams().tab);
  return (
    <ScreenFrame>
      <StackHeader title="Saved">{kind === 'history' && <ClearHistoryButton />}</StackHeader>
      <PillGroup
        isScrollable
        label="Saved items"
        options={TAB_OPTIONS}
        value={kind}
        onChange={(tab) => router.setParams({ tab })}
      />
      <SavedList key={kind} kind={kind} />
    </ScreenFrame>
  );
}
