import { useLocalSearchParams } from 'expo-router';

import { DraftEditor } from '@/components/drafts/DraftEditor';
import { navigateBack } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useOpenedDraft } from '@/hooks/drafts/useDraftQueries';
import { draftLocationSchema } from '@/lib/drafts/openDraft';

export default function DraftEditorRoute() {
  const query = useOpenedDraft(draftLocationSchema.catch({}).parse(useLocalSearchParams()));
  if (query.data) {
    return (
      <ScreenFrame>
        <DraftEditor key={query.data.draft.id} openedDraft={query.data} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame>
      <StackHeader title="Draft" />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="help-outline"
            tone="neutral"
            title="Item no longer available"
            message="That draft or template isn’t on this phone."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
