import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from '../apiError';

/** Omits other properties, because a PostgreSQL error's `detail` can quote a row. */
export function serialiseError({ name, message, code, stack = '' }: FastifyError) {
  return { type: name, message, code, stack };
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof ApiError) {
    if (error.cause) request.log.warn({ err: error.cause }, error.message);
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
