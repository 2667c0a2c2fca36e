import { ApiError, type ErrorCode } from '@menkou/contract';

/** Reads a property without `instanceof`, which fails for errors made in another realm. */
function readErrorProperty(error: unknown, name: 'code' | 'message'): string {
  return typeof error === 'object' && error !== null ? String(Reflect.get(error, name)) : '';
}

/** Returns the ApiError that `error` is or stands for: a trigger's rule, or a full disk. */
export function findApiError(error: unknown): ApiError | undefined {
  const code = readErrorProperty(error, 'code');
  if (code === 'SQLITE_CONSTRAINT_TRIGGER') {
    return new ApiError(readErrorProperty(error, 'message') as ErrorCode);
  }
  if (/^SQLITE_(FULL|IOERR)/.test(code)) {
    return new ApiError('storageFull');
  }
  return error instanceof ApiError ? error : undefined;
}

/** Runs `write`, and reports a violation of the given kind of constraint as `errorCode`. */
export function mapConstraintError<Result>(
  constraint: 'UNIQUE' | 'FOREIGNKEY',
  errorCode: ErrorCode,
  write: () => Result,
): Result {
  try {
    return write();
  } catch (error) {
    throw readErrorProperty(error, 'code') === `SQLITE_CONSTRAINT_${constraint}`
      ? new ApiError(errorCode)
      : error;
  }
}
