import { toLocalDay, type billEndpoints } from '@menkou/contract';
import type { Context } from '../../context';
import type { Routes } from '../../http/routes';
import { listChanges } from '../audit/audit.service';
import { getHousehold } from '../households/households.repository';
import { createBillPresenter, presentBillPage } from './billPresenter';
import {
  getVisibleBill,
  listHomeBills,
  markBillCorrected,
  type BillRecord,
} from './bills.repository';
import {
  auditBill,
  changeBill,
  getBillWithStatus,
  issueBill,
  setBillStatus,
} from './bills.service';
import { reversePayments } from './payments.repository';
import { recordPayment } from './payments.service';

export function createBillRoutes(context: Context): Routes<typeof billEndpoints> {
  const { db, clock } = context;
  const listReasonChanges = ({ amount }: BillRecord, reason: string) =>
    listChanges(['amount', 'reason'], {}, { amount, reason });
  return {
    listOwnBills: (page, actor) =>
      presentBillPage(
        context,
        actor,
        listHomeBills(db, actor.householdId, actor.occupancyId, page),
      ),
    getBill: ({ id }, actor) => createBillPresenter(context, actor)(getVisibleBill(db, actor, id)),
    createBill({ householdId, ...fields }, actor) {
      const bill = issueBill(context, getHousehold(db, actor.communityId, householdId), {
        ...fields,
        bankBarcodes: null,
      });
      auditBill(context, actor, 'billAdded', bill);
      return { id: bill.id };
    },
    correctBill({ id, ...fields }, actor) {
      changeBill(context, actor, getBillWithStatus(context, actor, id, 'unpaid'), {
        ...fields,
        bankBarcodes: null,
      });
      markBillCorrected(db, id);
      return { id };
    },
    payBillInCash({ id }, actor) {
      const bill = getBillWithStatus(context, actor, id, 'unpaid');
      const paidOn = toLocalDay(clock.now(), actor.timezone);
      recordPayment(context, actor.communityId, {
        amount: bill.amount,
        paidOn,
        billId: id,
        paysBill: true,
        reference: null,
        transactionId: null,
        problem: null,
      });
      setBillStatus(context, actor.communityId, bill, 'paid', paidOn);
      auditBill(context, actor, 'billPaidInCash', bill);
    },
    reopenBill({ id, reason }, actor) {
      const bill = getBillWithStatus(context, actor, id, 'paid');
      markBillCorrected(db, id);
      reversePayments(db, id, reason);
      setBillStatus(context, actor.communityId, bill, 'unpaid');
      auditBill(context, actor, 'billReopened', bill, listReasonChanges(bill, reason));
    },
    voidBill({ id, reason }, actor) {
      const bill = getBillWithStatus(context, actor, id, 'unpaid');
      setBillStatus(context, actor.communityId, bill, 'void');
      auditBill(context, actor, 'billVoided', bill, listReasonChanges(bill, reason));
    },
  };
}
