import { UserFacingError } from '@/lib/errors/UserFacingError';

/** A library file differs from its manifest. */
export class LibraryIntegrityError extends UserFacingError {
  constructor(message: string) {
    super(message, 'The copy of the library didn’t pass its check, so it wasn’t used.');
    this.name = 'LibraryIntegrityError';
  }
}
