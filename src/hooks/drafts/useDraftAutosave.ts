import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { saveCounselDetails } from '@/lib/drafts/counsel';
import { saveDraft } from '@/lib/drafts/drafts';
import type { OpenedDraft } from '@/lib/drafts/openDraft';

import type { DraftForm, DraftFormValues } from './useDraftForm';
import { useDraftMutation } from './useDraftQueries';

const SAVE_INTERVAL_MS = 800;

export type SaveStatus = 'new' | 'saved' | 'failed';

/** Saves while the user types, and at once when the editor closes or the app leaves the foreground. */
export function useDraftAutosave(
  form: DraftForm,
  { draft, isNew, unsavedCounselKeys }: OpenedDraft,
) {
  const [status, setStatus] = useState<SaveStatus>(isNew ? 'new' : 'saved');
  const { mutate } = useDraftMutation(
    async (userDatabase, formValues: DraftFormValues, nowEpochMs) => {
      await saveDraft(userDatabase, { ...draft, ...formValues }, nowEpochMs);
      const counselEntries = unsavedCounselKeys.flatMap((key) => {
        const value = formValues.values[key];
        return typeof value === 'string' ? [[key, value]] : [];
      });
      if (counselEntries.length > 0)
        await saveCounselDetails(userDatabase, Object.fromEntries(counselEntries), nowEpochMs);
    },
  );

  function saveNow(onSaved?: () => void) {
    mutate(form.getValues(), {
      onSuccess() {
        setStatus('saved');
        onSaved?.();
      },
      onError: () => setStatus('failed'),
    });
  }
  const saveChanges = useEffectEvent(() => saveNow());

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | null = null;
    let submittedJson = JSON.stringify(form.getValues());
    function flushChanges() {
      if (timeoutId !== null) clearTimeout(timeoutId);
      timeoutId = null;
      // The form also reports values when a field mounts, which must not create or touch a draft.
      const currentJson = JSON.stringify(form.getValues());
      if (currentJson !== submittedJson) saveChanges();
      submittedJson = currentJson;
    }
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        timeoutId = timeoutId ?? setTimeout(flushChanges, SAVE_INTERVAL_MS);
      },
    });
    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushChanges();
    };
  }, [form]);

  return { status, saveNow };
}
