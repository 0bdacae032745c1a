import { useLocalSearchParams } from 'expo-router';

import { AdjournmentForm } from '@/components/diary/AdjournmentForm';
import { EntryLoader } from '@/components/diary/EntryLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';

export default function AdjournRoute() {
  const { entryId = '' } = useLocalSearchParams<{ entryId?: string }>();
  return (
    <ScreenFrame>
      <EntryLoader entryId={entryId}>{(entry) => <AdjournmentForm entry={entry} />}</EntryLoader>
    </ScreenFrame>
  );
}
