import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useLibrary } from '@/context/LibraryContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getNigerianDate } from '@/lib/format/wallClock';
import { getAttempt, listUnfinishedAttempts } from '@/lib/study/attemptStore';
import { getReviewQueue } from '@/lib/study/reviewSchedule';
import { listPastAttempts, listTopicProgress } from '@/lib/study/statistics';
import { listTopics } from '@/lib/study/topics';

export const STUDY_KEY = ['user', 'study'] as const;

export function useStudyDatabases() {
  return { library: useLibrary(), userDatabase: useUserDatabase() };
}

export function useTopics() {
  const library = useLibrary();
  return useQuery({ queryKey: ['library', 'study', 'topics'], queryFn: () => listTopics(library) });
}

export function useTopicProgress() {
  const databases = useStudyDatabases();
  return useQuery({
    queryKey: [...STUDY_KEY, 'topicProgress'],
    queryFn: () => listTopicProgress(databases),
  });
}

export function useStudyOverview() {
  const databases = useStudyDatabases();
  const date = getNigerianDate(useCurrentTime());
  return useQuery({
    queryKey: [...STUDY_KEY, 'overview', date],
    queryFn: async () => ({
      unfinishedAttempts: await listUnfinishedAttempts(databases.userDatabase),
      reviewQueue: await getReviewQueue(databases, Date.now()),
      topicProgress: await listTopicProgress(databases),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useStatistics() {
  const databases = useStudyDatabases();
  return useQuery({
    queryKey: [...STUDY_KEY, 'statistics'],
    queryFn: async () => ({
      attempts: await listPastAttempts(databases.userDatabase),
      topicProgress: await listTopicProgress(databases),
    }),
  });
}

/** Reads once per mount. The quiz session owns the state from then on, so nothing invalidates it. */
export function useStoredAttempt(attemptId: string) {
  const userDatabase = useUserDatabase();
  const mountId = useId();
  return useQuery({
    queryKey: ['quizAttempt', mountId, attemptId],
    queryFn: () => getAttempt(userDatabase, attemptId),
    gcTime: 0,
  });
}
