import { listSubdirectories } from './content/editionCatalog';
import { createApp } from './http/createApp';
import { applyMigrations } from './postgres/applyMigrations';
import { createPostgresStore } from './postgres/createPostgresStore';
import { createPurchaseVerifier } from './premium/purchaseVerifier';
import { readSettings, StartupError } from './settings';

/** Bounds the wait for downloads and for sockets whose peers do not answer. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

function throwStartupError(summary: string, error: NodeJS.ErrnoException): never {
  throw new StartupError(`${summary}: cause=${error.message || error.code}`);
}

async function startServer() {
  const { databaseUrl, editionsDirectory, premium, host, port, ...appSettings } = readSettings(
    process.env,
  );
  await applyMigrations(databaseUrl).catch((error) =>
    throwStartupError('Cannot prepare the database at DATABASE_URL', error),
  );

  const store = createPostgresStore(databaseUrl);
  const app = await createApp({
    ...appSettings,
    store,
    listEditionDirectories: async () =>
      editionsDirectory ? listSubdirectories(editionsDirectory) : [],
    verifyPurchase: createPurchaseVerifier(premium),
  });
  if (!editionsDirectory) {
    app.log.warn('EDITIONS_DIRECTORY is unset: no updates are served and no questions are loaded');
  }

  let isStopping = false;
  async function stopServer(signal: NodeJS.Signals) {
    // A terminal's interrupt arrives twice when npm forwards it.
    if (isStopping) return;
    isStopping = true;
    app.log.info({ signal }, 'Server stopping');
    setTimeout(() => {
      app.log.warn({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit();
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await app.close();
    await store.close();
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);

  await app
    .listen({ host, port })
    .catch((error) => throwStartupError(`Cannot listen: HOST=${host}, PORT=${port}`, error));
}

startServer().catch((error) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
