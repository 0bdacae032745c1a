import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { countLibraryContent, listTextSources } from '@/lib/library/coverage';
import {
  countRulesByJurisdiction,
  type CourtRuleFilter,
  listActs,
  listCourtRules,
} from '@/lib/library/instrumentLists';

export const libraryQueryKeys = {
  acts: (titleFilter: string) => ['library', 'acts', titleFilter] as const,
  courtRules: (filter: CourtRuleFilter) => ['library', 'courtRules', filter] as const,
  ruleCounts: ['library', 'ruleCounts'] as const,
  coverage: ['library', 'coverage'] as const,
};

export function useActsQuery(titleFilter: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: libraryQueryKeys.acts(titleFilter),
    queryFn: () => listActs(library, titleFilter),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function useCourtRulesQuery(filter: CourtRuleFilter) {
  const library = useLibrary();
  return useQuery({
    queryKey: libraryQueryKeys.courtRules(filter),
    queryFn: () => listCourtRules(library, filter),
  });
}

export function useRuleCountsQuery() {
  const library = useLibrary();
  return useQuery({
    queryKey: libraryQueryKeys.ruleCounts,
    queryFn: () => countRulesByJurisdiction(library),
  });
}

export function useCoverageQuery() {
  const library = useLibrary();
  return useQuery({
    queryKey: libraryQueryKeys.coverage,
    queryFn: async () => ({
      counts: await countLibraryContent(library),
      ruleCounts: await countRulesByJurisdiction(library),
      sources: await listTextSources(library),
    }),
  });
}
