import { z } from 'zod';
import { normalizeText } from './addresses';
import {
  byPeriodSchema,
  createPageSchema,
  createParsedTextSchema,
  emptySchema,
  fileSchema,
  flagSchema,
  homeCountSchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
  periodSchema,
} from './common';
import { ADMINS, RESIDENTS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';

/** Reads a meter value with at most one decimal, such as `1,234.5`, as a whole number of tenths. */
export function parseGasTenths(text: string): number | null {
  const match = /^(\d{1,7}|\d{1,3},\d{3}|\d,\d{3},\d{3})(?:[.。](\d)0*)?$/.exec(
    normalizeText(text),
  );
  return match ? Number(`${match[1]?.replaceAll(',', '')}${match[2] ?? 0}`) : null;
}

const gasReadingSchema = z.object({
  id: idSchema,
  period: z.string(),
  value: z.number(),
  /** Since the previous reading. Null for a first reading or a new meter. */
  usage: z.number().nullable(),
  isMeterReplaced: z.boolean(),
  photoId: idSchema.nullable(),
  submittedAt: z.string(),
});

export type GasReading = z.infer<typeof gasReadingSchema>;

const gasStatusSchema = z.object({
  period: z.string(),
  current: gasReadingSchema.nullable(),
  /** The meter's last reading before `current`, whoever lived there. */
  previous: z.object({ period: z.string(), value: z.number() }).nullable(),
});

export type GasStatus = z.infer<typeof gasStatusSchema>;

const homeReadingSchema = homeSchema.extend({ reading: gasReadingSchema.nullable() });
export type HomeReading = z.infer<typeof homeReadingSchema>;

const gasPeriodSchema = z.object({ submittedCount: z.number(), missingCount: z.number() });
export type GasPeriod = z.infer<typeof gasPeriodSchema>;

const gasSubmissionSchema = byPeriodSchema.extend({
  /** In tenths once parsed. */
  value: createParsedTextSchema(parseGasTenths, 'invalidReading'),
  isMeterReplaced: z.boolean().default(false),
  photoId: idSchema.optional(),
});

export type GasSubmission = z.output<typeof gasSubmissionSchema>;

export const gasEndpoints = {
  getGasStatus: {
    method: 'GET',
    path: '/gas',
    access: RESIDENTS,
    input: emptySchema,
    output: gasStatusSchema,
    topics: ['gas'],
  },
  listGasReadings: {
    method: 'GET',
    path: '/gas-readings',
    access: RESIDENTS,
    input: pageInputSchema,
    output: createPageSchema(gasReadingSchema),
    topics: ['gas'],
  },
  submitGasReading: {
    method: 'PUT',
    path: '/gas-readings/:period',
    access: RESIDENTS,
    input: gasSubmissionSchema,
    output: noOutputSchema,
  },
  getGasPeriod: {
    method: 'GET',
    path: '/gas-periods/:period',
    access: ADMINS,
    input: byPeriodSchema,
    output: gasPeriodSchema,
    topics: ['gas', 'households'],
  },
  listHomeReadings: {
    method: 'GET',
    path: '/gas-periods/:period/homes',
    access: ADMINS,
    input: pageInputSchema.extend({ period: periodSchema, missing: flagSchema }),
    output: createPageSchema(homeReadingSchema),
    topics: ['gas', 'households'],
  },
  enterGasReading: {
    method: 'PUT',
    path: '/gas-periods/:period/homes/:householdId',
    access: ADMINS,
    input: gasSubmissionSchema.extend({ householdId: idSchema }),
    output: noOutputSchema,
  },
  remindGasReadings: {
    method: 'POST',
    path: '/gas-reminders',
    access: ADMINS,
    input: emptySchema,
    output: homeCountSchema,
  },
  exportGasReadings: {
    method: 'GET',
    path: '/gas-periods/:period/export',
    access: ADMINS,
    input: byPeriodSchema,
    output: fileSchema,
  },
} satisfies EndpointGroup;
