import { errorResponseSchema } from '@contracts/errors';
import type { z } from 'zod';

import type { BackendRequest, BackendService } from '@/services/backend';

import { BackendError } from './BackendError';

/** Runs a call on the transport, and reports its failure as a `BackendError`. */
export async function callBackend<Result>(
  backend: BackendService | null,
  operation: (backend: BackendService) => Promise<Result>,
): Promise<Result> {
  if (backend === null) throw new BackendError('not_configured');
  try {
    return await operation(backend);
  } catch (error) {
    throw new BackendError('unreachable', { cause: error });
  }
}

/** Returns the validated body of a successful response, or throws a `BackendError`. */
export async function requestJson<Body>(
  backend: BackendService | null,
  request: BackendRequest,
  schema: z.ZodType<Body>,
): Promise<Body> {
  const { status, body } = await callBackend(backend, (transport) =>
    transport.sendRequest(request),
  );
  // A body that fits neither schema comes from a proxy or a captive portal, not from the backend.
  if (status >= 300)
    throw new BackendError(errorResponseSchema.safeParse(body).data?.error ?? 'unreachable');
  const result = schema.safeParse(body);
  if (!result.success) throw new BackendError('unreachable', { cause: result.error });
  return result.data;
}
