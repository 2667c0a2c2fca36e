import { authEndpoints } from '@menkou/contract';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useMenkouApp } from '../../providers/contexts';
import type { SentCode } from './CodeForm';

interface PhoneFormProps {
  onSent(sentCode: SentCode): void;
}

export function PhoneForm({ onSent }: PhoneFormProps) {
  const { t } = useFormatter();
  const app = useMenkouApp();
  const form = useServerForm({
    schema: authEndpoints.requestCode.input,
    defaultValues: { phone: '' },
    submit: ({ phone }) => app.requestCode(String(phone)),
    onSuccess: (reply, { phone }) => onSent({ ...reply, phone: String(phone) }),
  });
  return (
    <>
      <Text variant="title" role="heading" aria-level={2}>
        {t('signIn.title')}
      </Text>
      <TextField
        control={form.control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton form={form} label={t('signIn.sendCode')} />
    </>
  );
}
