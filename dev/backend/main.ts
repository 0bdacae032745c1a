import fs from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY, PROJECT_DIRECTORY } from '../../pipeline/build/directories';
import { runCommand } from '../../pipeline/build/runCommand';
import { listSubdirectories } from '../../server/content/editionCatalog';
import { createStandIn } from './createStandIn';

const EDITIONS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/editions');

async function listEditionDirectories() {
  await fs.mkdir(EDITIONS_DIRECTORY, { recursive: true });
  return [OUTPUT_DIRECTORY, ...(await listSubdirectories(EDITIONS_DIRECTORY))];
}

void runCommand(async () => {
  const app = await createStandIn({ listEditionDirectories, logLevel: 'warn' });
  // Every interface, so that a phone on the local network can connect.
  await app.listen({ host: '0.0.0.0', port: Number(process.argv[2]) }).catch(async (error) => {
    await app.close();
    throw error;
  });
});
