import type { Template } from '@contracts/templates';
import { useEffect, useState } from 'react';
import { type FieldErrors, type Resolver, set, useForm, type UseFormReturn } from 'react-hook-form';

import type { Draft } from '@/lib/drafts/drafts';
import { renderDraft, validateDraft } from '@/lib/drafts/renderDraft';

export type DraftFormValues = Pick<Draft, 'title' | 'values'>;
export type DraftForm = UseFormReturn<DraftFormValues>;

const RENDER_DELAY_MS = 250;

function createResolver(template: Template): Resolver<DraftFormValues> {
  return (formValues) => {
    const fieldErrors = validateDraft(template, formValues.values);
    if (fieldErrors.length === 0) return { values: formValues, errors: {} };
    const errors: FieldErrors<DraftFormValues> = {};
    for (const { path, message } of fieldErrors)
      set(errors, `values.${path}`, { type: 'validate', message });
    return { values: {}, errors };
  };
}

export function useDraftForm({ title, values, template }: Draft): DraftForm {
  return useForm<DraftFormValues>({
    defaultValues: { title, values },
    resolver: createResolver(template),
    shouldFocusError: false,
  });
}

/** Renders the document when typing pauses, so that a keystroke redraws its own field only. */
export function useRenderedDraft(form: DraftForm, { template, values }: Draft) {
  const [renderedDraft, setRenderedDraft] = useState(() => renderDraft(template, values));
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(
          () => setRenderedDraft(renderDraft(template, form.getValues('values'))),
          RENDER_DELAY_MS,
        );
      },
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [form, template]);
  return renderedDraft;
}
