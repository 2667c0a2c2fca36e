import { relaySchema, stationEndpoints } from '@menkou/contract';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

const METHODS = relaySchema.shape.method.options.map(value => ({ value, label: value }));

export function RelayFormScreen({ station }: ScreenProps<'RelayForm'>) {
  const { t } = useFormatter();
  const form = useServerForm({
    schema: stationEndpoints.setRelay.input,
    defaultValues: {
      id: station.id,
      method: 'GET',
      url: '',
      authentication: 'none',
      ...station.relay,
    },
    submit: useStores().doors.setRelay,
  });
  const { control } = form;
  const origins = station.allowedRelayOrigins.join(', ');
  const authenticationChoices = [
    { value: 'none', label: t('stations.noAuthentication') },
    { value: 'basic', label: 'Basic' },
    { value: 'digestMd5', label: 'Digest MD5' },
    { value: 'digestSha256', label: 'Digest SHA-256' },
  ];
  return (
    <FormScreen title={t('stations.relay')} form={form}>
      <TextField
        control={control}
        name="url"
        label={t('stations.url')}
        hint={origins ? t('stations.allowedOrigins', { origins }) : t('stations.noAllowedOrigins')}
        inputMode="url"
        autoCapitalize="none"
      />
      <ChoiceField control={control} name="method" label={t('stations.method')} choices={METHODS} />
      {form.watch('method') !== 'GET' && (
        <TextField control={control} name="body" label={t('stations.body')} autoCapitalize="none" />
      )}
      <ChoiceField
        control={control}
        name="authentication"
        label={t('stations.authentication')}
        choices={authenticationChoices}
      />
      {form.watch('authentication') !== 'none' && (
        <>
          <TextField
            control={control}
            name="username"
            label={t('stations.username')}
            autoCapitalize="none"
          />
          <TextField
            control={control}
            name="password"
            label={t('stations.password')}
            hint={station.relay ? t('stations.passwordHint') : undefined}
            secureTextEntry
          />
        </>
      )}
    </FormScreen>
  );
}
