import { addMonths, getLastDayOfMonth, treasuryEndpoints } from '@menkou/contract';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function CopyBillsScreen({ period }: ScreenProps<'CopyBills'>) {
  const { t, formatMonth } = useFormatter();
  const form = useServerForm({
    schema: treasuryEndpoints.copyPreviousPeriod.input,
    defaultValues: { period, dueDate: getLastDayOfMonth(period), keepsReferences: false },
    submit: useStores().treasury.copyPreviousPeriod,
  });
  return (
    <FormScreen title={t('treasury.copy')} submitLabel={t('treasury.copy')} form={form}>
      <Text>
        {t('treasury.copyHint', {
          from: formatMonth(addMonths(period, -1)),
          to: formatMonth(period),
        })}
      </Text>
      <DateTimeField control={form.control} name="dueDate" mode="date" label={t('bills.dueDate')} />
      <SwitchField
        control={form.control}
        name="keepsReferences"
        label={t('treasury.keepsReferences')}
        hint={t('treasury.keepsReferencesHint')}
      />
    </FormScreen>
  );
}
