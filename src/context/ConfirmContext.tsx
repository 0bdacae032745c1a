import { createContext, type ReactNode, useCallback, useState } from 'react';

import { type Confirmation, ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { useRequiredContext } from './useRequiredContext';

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<RequestConfirmation | null>(null);

type Props = { children: ReactNode };

export function ConfirmProvider({ children }: Props) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ confirmation, resolve })),
    [],
  );

  function handleAnswer(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && <ConfirmDialog {...pending.confirmation} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** Returns `requestConfirmation`, which resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
