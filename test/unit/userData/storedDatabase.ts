import fs from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';
import { strFromU8 } from 'fflate';

import { exportUserData } from '@/lib/userData/exportUserData';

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
  return JSON.parse(strFromU8((await exportUserData(userDatabase)).bytes)).tables;
}
