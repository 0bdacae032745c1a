import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { navigateBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useConfirm } from '@/context/ConfirmContext';
import { useDeleteEntryMutation, useSaveEntryMutation } from '@/hooks/diary/useDiaryMutations';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { formatFullDate } from '@/lib/diary/dates';
import type { DiaryEntry } from '@/lib/diary/entry';
import { buildEntryFormValues, entryFormSchema } from '@/lib/diary/forms';
import { getNigerianDate } from '@/lib/format/wallClock';

import { RecentCourts } from './RecentCourts';
import { ScheduleFields } from './ScheduleFields';

type Props = {
  /** Null for a new entry. */
  entry: DiaryEntry | null;
  initialDate?: string;
};

export function EntryForm({ entry, initialDate }: Props) {
  const requestConfirmation = useConfirm();
  const saveMutation = useSaveEntryMutation(entry?.id);
  const deleteMutation = useDeleteEntryMutation();
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: buildEntryFormValues(entry, initialDate),
  });
  const { control, formState, handleSubmit, setFocus, setValue } = form;
  const court = useWatch({ control, name: 'court' });
  const isSaved = saveMutation.isSuccess;
  const isDeleted = deleteMutation.isSuccess;

  useLeaveConfirmation(
    formState.isDirty && !isSaved && !isDeleted,
    'What you entered for this date will be lost.',
  );
  useEffect(() => {
    if (isSaved) navigateBack();
    // The screen beneath may be the deleted entry's matter.
    else if (isDeleted) router.dismissAll();
  }, [isSaved, isDeleted]);

  function submitForm() {
    Keyboard.dismiss();
    void handleSubmit((details) => saveMutation.mutate(details))();
  }

  async function confirmDeletion({ id, caseTitle, startEpochMs }: DiaryEntry) {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this date?',
      message: `${caseTitle} on ${formatFullDate(getNigerianDate(startEpochMs))} will go, with its notes and reminder.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <FormProvider {...form}>
      <StackHeader title={entry ? 'Edit court date' : 'New court date'}>
        {entry && (
          <IconButton
            icon="trash-outline"
            label="Delete date"
            color="error"
            onPress={() => void confirmDeletion(entry)}
          />
        )}
      </StackHeader>
      <ScrollContent>
        <FormTextField
          isRequired
          control={control}
          name="caseTitle"
          label="Case title"
          placeholder="Claimant v Defendant"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('suitNumber')}
        />
        <FormTextField
          control={control}
          name="suitNumber"
          label="Suit number"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('court')}
        />
        <FormTextField
          isRequired
          control={control}
          name="court"
          label="Court"
          placeholder="Court and division"
          autoCapitalize="words"
        />
        {court === '' && (
          <RecentCourts
            onSelect={(value) =>
              setValue('court', value, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
        <ScheduleFields entryId={entry?.id} />
        <FormTextField multiline control={control} name="notes" label="Notes" />
      </ScrollContent>
      <ActionBar>
        <Button label="Save" isBusy={saveMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </FormProvider>
  );
}
