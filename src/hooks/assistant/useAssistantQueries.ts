import { useQuery } from '@tanstack/react-query';

import { useLibrary } from '@/context/LibraryContext';
import { useSettings } from '@/context/SettingsContext';
import { answerQuestion } from '@/lib/assistant/answerQuestion';
import { getGuideSummary } from '@/lib/assistant/guides';
import { suggestSearchTerms } from '@/lib/assistant/suggestSearchTerms';

export function useAnswerQuery(question: string) {
  const library = useLibrary();
  const { homeState } = useSettings().settings;
  return useQuery({
    queryKey: ['library', 'assistant', 'answer', question, homeState],
    queryFn: () => answerQuestion(library, question, homeState),
  });
}

export function useSearchTermsQuery(question: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'assistant', 'searchTerms', question],
    queryFn: () => suggestSearchTerms(library, question),
  });
}

export function useGuideSummaryQuery(sectionId: string) {
  const library = useLibrary();
  return useQuery({
    queryKey: ['library', 'assistant', 'guide', sectionId],
    queryFn: () => getGuideSummary(library, sectionId),
  });
}
