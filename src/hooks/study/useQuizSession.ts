import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { describeError } from '@/lib/errors/describeError';
import type { Attempt } from '@/lib/study/attempt';
import { createQuizSession } from '@/lib/study/quizSession';

import { STUDY_KEY } from './useStudyQueries';

export function useQuizSession(attempt: Attempt) {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [session] = useState(() =>
    createQuizSession({
      userDatabase,
      attempt,
      onError: (error) =>
        showToast({ message: `That wasn’t saved. ${describeError(error)}`, isError: true }),
    }),
  );
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isFinished = state.status === 'finished';

  useEffect(() => {
    if (isFinished) return;
    const stopWatching = session.watchDeadline();
    // Runs when the attempt finishes or its screen closes, which is when other screens can differ.
    return () => {
      stopWatching();
      void session
        .waitForWrites()
        .then(() => queryClient.invalidateQueries({ queryKey: STUDY_KEY }));
    };
  }, [session, queryClient, isFinished]);

  return { session, state };
}
