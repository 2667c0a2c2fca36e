import { phoneEndpoints } from '@menkou/contract';
import { useState } from 'react';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { HomeMemberField } from '../../components/form/HomeMemberField';
import { TextField } from '../../components/form/TextField';
import { HomePicker } from '../../components/HomePicker';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';

export function CashTopUpScreen() {
  const { t } = useFormatter();
  const [householdId, setHouseholdId] = useState<string | null>(null);
  const form = useServerForm({
    schema: phoneEndpoints.topUpInCash.input,
    defaultValues: { id: '', amount: '' },
    submit: useStores().phone.topUpInCash,
  });
  return (
    <FormScreen title={t('phone.cashTopUp')} form={form}>
      <Field label={t('office.home')} error={householdId ? undefined : form.formState.errors.id}>
        <HomePicker householdId={householdId} onChange={setHouseholdId} />
      </Field>
      {householdId && (
        <HomeMemberField
          control={form.control}
          name="id"
          label={t('office.member')}
          householdId={householdId}
        />
      )}
      <TextField
        control={form.control}
        name="amount"
        label={t('bills.amount')}
        inputMode="numeric"
      />
    </FormScreen>
  );
}
