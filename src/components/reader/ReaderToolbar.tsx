import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LibraryDocument } from '@contracts/library';

import { useSavedToggle } from '@/hooks/saved/useSavedToggle';
import type { ReaderRow } from '@/lib/reader/readerRows';
import { buildNoteHref } from '@/lib/saved/notes';
import { createThemedStyles, radius, spacing } from '@/theme';

import { CiteSheet } from './CiteSheet';
import { ReadingSettingsSheet } from './ReadingSettingsSheet';
import { ToolbarButton } from './ToolbarButton';

type Props = {
  document: LibraryDocument;
  currentRow: ReaderRow | undefined;
  /** The subsection that Cite selects at first. */
  pinpoint?: string;
};

export function ReaderToolbar({ document, currentRow, pinpoint = '' }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<'cite' | 'textSize' | null>(null);
  const section = currentRow?.section ?? null;
  const favorite = useSavedToggle('favourites', { document, section: null });
  const bookmark = useSavedToggle('bookmarks', { document, section });
  const closeSheet = () => setOpenSheet(null);

  function openNoteEditor() {
    const isWithinSection = section !== null && currentRow?.type !== 'title';
    router.push(
      buildNoteHref({ documentId: document.id, ...(isWithinSection && { sectionId: section.id }) }),
    );
  }

  return (
    <View style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      <ToolbarButton
        icon={favorite.isSaved ? 'heart' : 'heart-outline'}
        label="Favourite"
        isChecked={favorite.isSaved}
        onPress={favorite.toggleSaved}
      />
      <ToolbarButton
        icon={bookmark.isSaved ? 'bookmark' : 'bookmark-outline'}
        label="Bookmark"
        isChecked={bookmark.isSaved}
        isDisabled={section === null}
        onPress={bookmark.toggleSaved}
      />
      <ToolbarButton icon="create-outline" label="Note" onPress={openNoteEditor} />
      <ToolbarButton icon="copy-outline" label="Cite" onPress={() => setOpenSheet('cite')} />
      <ToolbarButton
        icon="text-outline"
        label="Text size"
        onPress={() => setOpenSheet('textSize')}
      />

      <CiteSheet
        isOpen={openSheet === 'cite'}
        onClose={closeSheet}
        target={{ document, section, pinpoint }}
      />
      <ReadingSettingsSheet isOpen={openSheet === 'textSize'} onClose={closeSheet} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    paddingTop: spacing.xs,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
