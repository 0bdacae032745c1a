import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { VirtualList } from '@/components/ui/VirtualList';
import { useDraftActions, useDrafts } from '@/hooks/drafts/useDraftQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { DraftSummary } from '@/lib/drafts/drafts';
import { buildDraftHref } from '@/lib/drafts/openDraft';
import { formatElapsedTime } from '@/lib/format/formatElapsedTime';
import { containsAllWords } from '@/lib/search/containsAllWords';

function openEditor(draftId: string) {
  router.push(buildDraftHref({ draftId }));
}

function describeDraft(draft: DraftSummary, nowEpochMs: number) {
  const { title, templateTitle, parties, updatedEpochMs } = draft;
  // A draft that keeps its template's title is identified by its parties instead.
  const subject = templateTitle === title ? parties : (templateTitle ?? 'Damaged draft');
  const editTime = `Edited ${formatElapsedTime(updatedEpochMs, nowEpochMs)}`;
  return subject ? `${subject} · ${editTime}` : editTime;
}

type Props = { searchText: string; onClearSearch: () => void; onShowTemplates: () => void };

export function MyDraftList({ searchText, onClearSearch, onShowTemplates }: Props) {
  const query = useDrafts();
  const nowEpochMs = useCurrentTime();
  const { deleteDraft, duplicateDraft } = useDraftActions();
  const [menu, setMenu] = useState<{ draft?: DraftSummary; isOpen: boolean }>({ isOpen: false });
  const closeMenu = () => setMenu({ ...menu, isOpen: false });
  const matchingDrafts = (query.data ?? []).filter(({ title, templateTitle, parties }) =>
    containsAllWords([title, templateTitle ?? '', parties ?? ''], searchText),
  );

  function runAction(action: (draftId: string) => void) {
    closeMenu();
    if (menu.draft) action(menu.draft.id);
  }

  return (
    <>
      <QueryView query={query}>
        {(drafts) => (
          <VirtualList
            data={matchingDrafts}
            keyExtractor={(draft) => draft.id}
            renderItem={({ item: draft, index }) => (
              <ListRow
                {...getRowEdges(index, matchingDrafts.length)}
                icon="document-text-outline"
                title={draft.title}
                titleLineCount={3}
                subtitle={describeDraft(draft, nowEpochMs)}
                onPress={() => openEditor(draft.id)}
                trailing={
                  <IconButton
                    icon="ellipsis-horizontal"
                    color="textSecondary"
                    size={20}
                    label={`Actions for ${draft.title}`}
                    onPress={() => setMenu({ draft, isOpen: true })}
                  />
                }
              />
            )}
            ListEmptyComponent={
              drafts.length === 0 ? (
                <EmptyState
                  icon="create-outline"
                  title="No drafts yet"
                  message="Start from a template. Your draft is kept here as you type."
                  action={{ label: 'Browse templates', onPress: onShowTemplates }}
                />
              ) : (
                <EmptyState
                  icon="search-outline"
                  title="No matching draft"
                  message="Try a word from the draft’s title, or a party’s name."
                  action={{ label: 'Show all drafts', onPress: onClearSearch }}
                />
              )
            }
          />
        )}
      </QueryView>
      <Sheet title={menu.draft?.title ?? ''} isOpen={menu.isOpen} onClose={closeMenu}>
        <View>
          <ListRow
            isFirst
            icon="create-outline"
            title="Edit"
            onPress={() => runAction(openEditor)}
          />
          <ListRow
            icon="copy-outline"
            title="Duplicate"
            onPress={() => runAction(duplicateDraft)}
          />
          <ListRow
            isLast
            isDestructive
            icon="trash-outline"
            title="Delete"
            onPress={() => runAction(deleteDraft)}
          />
        </View>
      </Sheet>
    </>
  );
}
