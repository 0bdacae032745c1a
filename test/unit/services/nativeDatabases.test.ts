import { openDatabaseAsync } from 'expo-sqlite';

import { databases } from '@/services/native/databases';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDatabase() {
  const executedSql = [];
  const recordSql = (result?) =>
    jest.fn(async (sql) => {
      executedSql.push(sql);
      return result;
    });
  const nativeDatabase = {
    execAsync: recordSql(),
    runAsync: recordSql({ changes: 2 }),
    getAllAsync: recordSql([]),
    isInTransactionAsync: jest.fn(async () => true),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(nativeDatabase);
  return { database: await databases.open('user.db'), nativeDatabase, executedSql };
}

test('opens a new connection in the data directory that is safe to close after FTS5', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'user.db',
    { finalizeUnusedStatementsBeforeClosing: false, useNewConnection: true },
    'file:///documents/data',
  );
});

test('passes parameters as one array and returns the change count', async () => {
  const { database, nativeDatabase } = await openDatabase();

  expect(await database.run('UPDATE a SET b = ?', ['c'])).toEqual({ changeCount: 2 });
  expect(nativeDatabase.runAsync).toHaveBeenCalledWith('UPDATE a SET b = ?', ['c']);
});

test('runs no other call inside a transaction', async () => {
  const { database, executedSql } = await openDatabase();

  await Promise.all([
    database.runTransaction([{ sql: 'INSERT 1' }, { sql: 'INSERT 2' }]),
    database.getAll('SELECT'),
  ]);

  expect(executedSql).toEqual(['BEGIN IMMEDIATE', 'INSERT 1', 'INSERT 2', 'COMMIT', 'SELECT']);
});

test('rolls back a failed transaction before the next call', async () => {
  const { database, nativeDatabase, executedSql } = await openDatabase();
  nativeDatabase.runAsync.mockRejectedValueOnce(new Error('constraint failed'));

  await Promise.allSettled([
    database.runTransaction([{ sql: 'INSERT' }]),
    database.getAll('SELECT'),
  ]);

  expect(executedSql).toEqual(['BEGIN IMMEDIATE', 'ROLLBACK', 'SELECT']);
});

test('reports a full disk when SQLite has already rolled back', async () => {
  const { database, nativeDatabase, executedSql } = await openDatabase();
  nativeDatabase.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  nativeDatabase.isInTransactionAsync.mockResolvedValue(false);

  await expect(database.runTransaction([{ sql: 'INSERT' }])).rejects.toThrow('disk is full');
  expect(executedSql).not.toContain('ROLLBACK');
});
