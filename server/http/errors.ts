import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../apiError';

/** Omits other properties, because a PostgreSQL error's `detail` can quote a row. */
export function serializeError({ name, message, code, stack = '', cause }: FastifyError) {
  return { type: name, message, code, stack, cause: cause && String(cause) };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ApiError) {
    if (error.code === 'unavailable') request.log.warn({ err: error }, 'Request failed');
    return reply.code(error.statusCode).send(error.toResponse());
  }

  // Fastify and its plugins refuse some requests themselves, such as malformed JSON.
  const { statusCode = 500 } = error;
  if (statusCode < 500) {
    const code = statusCode === 413 ? 'request_too_large' : 'invalid_request';
    return reply.code(statusCode).send(new ApiError(code, error.message).toResponse());
  }

  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send(new ApiError('internal_error', 'Internal error').toResponse());
}
