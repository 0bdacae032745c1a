import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { usePremiumStatusQuery } from '@/hooks/premium/usePremium';

import { PremiumBenefits } from './PremiumBenefits';

type Props = { children: ReactNode };

/** Mounts `children` for a Premium user, and the lock panel for anyone else. */
export function PremiumGate({ children }: Props) {
  const statusQuery = usePremiumStatusQuery();
  return (
    <QueryView query={statusQuery}>
      {(status) => (status === 'premium' ? children : <LockPanel />)}
    </QueryView>
  );
}

function LockPanel() {
  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          tone="warning"
          title="The assistant is part of Premium"
          message="The library, search, study, drafts and diary are free."
        />
        <PremiumBenefits />
      </ScrollContent>
      <ActionBar>
        <Button label="Upgrade to Premium" onPress={() => router.push('/premium')} />
      </ActionBar>
    </>
  );
}
