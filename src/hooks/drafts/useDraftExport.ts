import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { Draft } from '@/lib/drafts/drafts';
import { exportDraft, type ExportFormat } from '@/lib/drafts/exportDraft';
import { validateDraft } from '@/lib/drafts/renderDraft';
import { describeError } from '@/lib/errors/describeError';
import { formatCount } from '@/lib/format/numbers';

import type { DraftForm } from './useDraftForm';

type Callbacks = { saveDraft: () => void; scrollToField: (path: string) => void };

export function useDraftExport(
  form: DraftForm,
  draft: Draft,
  { saveDraft, scrollToField }: Callbacks,
) {
  const { sharing, device } = useServices();
  const showToast = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (format: ExportFormat) =>
      exportDraft(sharing, { ...draft, ...form.getValues() }, format),
    meta: { hasOwnErrorMessage: true },
    onError: (error) =>
      showToast({ message: `The file wasn’t exported. ${describeError(error)}`, isError: true }),
  });

  function showErrors() {
    const errors = validateDraft(draft.template, form.getValues('values'));
    device.playHaptic('error');
    showToast({
      message: `Check ${formatCount(errors.length, 'highlighted field')} to export.`,
      isError: true,
    });
    if (errors[0]) scrollToField(errors[0].path);
  }

  function startExport(format: ExportFormat) {
    void form.handleSubmit(() => {
      saveDraft();
      mutate(format);
    }, showErrors)();
  }

  return { startExport, pendingFormat: isPending ? variables : null };
}
