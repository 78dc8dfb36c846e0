import type { ErrorMessage } from '../../messages';

/** Ends a request with an `error` message to the phone. */
export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(readonly code: ErrorMessage['code']) {
    super(`Request rejected with code "${code}"`);
  }
}
