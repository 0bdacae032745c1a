import { useLocalSearchParams } from 'expo-router';

import { DocumentReader } from '@/components/reader/DocumentReader';
import { ReaderSkeleton } from '@/components/reader/ReaderSkeleton';
import { TextlessDocument } from '@/components/reader/TextlessDocument';
import { UnavailableItem } from '@/components/saved/UnavailableItem';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useReaderOpeningQuery } from '@/hooks/reader/useReaderQueries';
import { parseReaderParameters } from '@/lib/reader/readerParameters';

export default function ReaderRoute() {
  const location = parseReaderParameters(useLocalSearchParams());
  const query = useReaderOpeningQuery(location);

  if (!query.data) {
    return (
      <ScreenFrame>
        <StackHeader title="Reader" />
        <QueryView query={query} skeleton={<ReaderSkeleton />}>
          {() => <UnavailableItem />}
        </QueryView>
      </ScreenFrame>
    );
  }

  const { document, anchor } = query.data;
  if (document.sectionCount === 0) return <TextlessDocument document={document} />;
  return <DocumentReader document={document} location={location} openingAnchor={anchor} />;
}
