import { createContext } from 'react';

import type { SqlDatabase } from '@/services/types';

import { useRequiredContext } from './useRequiredContext';

export const UserDatabaseContext = createContext<SqlDatabase | null>(null);

export function useUserDatabase(): SqlDatabase {
  return useRequiredContext(UserDatabaseContext, 'UserDataProvider');
}
