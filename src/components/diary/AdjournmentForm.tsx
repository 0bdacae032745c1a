import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { navigateBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SelectField } from '@/components/ui/SelectField';
import { StackHeader } from '@/components/ui/StackHeader';
import { Typography } from '@/components/ui/Typography';
import { useConfirm } from '@/context/ConfirmContext';
import { useAdjournEntryMutation, useClearOutcomeMutation } from '@/hooks/diary/useDiaryMutations';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { formatFullDate } from '@/lib/diary/dates';
import { joinDetails } from '@/lib/diary/describeEntry';
import type { DiaryEntry, Outcome } from '@/lib/diary/entry';
import {
  buildAdjournmentFormValues,
  createAdjournmentFormSchema,
  suggestDisposition,
} from '@/lib/diary/forms';
import {
  DISPOSITION_LABELS,
  listOptions,
  OUTCOME_LABELS,
  REQUESTER_LABELS,
} from '@/lib/diary/labels';
import { getNigerianDate } from '@/lib/format/wallClock';

import { ScheduleFields } from './ScheduleFields';

const OUTCOME_OPTIONS = listOptions(OUTCOME_LABELS);
const DISPOSITION_OPTIONS = listOptions(DISPOSITION_LABELS);
const REQUESTER_OPTIONS = [{ value: null, label: 'Not stated' }, ...listOptions(REQUESTER_LABELS)];

type Props = { entry: DiaryEntry };

/** Records an entry's outcome and, for a matter's last entry, what follows it. */
export function AdjournmentForm({ entry }: Props) {
  const requestConfirmation = useConfirm();
  const adjournMutation = useAdjournEntryMutation(entry.id);
  const clearMutation = useClearOutcomeMutation();
  const form = useForm({
    resolver: zodResolver(createAdjournmentFormSchema(entry)),
    defaultValues: buildAdjournmentFormValues(entry),
  });
  const { control, formState, handleSubmit } = form;
  const { field: outcome, fieldState: outcomeState } = useController({ control, name: 'outcome' });
  const { field: disposition } = useController({ control, name: 'disposition' });
  const { field: requestedBy } = useController({ control, name: 'requestedBy' });
  const isLastEntry = entry.nextStartEpochMs === null;
  const isFinished = adjournMutation.isSuccess || clearMutation.isSuccess;

  useLeaveConfirmation(formState.isDirty && !isFinished, 'The outcome you entered will be lost.');
  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function selectOutcome(value: Outcome | null) {
    if (isLastEntry && suggestDisposition(value) !== suggestDisposition(outcome.value))
      disposition.onChange(suggestDisposition(value));
    outcome.onChange(value);
  }

  function submitForm() {
    Keyboard.dismiss();
    void handleSubmit((adjournment) => adjournMutation.mutate(adjournment))();
  }

  async function confirmClearing() {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this outcome?',
      message: 'The date stays in your diary, without the outcome and its notes.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) clearMutation.mutate(entry.id);
  }

  return (
    <FormProvider {...form}>
      <StackHeader title={entry.disposition === null ? 'Adjourn' : 'Outcome'}>
        {isLastEntry && entry.disposition !== null && (
          <IconButton
            icon="trash-outline"
            label="Remove outcome"
            color="error"
            onPress={() => void confirmClearing()}
          />
        )}
      </StackHeader>
      <ScrollContent>
        <Card>
          <Typography variant="bodyStrong">{entry.caseTitle}</Typography>
          <Typography variant="caption" color="textSecondary">
            {joinDetails([formatFullDate(getNigerianDate(entry.startEpochMs)), entry.court])}
          </Typography>
        </Card>
        <SelectField
          isRequired
          label="What happened"
          options={OUTCOME_OPTIONS}
          value={outcome.value}
          onChange={selectOutcome}
          errorMessage={outcomeState.error?.message}
        />
        {isLastEntry && (
          <View>
            <Typography variant="bodyMedium">What follows</Typography>
            <PillGroup
              label="What follows"
              options={DISPOSITION_OPTIONS}
              value={disposition.value}
              onChange={disposition.onChange}
            />
          </View>
        )}
        {isLastEntry && disposition.value === 'adjourned' && <ScheduleFields entryId={entry.id} />}
        {isLastEntry && disposition.value === 'sineDie' && (
          <Notice
            tone="primary"
            message="The matter will wait under Sine die in your diary until you fix a date."
          />
        )}
        {disposition.value !== 'ended' && (
          <SelectField
            label="Who asked for the adjournment"
            options={REQUESTER_OPTIONS}
            value={requestedBy.value}
            onChange={requestedBy.onChange}
          />
        )}
        <FormTextField multiline control={control} name="outcomeNotes" label="Orders and notes" />
      </ScrollContent>
      <ActionBar>
        <Button label="Save" isBusy={adjournMutation.isPending} onPress={submitForm} />
      </ActionBar>
    </FormProvider>
  );
}
