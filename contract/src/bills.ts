import { z } from 'zod';
import { normalizeText } from './addresses';
import {
  byIdSchema,
  byPeriodSchema,
  createOptionalTextSchema,
  createPageSchema,
  createParsedTextSchema,
  createTextSchema,
  daySchema,
  emptySchema,
  fileSchema,
  flagSchema,
  homeCountSchema,
  idSchema,
  noOutputSchema,
  pageInputSchema,
  periodSchema,
} from './common';
import { ADMINS, RESIDENTS, RESIDENTS_AND_ADMINS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';
import { amountSchema, parseAmount } from './money';

export const DEFAULT_BILL_ITEM = '管理費';
export const MAX_BILL_ITEM_LENGTH = 40;

/** The bank's reference (銷帳編號): up to 16 digits and letters. */
export function parseReference(text: string): string | null {
  const reference = normalizeText(text).replace(/[\s-]/g, '');
  return /^[0-9A-Z]{1,16}$/.test(reference) ? reference : null;
}

export const barcodesSchema = z.tuple([z.string(), z.string(), z.string()]);
export type Barcodes = z.infer<typeof barcodesSchema>;

export const billStatusSchema = z.enum(['unpaid', 'paid', 'void']);
export type BillStatus = z.infer<typeof billStatusSchema>;

const billSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  home: homeSchema,
  period: z.string(),
  item: z.string(),
  amount: z.number(),
  dueDate: z.string(),
  reference: z.string().nullable(),
  status: billStatusSchema,
  paidOn: z.string().nullable(),
  /** Null unless the bill is unpaid and a store can still collect it. */
  barcodes: barcodesSchema.nullable(),
  collectableUntil: z.string().nullable(),
});

export type Bill = z.infer<typeof billSchema>;

const billFieldsSchema = z.object({
  period: periodSchema,
  item: createTextSchema(MAX_BILL_ITEM_LENGTH),
  amount: amountSchema,
  dueDate: daySchema,
  reference: createOptionalTextSchema(40)
    .refine(text => text === '' || parseReference(text))
    .transform(parseReference),
});

const billTotalsSchema = z.object({ collected: z.number(), outstanding: z.number() });
export type BillTotals = z.infer<typeof billTotalsSchema>;

const homeTotalsSchema = homeSchema.extend(billTotalsSchema.shape);
export type HomeTotals = z.infer<typeof homeTotalsSchema>;

const paymentProblemSchema = z.enum(['short', 'overpaid', 'repeated', 'unmatched', 'reversed']);
export type PaymentProblem = z.infer<typeof paymentProblemSchema>;

const paymentSchema = z.object({
  id: idSchema,
  /** Null for cash. */
  reference: z.string().nullable(),
  amount: z.number(),
  paidOn: z.string(),
  bill: z.object({ home: homeSchema, item: z.string(), amount: z.number() }).nullable(),
  problem: paymentProblemSchema.nullable(),
  /** How the treasurer settled the problem. Null until then. */
  note: z.string().nullable(),
});

export type Payment = z.infer<typeof paymentSchema>;

const billingSettingsSchema = z.object({
  collectionCode: z.string(),
  graceDays: z.number(),
  maxAmount: z.number(),
  topUpPrefix: z.string(),
});
export type BillingSettings = z.infer<typeof billingSettingsSchema>;

const createCodeSchema = (pattern: RegExp) =>
  z.string().max(20).transform(normalizeText).pipe(z.string().regex(pattern));

const billReasonSchema = byIdSchema.extend({ reason: createTextSchema(200) });
const billPageSchema = createPageSchema(billSchema);

