import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { getDefinitionSource, listTerms, TERM_PAGE_SIZE } from '@/lib/dictionary/terms';
import { getDocument, getInstrument } from '@/lib/library/documents';
import { summarizeStatus } from '@/lib/reader/instrumentStatus';

export const dictionaryQueryKeys = {
  terms: (prefix: string) => ['library', 'terms', prefix] as const,
  source: (sectionId: string) => ['library', 'definitionSource', sectionId] as const,
};

export function useTermsQuery(prefix: string) {
  const library = useLibrary();
  return useInfiniteQuery({
    queryKey: dictionaryQueryKeys.terms(prefix),
    queryFn: ({ pageParam }) => listTerms(library, prefix, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) => (page.length === TERM_PAGE_SIZE ? page.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function useDefinitionSourceQuery(sectionId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: dictionaryQueryKeys.source(sectionId),
    async queryFn() {
      const source = await getDefinitionSource(library, sectionId);
      if (source === null) return null;
      const document = await getDocument(library, source.documentId);
      const instrument = await getInstrument(library, source.documentId);
      return {
        ...source,
        statusSummary: summarizeStatus(document?.status ?? null, instrument?.copy ?? null),
      };
    },
  });
}
