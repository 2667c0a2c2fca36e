import { treasuryEndpoints, type BillingSettings } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ResourceScreen } from '../../components/ResourceScreen';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';

function BillingSettingsForm({ settings }: { settings: BillingSettings }) {
  const { t } = useFormatter();
  const form = useServerForm({
    schema: treasuryEndpoints.updateBillingSettings.input,
    defaultValues: settings,
    submit: useStores().treasury.updateBillingSettings,
  });
  const { control } = form;
  return (
    <FormScreen title={t('treasury.settings')} form={form}>
      <TextField
        control={control}
        name="collectionCode"
        label={t('treasury.collectionCode')}
        hint={t('treasury.collectionCodeHint')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="graceDays"
        label={t('treasury.graceDays')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="maxAmount"
        label={t('treasury.maxAmount')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="topUpPrefix"
        label={t('treasury.topUpPrefix')}
        hint={t('treasury.topUpPrefixHint')}
      />
    </FormScreen>
  );
}

export function BillingSettingsScreen() {
  const { t } = useFormatter();
  return (
    <ResourceScreen title={t('treasury.settings')} resource={useStores().treasury.settings({})}>
      {settings => <BillingSettingsForm settings={settings} />}
    </ResourceScreen>
  );
}
