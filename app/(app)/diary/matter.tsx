import { useLocalSearchParams } from 'expo-router';

import { MatterHistory } from '@/components/diary/MatterHistory';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMatterEntries } from '@/hooks/diary/useDiaryQueries';

export default function MatterRoute() {
  const { matterId = '' } = useLocalSearchParams<{ matterId?: string }>();
  const query = useMatterEntries(matterId);
  return (
    <ScreenFrame>
      <StackHeader title="Matter" />
      <QueryView query={query}>{(entries) => <MatterHistory entries={entries} />}</QueryView>
    </ScreenFrame>
  );
}
