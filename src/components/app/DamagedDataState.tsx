import { useMutation, useQuery } from '@tanstack/react-query';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { QueryView } from '@/components/ui/QueryView';
import { useServices } from '@/context/ServicesContext';
import { hasSafetyCopy, recoverUserDatabase } from '@/lib/userData/safetyCopy';

type Props = { onRecovered: () => Promise<unknown> };

export function DamagedDataState({ onRecovered }: Props) {
  const { contentFiles } = useServices();
  const copyQuery = useQuery({
    queryKey: ['safetyCopy'],
    queryFn: () => hasSafetyCopy(contentFiles),
    gcTime: 0,
  });
  const recovery = useMutation({
    mutationFn: () => recoverUserDatabase(contentFiles),
    onSuccess: () => Promise.all([copyQuery.refetch(), onRecovered()]),
    meta: { hasOwnErrorMessage: true },
  });

  function startRecovery() {
    if (!recovery.isPending) recovery.mutate();
  }

  if (recovery.isError)
    return (
      <ErrorState
        title="Your saved data isn’t repaired yet"
        error={recovery.error}
        onRetry={startRecovery}
      />
    );
  return (
    <QueryView query={copyQuery}>
      {(hasCopy) => (
        <EmptyState
          icon="alert-outline"
          tone="error"
          title="Your saved data is damaged"
          message={
            hasCopy
              ? 'Coram has a safety copy from the last time you left the app. Anything saved after that will be missing.'
              : 'There is no safety copy. You can start again, then import an export in Settings if you have one.'
          }
          action={{
            label: hasCopy ? 'Restore the safety copy' : 'Start again',
            onPress: startRecovery,
          }}
        />
      )}
    </QueryView>
  );
}
