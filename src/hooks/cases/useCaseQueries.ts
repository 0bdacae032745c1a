import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { listCases } from '@/lib/cases/caseDirectory';
import { getCase, getStanding } from '@/lib/cases/caseRecords';
import { type CitationRequest, countCitingCases, listLinkedCases } from '@/lib/cases/citator';
import { type CaseFilter, filterCases } from '@/lib/cases/filterCases';
import { readJudgment } from '@/lib/cases/judgments';
import {
  getPrincipleSource,
  getTopic,
  listPrinciples,
  listSubjects,
  listTopics,
} from '@/lib/cases/principles';
import { getDocument, getSection } from '@/lib/library/documents';
import { parseContentLink } from '@/lib/library/readerLocation';

export function useCasesQuery(filter: CaseFilter) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'list', filter],
    queryFn: () => filterCases(library, filter),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function useCaseYearsQuery() {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'years'],
    queryFn: async () => [...new Set((await listCases(library)).map(({ year }) => year))],
  });
}

export function useCaseQuery(caseId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'record', caseId],
    queryFn: () => getCase(library, caseId),
  });
}

export function useStandingQuery(caseId: string, sectionId: string | null) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'standing', caseId, sectionId],
    queryFn: () => getStanding(library, caseId, sectionId),
  });
}

export function useJudgmentQuery(caseId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'judgment', caseId],
    queryFn: async () => ({
      record: await getCase(library, caseId),
      paragraphs: await readJudgment(library, caseId),
    }),
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useSubjectsQuery() {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'subjects'],
    queryFn: () => listSubjects(library),
  });
}

export function useTopicsQuery(subjectId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'topics', subjectId],
    queryFn: () => listTopics(library, subjectId),
  });
}

export function useTopicPrinciplesQuery(topicId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'principles', topicId],
    queryFn: async () => ({
      topic: await getTopic(library, topicId),
      principles: await listPrinciples(library, topicId),
    }),
  });
}

export function usePrincipleSourceQuery(sectionId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'principleSource', sectionId],
    queryFn: () => getPrincipleSource(library, sectionId),
  });
}

export function useLinkedCasesQuery(request: CitationRequest) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'linked', request],
    queryFn: () => listLinkedCases(library, request),
  });
}

/** Names a case or a section: "Section 36 · Constitution 1999". */
export function useSubjectNameQuery(subjectId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'subjectName', subjectId],
    queryFn: async () => {
      const document = await getDocument(library, parseContentLink(subjectId).documentId);
      const section = await getSection(library, subjectId);
      return [section?.label, document?.shortTitle].filter(Boolean).join(' · ');
    },
  });
}

export function useCitingCaseCountQuery(sectionId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'cases', 'citingCount', sectionId],
    queryFn: () => countCitingCases(library, sectionId),
  });
}
