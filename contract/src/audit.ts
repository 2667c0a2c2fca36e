import { z } from 'zod';
import { createPageSchema, idSchema, pageInputSchema } from './common';
import { ADMINS, type EndpointGroup } from './endpoint';
import { homeSchema } from './homes';

const auditEntrySchema = z.object({
  id: idSchema,
  at: z.string(),
  /** Null when the operator made the change with the CLI. */
  actorName: z.string().nullable(),
  action: z.enum([
    'householdAdded',
    'householdChanged',
    'householdDeleted',
    'movedOut',
    'voterChanged',
    'memberAdded',
    'memberChanged',
    'memberDeactivated',
    'memberReactivated',
    'communityChanged',
    'stationAdded',
    'stationChanged',
    'stationRemoved',
    'relayChanged',
    'pairingCodeIssued',
    'panelRevoked',
    'billAdded',
    'billChanged',
    'billPaidInCash',
    'billReopened',
    'billVoided',
    'billsCopied',
    'billingSettingsChanged',
    'paymentSettled',
    'rosterImported',
    'billsImported',
    'paymentsImported',
    'rateChanged',
    'rateDeleted',
    'cashTopUp',
    'refund',
  ]),
  /** The name of the member, station or bill at the time. */
  subject: z.string(),
  home: homeSchema.nullable(),
  changes: z.array(
    z.object({
      field: z.enum([
        'displayName',
        'phone',
        'email',
        'role',
        'home',
        'period',
        'item',
        'amount',
        'dueDate',
        'reference',
        'barcodes',
        'count',
        'reason',
      ]),
      from: z.string(),
      to: z.string(),
    }),
  ),
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;
export type AuditChange = AuditEntry['changes'][number];

export const auditEndpoints = {
  listAuditEntries: {
    method: 'GET',
    path: '/audit-log',
    access: ADMINS,
    input: pageInputSchema,
    output: createPageSchema(auditEntrySchema),
    topics: ['audit'],
  },
} satisfies EndpointGroup;
