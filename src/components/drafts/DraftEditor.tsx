import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { type SaveStatus, useDraftAutosave } from '@/hooks/drafts/useDraftAutosave';
import { useDraftExport } from '@/hooks/drafts/useDraftExport';
import { useDraftForm, useRenderedDraft } from '@/hooks/drafts/useDraftForm';
import { useScrollTargets } from '@/hooks/drafts/useScrollTargets';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import type { OpenedDraft } from '@/lib/drafts/openDraft';
import { spacing } from '@/theme';

import { DocumentPreview } from './DocumentPreview';
import { DraftFields } from './DraftFields';
import { DraftTools } from './DraftTools';

/** Neither can be a field's path. */
const FORM_TARGET = '#form';
const PREVIEW_TARGET = '#preview';

const STATUS_LABELS: Record<SaveStatus, string> = {
  new: 'Saves as you type',
  saved: 'Saved in My drafts',
  failed: 'Changes not saved',
};

type Props = { openedDraft: OpenedDraft };

export function DraftEditor({ openedDraft }: Props) {
  const { draft } = openedDraft;
  const showToast = useToast();
  const { device } = useServices();
  const form = useDraftForm(draft);
  const { document, activeFields } = useRenderedDraft(form, draft);
  const { status, saveNow } = useDraftAutosave(form, openedDraft);
  const { scrollViewRef, contentRef, registerTarget, scrollToTarget } = useScrollTargets();
  const { startExport, pendingFormat } = useDraftExport(form, draft, {
    saveDraft: saveNow,
    scrollToField: scrollToTarget,
  });

  useLeaveConfirmation(status === 'failed', 'Your latest changes couldn’t be saved on this phone.');

  function confirmSave() {
    device.playHaptic('success');
    showToast({ message: 'Draft saved' });
  }

  return (
    <>
      <StackHeader title={draft.template.title} subtitle={STATUS_LABELS[status]}>
        <IconButton
          icon="eye-outline"
          label="Go to preview"
          onPress={() => scrollToTarget(PREVIEW_TARGET)}
        />
        <Button variant="text" label="Save" onPress={() => saveNow(confirmSave)} />
      </StackHeader>
      <ScrollContent ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <View ref={(view) => registerTarget(FORM_TARGET, view)}>
            <DraftTools draft={draft} form={form} />
          </View>
          <FormTextField
            control={form.control}
            name="title"
            label="Draft title"
            hint="Names the draft and its exported file."
          />
          <DraftFields
            form={form}
            template={draft.template}
            fields={activeFields}
            registerTarget={registerTarget}
          />
          <View ref={(view) => registerTarget(PREVIEW_TARGET, view)}>
            <GroupTitle
              title="Preview"
              action={{ label: 'Back to form', onPress: () => scrollToTarget(FORM_TARGET) }}
            />
            <DocumentPreview document={document} />
          </View>
        </View>
      </ScrollContent>
      <ActionBar>
        <Button
          variant="secondary"
          label="Export Word"
          isBusy={pendingFormat === 'docx'}
          isDisabled={pendingFormat !== null}
          onPress={() => startExport('docx')}
        />
        <Button
          label="Export PDF"
          isBusy={pendingFormat === 'pdf'}
          isDisabled={pendingFormat !== null}
          onPress={() => startExport('pdf')}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
