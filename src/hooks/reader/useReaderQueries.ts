import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { LibraryDocument } from '@contracts/library';

import { useLibrary } from '@/context/LibraryContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { getDocument, getInstrument, getSection } from '@/lib/library/documents';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import type { CitationBuilder, CitationTarget } from '@/lib/reader/citation';
import { searchContents } from '@/lib/reader/contents';
import { findOpeningAnchor } from '@/lib/reader/readerAnchor';
import type { ReaderRow } from '@/lib/reader/readerRows';
import { listRowLinks } from '@/lib/reader/rowLinks';

/** Resolves once per mount, because the resume point changes while the user reads. */
export function useReaderOpeningQuery(location: ReaderLocation) {
  const library = useLibrary();
  const userDatabase = useUserDatabase();
  const mountId = useId();
  return useQuery({
    queryKey: ['library', 'reader', 'opening', mountId, location],
    queryFn: async () => {
      const [document, anchor] = await Promise.all([
        getDocument(library, location.documentId),
        findOpeningAnchor({ library, userDatabase }, location),
      ]);
      return document && { document, anchor };
    },
    gcTime: 0,
  });
}

export function useInstrumentQuery(documentId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'reader', 'instrument', documentId],
    queryFn: () => getInstrument(library, documentId),
  });
}

/** Returns the links in each of the row's texts. */
export function useRowLinksQuery(row: ReaderRow) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'reader', 'links', row.section.id, row.rowIndex],
    queryFn: () => listRowLinks(library, row),
    gcTime: 0,
  });
}

export function useContentsQuery(document: LibraryDocument, input: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'reader', 'contents', document.id, input],
    queryFn: () => searchContents(library, document, input),
    placeholderData: keepPreviousData,
  });
}

export function useReferencePreviewQuery({ documentId, sectionId }: ReaderLocation) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'reader', 'preview', documentId, sectionId],
    queryFn: async () => ({
      document: await getDocument(library, documentId),
      instrument: await getInstrument(library, documentId),
      section: sectionId ? await getSection(library, sectionId) : null,
    }),
  });
}

export function useCitationQuery(buildCitation: CitationBuilder, target: CitationTarget) {
  const library = useLibrary();
  const { document, section, pinpoint } = target;
  return useQuery({
    queryKey: ['library', 'reader', 'citation', document.id, section?.id, pinpoint],
    queryFn: () => buildCitation(library, target),
    placeholderData: keepPreviousData,
  });
}
