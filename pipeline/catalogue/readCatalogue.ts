import path from 'node:path';

import { type CatalogueEntry, catalogueEntrySchema } from '@contracts/catalogue';

import { type ContentFile, readContentDirectory, throwContentErrors } from '../build/contentFiles';

function findEntryErrors(
  { filePath, value: entry }: ContentFile<CatalogueEntry>,
  ids: Set<string>,
) {
  const relatedIds = [
    ...(entry.repeal?.replacedBy ?? []),
    ...entry.amendments.map(({ amendedBy }) => amendedBy),
  ];
  return [
    ...(path.basename(filePath, '.json') === entry.id
      ? []
      : [`${filePath}: the file name must match id=${entry.id}`]),
    ...relatedIds
      .filter((relatedId) => relatedId === entry.id || !ids.has(relatedId))
      .map((relatedId) => `${filePath}: "${relatedId}" is not the id of another catalogue entry`),
  ];
}

export function readCatalogue(contentDirectory: string): ContentFile<CatalogueEntry>[] {
  const files = readContentDirectory(
    path.join(contentDirectory, 'catalogue'),
    catalogueEntrySchema,
  );
  const ids = new Set(files.map(({ value }) => value.id));
  throwContentErrors(files.flatMap((file) => findEntryErrors(file, ids)));
  return files;
}
