/** An error whose cause the user can act on. `message` is for developers. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}