export const billEndpoints = {
  /** Unpaid bills come first. */
  listOwnBills: {
    method: 'GET',
    path: '/bills',
    access: RESIDENTS,
    input: pageInputSchema,
    output: billPageSchema,
    topics: ['bills'],
  },
  getBill: {
    method: 'GET',
    path: '/bills/:id',
    access: RESIDENTS_AND_ADMINS,
    input: byIdSchema,
    output: billSchema,
    topics: ['bills'],
  },
  createBill: {
    method: 'POST',
    path: '/bills',
    access: ADMINS,
    input: billFieldsSchema.extend({ householdId: idSchema }),
    output: byIdSchema,
  },
  correctBill: {
    method: 'PUT',
    path: '/bills/:id',
    access: ADMINS,
    input: billFieldsSchema.extend({ id: idSchema }),
    output: byIdSchema,
  },
  payBillInCash: {
    method: 'POST',
    path: '/bills/:id/cash-payment',
    access: ADMINS,
    input: byIdSchema,
    output: noOutputSchema,
  },
  reopenBill: {
    method: 'POST',
    path: '/bills/:id/reopen',
    access: ADMINS,
    input: billReasonSchema,
    output: noOutputSchema,
  },
  voidBill: {
    method: 'POST',
    path: '/bills/:id/void',
    access: ADMINS,
    input: billReasonSchema,
    output: noOutputSchema,
  },
} satisfies EndpointGroup;

export const treasuryEndpoints = {
  getPeriodTotals: {
    method: 'GET',
    path: '/billing-periods/:period',
    access: ADMINS,
    input: byPeriodSchema,
    output: billTotalsSchema,
    topics: ['bills'],
  },
  listPeriodBills: {
    method: 'GET',
    path: '/billing-periods/:period/bills',
    access: ADMINS,
    input: pageInputSchema.extend({ period: periodSchema, status: billStatusSchema }),
    output: billPageSchema,
    topics: ['bills'],
  },
  copyPreviousPeriod: {
    method: 'POST',
    path: '/billing-periods/:period/copy',
    access: ADMINS,
    input: byPeriodSchema.extend({ dueDate: daySchema, keepsReferences: z.boolean() }),
    output: noOutputSchema,
  },
  exportBills: {
    method: 'GET',
    path: '/billing-periods/:period/export',
    access: ADMINS,
    input: byPeriodSchema,
    output: fileSchema,
  },
  listHomeTotals: {
    method: 'GET',
    path: '/billing-homes',
    access: ADMINS,
    input: pageInputSchema.extend({ owing: flagSchema }),
    output: createPageSchema(homeTotalsSchema),
    topics: ['bills'],
  },
  listHomeBills: {
    method: 'GET',
    path: '/households/:id/bills',
    access: ADMINS,
    input: pageInputSchema.extend({ id: idSchema }),
    output: billPageSchema,
    topics: ['bills'],
  },
  remindOwingHomes: {
    method: 'POST',
    path: '/bill-reminders',
    access: ADMINS,
    input: emptySchema,
    output: homeCountSchema,
  },
  listPayments: {
    method: 'GET',
    path: '/payments',
    access: ADMINS,
    input: pageInputSchema.extend({ unsettled: flagSchema }),
    output: createPageSchema(paymentSchema),
    topics: ['bills'],
  },
  /** With `billId`, the payment also pays that bill. */
  settlePayment: {
    method: 'POST',
    path: '/payments/:id/settlement',
    access: ADMINS,
    input: byIdSchema.extend({ note: createTextSchema(200), billId: idSchema.nullish() }),
    output: noOutputSchema,
  },
  getBillingSettings: {
    method: 'GET',
    path: '/billing-settings',
    access: ADMINS,
    input: emptySchema,
    output: billingSettingsSchema,
    topics: ['bills'],
  },
  updateBillingSettings: {
    method: 'PUT',
    path: '/billing-settings',
    access: ADMINS,
    input: z.object({
      collectionCode: createCodeSchema(/^([0-9A-Z]{3})?$/),
      graceDays: createParsedTextSchema(parseAmount, 'invalid').pipe(z.number().max(730)),
      maxAmount: amountSchema,
      topUpPrefix: createCodeSchema(/^[0-9A-Z]{0,8}$/),
    }),
    output: noOutputSchema,
  },
} satisfies EndpointGroup;
