import { ApiError, getFieldErrorCode } from '@menkou/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { findApiError } from './db/sqliteErrors';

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

/** Converts anything thrown into the error that a client may see, and logs server faults. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  const apiError = findApiError(error) ?? new ApiError('internal');
  if (apiError.code === 'internal' || apiError.code === 'storageFull') {
    logger.error({ err: error }, 'Request failed');
  }
  return apiError;
}
