import { pairingEndpoints } from '@menkou/contract';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useMenkouApp } from '../../providers/contexts';

export function PairingForm() {
  const { t } = useFormatter();
  const app = useMenkouApp();
  const form = useServerForm({
    schema: pairingEndpoints.pairPanel.input,
    defaultValues: { code: '' },
    submit: ({ code }) => app.pairPanel(code),
  });
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('signIn.pairLink')}
      </Text>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.pairingCode')}
        hint={t('signIn.pairHint')}
        inputMode="numeric"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('signIn.pair')} />
    </>
  );
}
