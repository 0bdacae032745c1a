import type { DraftValues } from '@contracts/templates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { Sheet } from '@/components/ui/Sheet';
import { useToast } from '@/context/ToastContext';
import type { DraftForm } from '@/hooks/drafts/useDraftForm';
import { hasReusableCaption } from '@/lib/drafts/captions';
import type { Draft } from '@/lib/drafts/drafts';
import { sizes } from '@/theme';

import { CaptionList } from './CaptionList';
import { TemplateNotes } from './TemplateNotes';
import { WorkedExample } from './WorkedExample';

type SheetName = 'notes' | 'example' | 'captions';

type Props = { draft: Draft; form: DraftForm };

export function DraftTools({ draft, form }: Props) {
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheetName(null);

  function setValues(values: DraftValues) {
    const shouldValidate = form.getFieldState('values').invalid;
    for (const [key, value] of Object.entries(values))
      form.setValue(`values.${key}`, value, { shouldValidate });
  }

  function applyCaption(captionValues: DraftValues) {
    const currentValues = structuredClone(form.getValues('values'));
    const replacedEntries = Object.entries(currentValues).filter(([key]) => key in captionValues);
    setValues(captionValues);
    closeSheet();
    showToast({
      message: 'Caption copied',
      action: { label: 'Undo', onPress: () => setValues(Object.fromEntries(replacedEntries)) },
    });
  }

  return (
    <View style={styles.fullWidth}>
      <PillRow>
        {hasReusableCaption(draft.template) && (
          <Pill
            icon="copy-outline"
            label="Reuse a caption"
            onPress={() => setOpenSheetName('captions')}
          />
        )}
        <Pill
          icon="book-outline"
          label="Rules and notes"
          onPress={() => setOpenSheetName('notes')}
        />
        <Pill
          icon="school-outline"
          label="Worked example"
          onPress={() => setOpenSheetName('example')}
        />
      </PillRow>
      <Sheet title="Rules and notes" isOpen={openSheetName === 'notes'} onClose={closeSheet}>
        <TemplateNotes template={draft.template} onNavigate={closeSheet} />
      </Sheet>
      <Sheet
        isTall
        title="Worked example"
        isOpen={openSheetName === 'example'}
        onClose={closeSheet}
      >
        <WorkedExample template={draft.template} />
      </Sheet>
      <Sheet title="Reuse a caption" isOpen={openSheetName === 'captions'} onClose={closeSheet}>
        <CaptionList draft={draft} onChoose={applyCaption} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -sizes.screenMargin },
});
