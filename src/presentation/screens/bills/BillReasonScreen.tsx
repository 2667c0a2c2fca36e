import { billEndpoints, formatMoney } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { Figure } from '../../components/Figure';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function BillReasonScreen({ bill, action }: ScreenProps<'BillReason'>) {
  const { t, formatHome, formatMonth } = useFormatter();
  const form = useServerForm({
    schema: billEndpoints[action].input,
    defaultValues: { id: bill.id, reason: '' },
    submit: useStores().bills[action],
  });
  return (
    <FormScreen title={t(`bills.${action}`)} submitLabel={t(`bills.${action}`)} form={form}>
      <Figure
        label={joinDetails(formatHome(bill.home), formatMonth(bill.period), bill.item)}
        value={formatMoney(bill.amount)}
      />
      <TextField control={form.control} name="reason" label={t('bills.reason')} />
    </FormScreen>
  );
}
