import type { DraftValues } from '@contracts/templates';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useReusableCaptions } from '@/hooks/drafts/useDraftQueries';
import type { Draft } from '@/lib/drafts/drafts';

type Props = { draft: Draft; onChoose: (values: DraftValues) => void };

export function CaptionList({ draft, onChoose }: Props) {
  return (
    <QueryView query={useReusableCaptions(draft)}>
      {(captions) =>
        captions.length === 0 ? (
          <EmptyState
            icon="copy-outline"
            title="No caption to reuse yet"
            message="Fill in the court and parties once, and your next process in the matter can copy them."
          />
        ) : (
          <View>
            {captions.map(({ draftId, title, description, values }, index) => (
              <ListRow
                {...getRowEdges(index, captions.length)}
                key={draftId}
                title={description}
                subtitle={title}
                onPress={() => onChoose(values)}
              />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
