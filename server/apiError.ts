import type { z } from 'zod';

import { ERROR_STATUS_CODES, type ErrorCode, type ErrorResponse } from '@contracts/errors';

/** A failure that the client is told about. `message` must hold no device id, name or token. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERROR_STATUS_CODES[code];
  }

  toResponse(): ErrorResponse {
    return { error: this.code, message: this.message };
  }
}

function formatIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'value'}: ${message}`).join('; ');
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatIssues(result.error));
  return result.data;
}
