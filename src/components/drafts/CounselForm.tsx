import { useEffect } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';

import { ActionBar } from '@/components/ui/ActionBar';
import { navigateBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { useToast } from '@/context/ToastContext';
import { useDraftMutation } from '@/hooks/drafts/useDraftQueries';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { COUNSEL_FIELDS, type CounselDetails, saveCounselDetails } from '@/lib/drafts/counsel';

import { FieldInput } from './FieldInput';

type Props = { details: CounselDetails };

export function CounselForm({ details }: Props) {
  const showToast = useToast();
  const { mutate: saveDetails, isPending, isSuccess } = useDraftMutation(saveCounselDetails);
  const { control, handleSubmit } = useForm<CounselDetails>({
    defaultValues: Object.fromEntries(COUNSEL_FIELDS.map(({ key }) => [key, details[key] ?? ''])),
  });
  const { isDirty } = useFormState({ control });
  useLeaveConfirmation(isDirty && !isSuccess, 'Your changes to these details haven’t been saved.');

  useEffect(() => {
    if (!isSuccess) return;
    showToast({ message: 'Details saved' });
    navigateBack();
  }, [isSuccess, showToast]);

  return (
    <>
      <ScrollContent>
        <Typography color="textSecondary">
          These fill in the signature block of each new draft. They stay on this phone.
        </Typography>
        {COUNSEL_FIELDS.map((field) => (
          <Controller
            key={field.key}
            control={control}
            name={field.key}
            render={({ field: { value, onChange } }) => (
              <FieldInput
                field={{ ...field, isRequired: false }}
                value={value}
                onChange={onChange}
              />
            )}
          />
        ))}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Save details"
          isBusy={isPending || isSuccess}
          onPress={handleSubmit((values) => saveDetails(values))}
        />
      </ActionBar>
    </>
  );
}
