import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useSavedItems } from '@/hooks/saved/useSavedItems';
import { buildNoteHref } from '@/lib/saved/notes';
import { spacing } from '@/theme';

type Props = {
  documentId: string;
  /** Null selects the notes on the whole document. */
  sectionId: string | null;
};

export function InlineNotes({ documentId, sectionId }: Props) {
  const { data: notes = [] } = useSavedItems('notes', { documentId });
  return notes
    .filter((note) => note.sectionId === sectionId)
    .map(({ id, body }) => (
      <Card key={id} onPress={() => router.push(buildNoteHref({ documentId, noteId: id }))}>
        <View style={styles.label}>
          <Icon name="create-outline" size={16} color="primary" />
          <Typography variant="captionStrong" color="primary">
            Your note
          </Typography>
        </View>
        <Typography numberOfLines={6}>{body}</Typography>
      </Card>
    ));
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
