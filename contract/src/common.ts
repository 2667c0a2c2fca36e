import { z } from 'zod';
import type { FieldErrorCode } from './errors';

export const PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;

export const idSchema = z.uuid();
export const emptySchema = z.object({});
/** Over HTTP, an endpoint with no output replies `{}`. */
export const noOutputSchema = z.void();
export const byIdSchema = z.object({ id: idSchema });

// The bound keeps ISO strings comparable as text and date arithmetic in range.
const isSupportedYear = (text: string) => text >= '2000' && text < '3000';

/** An ISO 8601 instant with any offset, normalised to UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear)
  .transform(text => new Date(text).toISOString());

/** A calendar day in the community's time zone, `YYYY-MM-DD`. */
export const daySchema = z.iso.date().refine(isSupportedYear);

/** A boolean in a query string. */
export const flagSchema = z.union([z.boolean(), z.stringbool()]).default(false);

export const createTextSchema = (maxLength: number) => z.string().trim().min(1).max(maxLength);

export const createOptionalTextSchema = (maxLength: number) =>
  z.string().trim().max(maxLength).default('');

/** Converts typed text or a number with `parse`, and reports `errorCode` when it returns null. */
export function createParsedTextSchema<T>(
  parse: (text: string) => T | null,
  errorCode: FieldErrorCode,
) {
  return z.union([createTextSchema(100), z.number()]).transform((text, context) => {
    const value = parse(String(text));
    if (value === null) {
      context.issues.push({ code: 'custom', message: errorCode, input: text });
      return z.NEVER;
    }
    return value;
  });
}

export const pageInputSchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});

export type PageInput = z.output<typeof pageInputSchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const createPageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const createListSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item) });

/** The output of an endpoint that replies with a file instead of JSON. */
export const fileSchema = z.object({
  name: z.string(),
  mediaType: z.string(),
  bytes: z.custom<Uint8Array>(),
});

export type FileReply = z.infer<typeof fileSchema>;

export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;

/** A calendar month in the community's time zone, `YYYY-MM`. */
export const periodSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/);
export const byPeriodSchema = z.object({ period: periodSchema });

/** How many homes an action reached. */
export const homeCountSchema = z.object({ homeCount: z.number() });
