import { useLocalSearchParams } from 'expo-router';

import { EntryForm } from '@/components/diary/EntryForm';
import { EntryLoader } from '@/components/diary/EntryLoader';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { dateSchema } from '@/lib/diary/forms';

export default function DiaryEntryRoute() {
  const { entryId, date } = useLocalSearchParams<{ entryId?: string; date?: string }>();
  return (
    <ScreenFrame>
      {entryId ? (
        <EntryLoader entryId={entryId}>{(entry) => <EntryForm entry={entry} />}</EntryLoader>
      ) : (
        <EntryForm entry={null} initialDate={dateSchema.safeParse(date).data} />
      )}
    </ScreenFrame>
  );
}
