import type { ErrorCode } from '@contracts/errors';

import { UserFacingError } from '@/lib/errors/UserFacingError';

export type BackendErrorCode = ErrorCode | 'unreachable' | 'not_configured';

const USER_MESSAGES: Partial<Record<BackendErrorCode, string>> = {
  not_configured: 'Online features aren’t available in this version of Coram.',
  unreachable: 'Coram couldn’t connect. Check your connection and try again.',
  rate_limited: 'There have been too many attempts. Wait a minute and try again.',
};

export class BackendError extends UserFacingError {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, options?: ErrorOptions) {
    super(
      `Backend request failed: code=${code}`,
      USER_MESSAGES[code] ?? 'Coram’s server couldn’t do that just now. Try again later.',
      options,
    );
    this.name = 'BackendError';
    this.code = code;
  }
}
