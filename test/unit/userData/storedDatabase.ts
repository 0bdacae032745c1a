import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { strFromU8 } from 'fflate';

import { exportUserData } from '@/lib/userData/exportUserData';
import { importUserData } from '@/lib/userData/importUserData';
import { listUserTables } from '@/lib/userData/userTables';

import { calculateSha256 } from '../../../dev/node/calculateSha256';

export const FORMATS_DIRECTORY = path.join(__dirname, '../../fixtures/userData');

export function readFormatFixture(format, fileName) {
  return fs.readFileSync(path.join(FORMATS_DIRECTORY, format, fileName), 'utf8');
}

/** Writes the user.db of `format`, applies `changeSql` to it, and returns its path. */
export function createStoredDatabase(format, dataDirectory, changeSql = '') {
  const filePath = path.join(dataDirectory, 'user.db');
  new Database(filePath).exec(readFormatFixture(format, 'user.sql')).exec(changeSql).close();
  return filePath;
}

export async function readTables(userDatabase) {
  const tables = {};
  for (const { name } of await listUserTables(userDatabase))
    tables[name] = await userDatabase.getAll(`SELECT * FROM "${name}" ORDER BY rowid`);
  return tables;
}

export async function exportText(userDatabase, reportProgress?) {
  const { bytes } = await exportUserData({
    userDatabase,
    device: { calculateSha256 },
    reportProgress,
  });
  return strFromU8(bytes);
}

export function importText(userDatabase, text, reportProgress?) {
  return importUserData({ userDatabase, device: { calculateSha256 }, reportProgress }, text);
}
