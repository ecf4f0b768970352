export type Failure =
  /** No reply, a 5xx, or a reply that did not come from the API. Worth trying again. */
  | { kind: 'unreachable'; retryAfterMs?: number }
  | { kind: 'rate-limited'; retryAfterMs?: number }
  | { kind: 'unauthenticated'; code: string }
  /** The API understood the request and will not carry it out as it stands. */
  | { kind: 'refused'; code: string; message: string };

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(`The request failed: ${failure.kind}`);
  }
}

export function failureOf(error: unknown): Failure | null {
  return error instanceof ApiError ? error.failure : null;
}

export function isRefusal(error: unknown, code: string): boolean {
  const failure = failureOf(error);
  return failure?.kind === 'refused' && failure.code === code;
}

export function retryAfterOf(error: unknown): number | undefined {
  const failure = failureOf(error);
  return failure && 'retryAfterMs' in failure ? failure.retryAfterMs : undefined;
}
