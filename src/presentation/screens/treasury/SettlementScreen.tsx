import { formatMoney, treasuryEndpoints, type Bill } from '@menkou/contract';
import { useState } from 'react';
import { joinDetails } from '../../../i18n/formatter';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { HomePicker } from '../../components/HomePicker';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { PaymentRow } from './PaymentRow';

export function SettlementScreen({ payment }: ScreenProps<'Settlement'>) {
  const { t, formatMonth } = useFormatter();
  const { treasury } = useStores();
  const [householdId, setHouseholdId] = useState(payment.bill?.home.id ?? null);
  const mayPayBill = payment.problem !== 'overpaid';
  const form = useServerForm({
    schema: treasuryEndpoints.settlePayment.input,
    defaultValues: { id: payment.id, note: '', billId: null },
    submit: treasury.settlePayment,
  });

  function changeHome(id: string | null): void {
    setHouseholdId(id);
    form.setValue('billId', null);
  }

  const listBillChoices = (bills: Bill[]) => [
    { value: null, label: t('treasury.noBill') },
    ...bills
      .filter(bill => bill.status === 'unpaid')
      .map(({ id, period, item, amount }) => ({
        value: id,
        label: joinDetails(formatMonth(period), item, formatMoney(amount)),
      })),
  ];

  return (
    <FormScreen title={t('treasury.settle')} form={form}>
      <RowGroup>
        <PaymentRow payment={payment} />
      </RowGroup>
      <TextField
        control={form.control}
        name="note"
        label={t('treasury.note')}
        hint={t('treasury.noteHint')}
      />
      {mayPayBill && (
        <Field label={t('office.home')}>
          <HomePicker householdId={householdId} onChange={changeHome} />
        </Field>
      )}
      {mayPayBill && householdId && (
        <ResourceView resource={treasury.homeBills({ id: householdId })}>
          {({ items }) => (
            <ChoiceField
              control={form.control}
              name="billId"
              label={t('treasury.alsoPay')}
              choices={listBillChoices(items)}
            />
          )}
        </ResourceView>
      )}
    </FormScreen>
  );
}
