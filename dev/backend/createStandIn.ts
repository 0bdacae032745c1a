import { type AppOptions, createApp } from '../../server/http/createApp';
import { CORS_HEADERS } from './corsHeaders';
import { createStandInOptions } from './standInOptions';

/** The production server's routes on an in-memory store, open to the browser preview. */
export async function createStandIn(options: Omit<AppOptions, 'store' | 'verifyPurchase'>) {
  const app = await createApp({ ...createStandInOptions(), ...options });
  app.addHook('onSend', async (_request, reply) => void reply.headers(CORS_HEADERS));
  app.options('*', (_request, reply) => reply.code(204).send());
  return app;
}
