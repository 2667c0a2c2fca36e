import { billEndpoints } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function BillReasonScreen({ billId: id, action }: ScreenProps<'BillReason'>) {
  const { t } = useFormatter();
  const form = useServerForm({
    schema: billEndpoints[action].input,
    defaultValues: { id, reason: '' },
    submit: useStores().bills[action],
  });
  return (
    <FormScreen title={t(`bills.${action}`)} submitLabel={t(`bills.${action}`)} form={form}>
      <TextField control={form.control} name="reason" label={t('bills.reason')} />
    </FormScreen>
  );
}
