import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { VirtualList } from '@/components/ui/VirtualList';
import { useTemplates } from '@/hooks/drafts/useDraftQueries';
import { buildDraftHref } from '@/lib/drafts/openDraft';
import { filterTemplates } from '@/lib/drafts/templates';
import { groupRows } from '@/lib/library/groupRows';

type Props = { searchText: string; onClearSearch: () => void };

export function TemplateList({ searchText, onClearSearch }: Props) {
  return (
    <QueryView query={useTemplates()}>
      {(templates) => (
        <VirtualList
          key={searchText}
          data={groupRows(filterTemplates(templates, searchText), ({ category }) => category)}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={({ item: row }) =>
            row.type === 'header' ? (
              <GroupTitle title={row.title} />
            ) : (
              <ListRow
                title={row.item.title}
                subtitle={row.item.summary}
                isFirst={row.isFirst}
                isLast={row.isLast}
                hasChevron
                onPress={() => router.push(buildDraftHref({ templateId: row.item.id }))}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="No matching template"
              message="Try another word, such as motion, affidavit or deed."
              action={{ label: 'Show all templates', onPress: onClearSearch }}
            />
          }
        />
      )}
    </QueryView>
  );
}
