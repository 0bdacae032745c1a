import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { ActionBar } from '@/components/ui/ActionBar';
import { navigateBack } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { useConfirm } from '@/context/ConfirmContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useNoteSaving } from '@/hooks/saved/useNoteEditing';
import { useSavedItemRemoval } from '@/hooks/saved/useSavedItems';
import { formatCount } from '@/lib/format/numbers';
import {
  countNoteCharacters,
  type EditableNote,
  MAXIMUM_NOTE_LENGTH,
  noteFormSchema,
} from '@/lib/saved/notes';

type Props = { note: EditableNote };

export function NoteEditor({ note }: Props) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { device } = useServices();
  const { mutate: saveNote, isPending, isSuccess } = useNoteSaving(note);
  const removeNote = useSavedItemRemoval('notes');
  const [isDeleted, setIsDeleted] = useState(false);
  const { noteId } = note;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { body: note.body },
  });
  const body = useWatch({ control, name: 'body' });
  const characterCount = countNoteCharacters(body);

  usePreventRemove(body.trim() !== note.body && !isSuccess && !isDeleted, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you have typed in this note hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isSuccess) return;
    device.playHaptic('success');
    showToast({ message: 'Note saved' });
    navigateBack();
  }, [isSuccess, device, showToast]);

  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  return (
    <>
      <ScrollContent>
        <Typography color="textSecondary">
          {[note.sectionLabel, note.title].filter(Boolean).join(' · ')}
        </Typography>
        {/* `maxLength` would truncate pasted text silently, so the schema enforces the limit. */}
        <FormTextField
          control={control}
          name="body"
          label="Your note"
          multiline
          autoFocus
          style={styles.input}
        />
        <Typography
          variant="caption"
          color={characterCount > MAXIMUM_NOTE_LENGTH ? 'error' : 'textSecondary'}
        >
          {characterCount.toLocaleString('en-GB')} of{' '}
          {formatCount(MAXIMUM_NOTE_LENGTH, 'character')}
        </Typography>
      </ScrollContent>
      <ActionBar>
        {noteId !== null && (
          <Button
            variant="destructive"
            label="Delete"
            onPress={() => removeNote(noteId, { onSuccess: () => setIsDeleted(true) })}
          />
        )}
        <Button
          label="Save note"
          isBusy={isPending || isSuccess}
          onPress={handleSubmit((values) => saveNote(values.body))}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height scrolls inside the field, which keeps the caret above the keyboard.
  input: { height: 200 },
});
