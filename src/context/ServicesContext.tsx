import { createContext, type ReactNode } from 'react';

import type { Services } from '@/services/types';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<Services | null>(null);

type Props = { services: Services; children: ReactNode };

export function ServicesProvider({ services, children }: Props) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
