import { z } from 'zod';
import { normalizeText } from './addresses';
import { barcodesSchema } from './bills';
import {
  byIdSchema,
  createListSchema,
  createPageSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
} from './common';
import { ADMINS, RESIDENTS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { amountSchema } from './money';

const EMERGENCY_NUMBERS = ['110', '112', '113', '119', '165', '1999'];

/** These always go to the phone's own dialler. */
export function isEmergencyNumber(text: string): boolean {
  return EMERGENCY_NUMBERS.includes(normalizeText(text).replace(/[\s-]/g, ''));
}

export const dialledNumberSchema = z.object({ number: createTextSchema(30) });

export const phoneRateFieldsSchema = z.object({
  prefix: z
    .string()
    .trim()
    .regex(/^\+[1-9]\d{0,14}$/),
  destination: createTextSchema(40),
  centsPerMin: z.int().min(1).max(100_000),
});

const phoneRateSchema = phoneRateFieldsSchema.extend({ id: idSchema });
export type PhoneRate = z.infer<typeof phoneRateSchema>;

const phoneQuoteSchema = z.object({
  number: z.string(),
  destination: z.string(),
  centsPerMin: z.number(),
});
export type PhoneQuote = z.infer<typeof phoneQuoteSchema>;

const phoneCallSchema = z.object({
  id: idSchema,
  number: z.string(),
  seconds: z.number() /** In cents. */,
  cost: z.number(),
  at: z.string(),
});
export type PhoneCall = z.infer<typeof phoneCallSchema>;

const topUpSchema = z.object({
  amount: z.number(),
  barcodes: barcodesSchema,
  collectableUntil: z.string(),
});
export type TopUp = z.infer<typeof topUpSchema>;

const phoneAccountSchema = z.object({
  /** In cents. */
  balance: z.number(),
  hasOutsideLine: z.boolean(),
  /** The latest top-up, until it is paid or expires. */
  pendingTopUp: topUpSchema.nullable(),
});

export type PhoneAccount = z.infer<typeof phoneAccountSchema>;

/** `id` is the member's. */
const memberBalanceSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  home: homeSchema.nullable(),
  active: z.boolean(),
  balance: z.number(),
});
export type MemberBalance = z.infer<typeof memberBalanceSchema>;

export const phoneEndpoints = {
  getPhoneAccount: {
    method: 'GET',
    path: '/phone-account',
    access: RESIDENTS,
    input: emptySchema,
    output: phoneAccountSchema,
    topics: ['phone'],
  },
  getPhoneQuote: {
    method: 'GET',
    path: '/phone-quote',
    access: RESIDENTS,
    input: dialledNumberSchema,
    output: phoneQuoteSchema,
    topics: ['phoneRates'],
  },
  listPhoneCalls: {
    method: 'GET',
    path: '/phone-calls',
    access: RESIDENTS,
    input: pageInputSchema,
    output: createPageSchema(phoneCallSchema),
    topics: ['phone'],
  },
  createTopUp: {
    method: 'POST',
    path: '/top-ups',
    access: RESIDENTS,
    input: z.object({ amount: amountSchema }),
    output: topUpSchema,
  },
  listPhoneRates: {
    method: 'GET',
    path: '/phone-rates',
    access: ADMINS,
    input: emptySchema,
    output: createListSchema(phoneRateSchema),
    topics: ['phoneRates'],
  },
  /** Replaces the rate that has the same prefix. */
  savePhoneRate: {
    method: 'PUT',
    path: '/phone-rates',
    access: ADMINS,
    input: phoneRateFieldsSchema,
    output: noOutputSchema,
  },
  deletePhoneRate: {
    method: 'DELETE',
    path: '/phone-rates/:id',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  listPhoneBalances: {
    method: 'GET',
    path: '/phone-balances',
    access: ADMINS,
    input: pageInputSchema,
    output: createPageSchema(memberBalanceSchema),
    topics: ['phone', 'members'],
  },
  topUpInCash: {
    method: 'POST',
    path: '/members/:id/phone-top-ups',
    access: ADMINS,
    input: byIdSchema.extend({ amount: amountSchema.pipe(z.number().max(20_000)) }),
    output: noOutputSchema,
  },
  /** `balance` is the amount that the admin saw and paid out. */
  refundPhoneBalance: {
    method: 'POST',
    path: '/members/:id/phone-refunds',
    access: ADMINS,
    input: byIdSchema.extend({ balance: z.int().positive() }),
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
