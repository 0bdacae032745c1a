import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { deleteAttempt } from '@/lib/study/attemptStore';
import { type QuizRequest, startAttempt } from '@/lib/study/startAttempt';

import { STUDY_KEY, useStudyDatabases } from './useStudyQueries';

const START_MUTATION_KEY = ['study', 'start'];

export function buildAttemptHref(attemptId: string) {
  return { pathname: '/study/attempt/[attemptId]', params: { attemptId } } as const;
}

/** `startQuiz` stores a new attempt and opens it. A call made while one is starting is ignored. */
export function useQuizStart(navigationMethod: 'push' | 'replace' = 'push') {
  const databases = useStudyDatabases();
  const queryClient = useQueryClient();
  const { device } = useServices();
  const { mutate, isPending } = useMutation({
    mutationKey: START_MUTATION_KEY,
    async mutationFn(request: QuizRequest) {
      const attemptId = device.createUuid();
      await startAttempt(databases, request, attemptId);
      router[navigationMethod](buildAttemptHref(attemptId));
    },
  });

  function startQuiz(request: QuizRequest) {
    if (queryClient.isMutating({ mutationKey: START_MUTATION_KEY }) === 0) mutate(request);
  }
  return { startQuiz, isStarting: isPending };
}

/** Returns `requestDeletion`, which asks first. */
export function useAttemptDeletion(onDeleted?: () => void) {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirm();
  const { mutate } = useMutation({
    mutationFn: (attemptId: string) => deleteAttempt(userDatabase, attemptId),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: STUDY_KEY });
      onDeleted?.();
    },
  });

  return async function requestDeletion(attemptId: string) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this attempt?',
      message: 'Its answers will be deleted and won’t count in your stats.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(attemptId);
  };
}
