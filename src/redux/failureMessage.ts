import { failureOf } from '../utils/api/failure';
import { CODE_INVALID_MESSAGE } from '../utils/domain/protocol';
import { formatWait } from '../utils/domain/wording';

const waitAdvice = (milliseconds = 60_000): string => `Try again in ${formatWait(milliseconds)}.`;

/** Words a failure for the owner. `otherwise` is for those that the server's answer does not explain. */
export function failureMessage(error: unknown, otherwise: string): string {
  const failure = failureOf(error);
  switch (failure?.kind) {
    case 'unreachable':
      return 'The server cannot be reached. Check your connection and try again.';
    case 'rate-limited':
      return `Too many attempts. ${waitAdvice(failure.retryAfterMs)}`;
    case 'refused':
      return failure.message;
    default:
      return otherwise;
  }
}

export function codeFailureMessage(error: unknown): string {
  const failure = failureOf(error);
  if (failure?.kind === 'unauthenticated') return CODE_INVALID_MESSAGE;
  if (failure?.kind === 'rate-limited') return `${CODE_INVALID_MESSAGE}. ${waitAdvice(failure.retryAfterMs)}`;
  return failureMessage(error, 'Signing in could not be finished on this device. Try again with a new code.');
}
