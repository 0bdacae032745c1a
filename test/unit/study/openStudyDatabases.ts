import { openUserDatabase } from '@/lib/userData/openUserDatabase';

import { createTestServices } from '../../support/createTestServices';

export async function openStudyDatabases() {
  const services = createTestServices();
  await services.contentFiles.copyBundledLibrary('library.db');
  return {
    library: await services.databases.open('library.db'),
    userDatabase: await openUserDatabase(services),
  };
}
