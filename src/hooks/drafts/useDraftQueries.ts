import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useLibrary } from '@/context/LibraryContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useUserDatabase } from '@/context/UserDatabaseContext';
import { listReusableCaptions } from '@/lib/drafts/captions';
import { getCounselDetails } from '@/lib/drafts/counsel';
import {
  deleteDraft,
  type Draft,
  type DraftRow,
  duplicateDraft,
  listDrafts,
  restoreDraft,
} from '@/lib/drafts/drafts';
import { type DraftLocation, openDraft } from '@/lib/drafts/openDraft';
import { listTemplates } from '@/lib/drafts/templates';
import type { SqlDatabase } from '@/services/types';

const DRAFTS_QUERY_KEY = ['user', 'drafts'] as const;

export function useTemplates() {
  const library = useLibrary();
  return useQuery({ queryKey: ['library', 'templates'], queryFn: () => listTemplates(library) });
}

export function useDrafts() {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DRAFTS_QUERY_KEY, 'list'],
    queryFn: () => listDrafts(userDatabase),
  });
}

export function useCounselDetails() {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: [...DRAFTS_QUERY_KEY, 'counsel'],
    queryFn: () => getCounselDetails(userDatabase),
    gcTime: 0,
  });
}

export function useReusableCaptions(draft: Draft) {
  const userDatabase = useUserDatabase();
  return useQuery({
    queryKey: ['reusableCaptions', draft.id],
    queryFn: () => listReusableCaptions(userDatabase, draft),
    gcTime: 0,
  });
}

/** Uncached and outside 'user' and 'library', so that no refresh replaces what is being typed. */
export function useOpenedDraft(location: DraftLocation) {
  const library = useLibrary();
  const userDatabase = useUserDatabase();
  const { device } = useServices();
  const [newDraftId] = useState(() => device.createUuid());
  const draftId = location.draftId ?? newDraftId;
  return useQuery({
    queryKey: ['draftEditor', draftId],
    queryFn: () => openDraft({ library, userDatabase }, { ...location, draftId }),
    gcTime: 0,
  });
}

/** Runs `writeChange` after any earlier write to the drafts, then refreshes the drafts' queries. */
export function useDraftMutation<Input>(
  writeChange: (userDatabase: SqlDatabase, input: Input, nowEpochMs: number) => Promise<void>,
) {
  const userDatabase = useUserDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'drafts' },
    mutationFn: (input: Input) => writeChange(userDatabase, input, Date.now()),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY }),
  });
}

export function useDraftActions() {
  const showToast = useToast();
  const { device } = useServices();
  const restoreMutation = useDraftMutation<DraftRow>(restoreDraft);
  const deleteMutation = useDraftMutation(async (userDatabase, id: string) => {
    const row = await deleteDraft(userDatabase, id);
    if (row === null) return;
    showToast({
      message: 'Draft deleted',
      action: { label: 'Undo', onPress: () => restoreMutation.mutate(row) },
    });
  });
  const duplicateMutation = useDraftMutation(async (userDatabase, id: string, nowEpochMs) => {
    await duplicateDraft(userDatabase, id, { id: device.createUuid(), nowEpochMs });
    showToast({ message: 'Draft duplicated' });
  });
  return { deleteDraft: deleteMutation.mutate, duplicateDraft: duplicateMutation.mutate };
}
