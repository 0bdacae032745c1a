import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import Database from 'better-sqlite3';

import {
  ARCHIVE_FILE_NAME,
  type LibraryManifest,
  libraryManifestSchema,
  MANIFEST_FILE_NAME,
} from '@contracts/library';
import { type Question, questionSchema } from '@contracts/questions';

export type Edition = { manifest: LibraryManifest; archivePath: string };

function assertManifestField(name: keyof LibraryManifest, expected: unknown, actual: unknown) {
  if (actual !== expected) {
    throw new Error(`Manifest mismatch: field=${name}, expected=${expected}, actual=${actual}`);
  }
}

async function unpackArchive({ manifest, archivePath }: Edition, databasePath: string) {
  assertManifestField('archiveBytes', manifest.archiveBytes, (await fs.stat(archivePath)).size);
  const hash = createHash('md5');
  const gunzip = createGunzip().on('data', (chunk) => hash.update(chunk));
  await pipeline(createReadStream(archivePath), gunzip, createWriteStream(databasePath));
  assertManifestField('databaseBytes', manifest.databaseBytes, (await fs.stat(databasePath)).size);
  assertManifestField('databaseMd5', manifest.databaseMd5, hash.digest('hex'));
}

function readQuestions(databasePath: string): Question[] {
  const database = new Database(databasePath, { readonly: true });
  try {
    const rows = database.prepare<[], string>('SELECT question FROM questions').pluck().all();
    return rows.map((json) => questionSchema.parse(JSON.parse(json)));
  } finally {
    database.close();
  }
}

/** Throws unless the archive in `editionDirectory` unpacks to what its manifest describes. */
export async function readEdition(editionDirectory: string) {
  const manifestText = await fs.readFile(path.join(editionDirectory, MANIFEST_FILE_NAME), 'utf8');
  const edition: Edition = {
    manifest: libraryManifestSchema.parse(JSON.parse(manifestText)),
    archivePath: path.resolve(editionDirectory, ARCHIVE_FILE_NAME),
  };
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'coram-edition-'));
  try {
    const databasePath = path.join(temporaryDirectory, 'library.db');
    await unpackArchive(edition, databasePath);
    return { edition, questions: readQuestions(databasePath) };
  } finally {
    await fs.rm(temporaryDirectory, { recursive: true });
  }
}
