import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type Toast, ToastView } from '@/components/ui/ToastView';

import { useRequiredContext } from './useRequiredContext';

export type { Toast };

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Draws the current toast. It sits inside the theme, which itself depends on providers that show toasts. */
export function ToastOutlet() {
  const toast = use(ToastContext);
  const setToast = useRequiredContext(SetToastContext, 'ToastProvider');
  return toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />;
}

/** Returns `showToast`. A failed mutation shows its own toast: see QueryProvider. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(SetToastContext, 'ToastProvider');
}
