import type { ReactNode } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { StackHeader } from '@/components/ui/StackHeader';
import { useEntrySnapshot } from '@/hooks/diary/useDiaryQueries';
import type { DiaryEntry } from '@/lib/diary/entry';

import { MissingEntry } from './MissingEntry';

type Props = { entryId: string; children: (entry: DiaryEntry) => ReactNode };

/** Renders `children`, which include their own header, once the entry has been read. */
export function EntryLoader({ entryId, children }: Props) {
  const query = useEntrySnapshot(entryId);
  if (query.data) return children(query.data);
  return (
    <>
      <StackHeader title="Court date" />
      <QueryView query={query}>{() => <MissingEntry />}</QueryView>
    </>
  );
}
