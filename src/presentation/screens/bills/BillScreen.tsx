import { formatMoney, type Bill } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailScreen } from '../../components/DetailScreen';
import { Figure } from '../../components/Figure';
import { InfoRow } from '../../components/InfoRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Column } from '../../components/Stack';
import { StoreBarcodes } from '../../components/StoreBarcodes';
import { useIsAdmin } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { getBillPill } from './BillList';

function BillActions({ bill }: { bill: Bill }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { bills } = useStores();
  const { id, status } = bill;
  const action = status === 'paid' ? 'reopenBill' : 'voidBill';
  return (
    <>
      {status === 'unpaid' && (
        <>
          <ActionButton
            icon="payments"
            label={t('bills.payCash')}
            confirmation={{
              title: t('bills.payCashTitle', { amount: formatMoney(bill.amount) }),
              confirmLabel: t('bills.payCash'),
            }}
            action={options => bills.payBillInCash({ id }, options)}
          />
          <Button
            variant="tinted"
            icon="edit"
            label={t('bills.correct')}
            onPress={() => navigate('BillForm', { period: bill.period, bill })}
          />
        </>
      )}
      {status !== 'void' && (
        <Button
          variant="plain"
          tone="danger"
          label={t(`bills.${action}`)}
          onPress={() => navigate('BillReason', { bill, action })}
        />
      )}
    </>
  );
}

function HowToPay({ bill: { barcodes, collectableUntil } }: { bill: Bill }) {
  const { t, getToday } = useFormatter();
  // A cached bill may have passed its last day since the server sent it.
  const isExpired = collectableUntil !== null && collectableUntil < getToday();
  return barcodes && !isExpired ? (
    <StoreBarcodes barcodes={barcodes} collectableUntil={collectableUntil} />
  ) : (
    <Banner tone="warning" icon="storefront" text={t('bills.payAtOffice')} />
  );
}

export function BillScreen({ id }: ScreenProps<'Bill'>) {
  const formatter = useFormatter();
  const { t, formatMonth, formatDay, formatHome } = formatter;
  const isAdmin = useIsAdmin();
  return (
    <DetailScreen title={t('bills.bill')} resource={useStores().bills.bill({ id })}>
      {bill => (
        <>
          <Card isRaised>
            <Column gap="xs" align="center">
              <Figure
                label={joinDetails(formatMonth(bill.period), bill.item)}
                value={formatMoney(bill.amount)}
                hint={t('bills.due', { day: formatDay(bill.dueDate) })}
              />
              <Pill {...getBillPill(formatter, bill)} />
            </Column>
          </Card>
          {bill.status === 'unpaid' && <HowToPay bill={bill} />}
          <RowGroup>
            <InfoRow label={t('office.home')} value={formatHome(bill.home)} />
            {bill.reference && <InfoRow label={t('bills.reference')} value={bill.reference} />}
            {bill.paidOn && <InfoRow label={t('bills.paidOn')} value={formatDay(bill.paidOn)} />}
          </RowGroup>
          {isAdmin && <BillActions bill={bill} />}
        </>
      )}
    </DetailScreen>
  );
}
