import { ApiError, getFieldErrorCode } from '@menkou/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';

/** Validates `value` and throws `invalidInput` with an error code for each faulty field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: getFieldErrorCode });
  if (result.success) {
    return result.data;
  }
  const fields = Object.fromEntries(
    result.error.issues.slice(0, 20).map(issue => [issue.path.join('.'), issue.message]),
  );
  throw new ApiError('invalidInput', { fields });
}

/** Reads `error.code` without `instanceof`, which fails for errors made by native modules. */
export function getSystemErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

/** Converts anything thrown into the error that a client may see, and logs unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  logger.error({ err: error }, 'Unexpected error');
  const isStorageError = /^SQLITE_(FULL|IOERR)/.test(getSystemErrorCode(error));
  return new ApiError(isStorageError ? 'storageFull' : 'internal');
}
