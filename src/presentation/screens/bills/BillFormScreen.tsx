import { billEndpoints, DEFAULT_BILL_ITEM, getLastDayOfMonth } from '@menkou/contract';
import { CustomField } from '../../components/form/CustomField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { HomeField } from '../../components/form/HomeField';
import { TextField } from '../../components/form/TextField';
import { PeriodStepper } from '../../components/PeriodStepper';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function BillFormScreen({ period, bill }: ScreenProps<'BillForm'>) {
  const { t } = useFormatter();
  const { bills } = useStores();
  const form = useServerForm({
    schema: billEndpoints.createBill.input,
    defaultValues: {
      period,
      item: DEFAULT_BILL_ITEM,
      amount: '',
      dueDate: getLastDayOfMonth(period),
      ...bill,
      reference: bill?.reference ?? '',
    },
    submit: (values, options) =>
      bill ? bills.correctBill({ ...values, id: bill.id }) : bills.createBill(values, options),
  });
  const { control } = form;

  function changePeriod(nextPeriod: string): void {
    if (!bill && form.getValues('dueDate') === getLastDayOfMonth(form.getValues('period'))) {
      form.setValue('dueDate', getLastDayOfMonth(nextPeriod));
    }
    form.setValue('period', nextPeriod, { shouldDirty: true });
  }

  return (
    <FormScreen title={t(bill ? 'bills.correct' : 'bills.add')} form={form}>
      {!bill && <HomeField control={control} name="householdId" />}
      <CustomField control={control} name="period" label={t('bills.period')}>
        {value => <PeriodStepper period={value} onChange={changePeriod} />}
      </CustomField>
      <TextField control={control} name="item" label={t('bills.item')} />
      <TextField control={control} name="amount" label={t('bills.amount')} inputMode="numeric" />
      <DateTimeField control={control} name="dueDate" mode="date" label={t('bills.dueDate')} />
      <TextField
        control={control}
        name="reference"
        label={t('bills.reference')}
        hint={t('bills.referenceHint')}
        autoCapitalize="characters"
      />
    </FormScreen>
  );
}
