import type { SqlDatabase } from '@/services/types';

const MAXIMUM_RECENT_SEARCH_COUNT = 10;

export async function listRecentSearches(userDatabase: SqlDatabase): Promise<string[]> {
  const rows = await userDatabase.getAll<{ query: string }>(
    'SELECT query FROM recent_searches ORDER BY searched_at DESC, rowid DESC',
  );
  return rows.map((row) => row.query);
}

export function recordRecentSearch(userDatabase: SqlDatabase, query: string): Promise<void> {
  return userDatabase.runTransaction([
    {
      sql: 'INSERT OR REPLACE INTO recent_searches (query, searched_at) VALUES (?, ?)',
      parameters: [query.trim(), Date.now()],
    },
    {
      sql: `DELETE FROM recent_searches WHERE rowid NOT IN
        (SELECT rowid FROM recent_searches ORDER BY searched_at DESC, rowid DESC LIMIT ?)`,
      parameters: [MAXIMUM_RECENT_SEARCH_COUNT],
    },
  ]);
}

export async function clearRecentSearches(userDatabase: SqlDatabase): Promise<void> {
  await userDatabase.run('DELETE FROM recent_searches');
}
