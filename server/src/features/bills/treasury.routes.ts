import {
  formatHome,
  type BillStatus,
  type FileReply,
  type ImportColumn,
  type treasuryEndpoints,
} from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { createCsvFile } from '../../spreadsheets/csv';
import { formatHeader } from '../../spreadsheets/headers';
import { recordAudit } from '../audit/audit.service';
import { getHousehold } from '../households/households.repository';
import { createReminderSender } from '../inbox/reminders';
import { getBillingSettings, saveBillingSettings } from './billingSettings.repository';
import { presentBillPage } from './billPresenter';
import {
  listAllPeriodBills,
  listHomeBills,
  listPeriodBills,
  type BillRecord,
} from './bills.repository';
import { copyPreviousPeriod } from './bills.service';
import { getPeriodTotals, listHomeTotals, listOwingHomes } from './billTotals.repository';
import { listPayments } from './payments.repository';
import { settlePayment } from './payments.service';

const STATUS_LABELS: Record<BillStatus, string> = { unpaid: '未繳', paid: '已繳', void: '作廢' };

function createBillsFile(period: string, bills: BillRecord[]): FileReply {
  const columns: ImportColumn[] = [
    'unit',
    'period',
    'item',
    'amount',
    'dueDate',
    'status',
    'paidOn',
    'reference',
  ];
  return createCsvFile(`bills-${period}`, [
    columns.map(formatHeader),
    ...bills.map(bill => [
      formatHome(bill.home, 'zh-TW'),
      period,
      bill.item,
      bill.amount,
      bill.dueDate,
      STATUS_LABELS[bill.status],
      bill.paidOn,
      // Grouped, so that Excel keeps it as text and does not round it to 15 digits.
      bill.reference?.replace(/.{4}(?=.)/g, '$& '),
    ]),
  ]);
}

export function createTreasuryRoutes(context: Context): Routes<typeof treasuryEndpoints> {
  const { db, connections } = context;
  const sendReminders = createReminderSender(context);
  return {
    getPeriodTotals: ({ period }, actor) => getPeriodTotals(db, actor.communityId, period),
    listPeriodBills: (input, actor) =>
      presentBillPage(context, actor, listPeriodBills(db, actor.communityId, input)),
    copyPreviousPeriod: (input, actor) => copyPreviousPeriod(context, actor, input),
    exportBills: ({ period }, actor) =>
      createBillsFile(period, listAllPeriodBills(db, actor.communityId, period)),
    listHomeTotals: (input, actor) => listHomeTotals(db, actor.communityId, input),
    listHomeBills: ({ id, ...page }, actor) =>
      presentBillPage(
        context,
        actor,
        listHomeBills(db, getHousehold(db, actor.communityId, id).id, null, page),
      ),
    remindOwingHomes: (_input, { communityId }) =>
      sendReminders(communityId, listOwingHomes(db, communityId), ({ outstanding }) => ({
        type: 'billReminder',
        amount: outstanding,
      })),
    listPayments: (input, actor) => listPayments(db, actor.communityId, input),
    settlePayment: (input, actor) => settlePayment(context, actor, input),
    getBillingSettings: (_input, actor) => getBillingSettings(db, actor.communityId),
    updateBillingSettings(settings, actor) {
      saveBillingSettings(db, actor.communityId, settings);
      recordAudit(context, actor, 'billingSettingsChanged', { subject: settings.collectionCode });
      connections.publish('bills', { type: 'community', id: actor.communityId });
    },
  };
}
