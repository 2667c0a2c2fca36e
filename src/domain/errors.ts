import { ApiError, type ErrorCode } from '@menkou/contract';

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('unexpected');
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A rejection handler for work whose failure needs no response. */
export function ignoreError(): void {}
