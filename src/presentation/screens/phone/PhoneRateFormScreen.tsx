import { phoneRateFieldsSchema } from '@menkou/contract';
import { z } from 'zod';
import { DestructiveButton } from '../../components/DestructiveButton';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

const formSchema = phoneRateFieldsSchema.omit({ centsPerMin: true }).extend({
  price: z
    .string()
    .trim()
    .regex(/^\d{1,3}(\.\d\d?)?$/)
    .refine(text => Number(text) > 0),
});

export function PhoneRateFormScreen({ rate }: ScreenProps<'PhoneRateForm'>) {
  const { t } = useFormatter();
  const { phone } = useStores();
  const form = useServerForm({
    schema: formSchema,
    defaultValues: {
      prefix: '+',
      destination: '',
      ...rate,
      price: rate ? String(rate.centsPerMin / 100) : '',
    },
    submit: ({ price, ...fields }) =>
      phone.savePhoneRate({ ...fields, centsPerMin: Math.round(Number(price) * 100) }),
  });
  const deleteButton = rate && (
    <DestructiveButton
      label={t('phone.deleteRate')}
      action={() => phone.deletePhoneRate({ id: rate.id })}
      closesScreen
    />
  );
  return (
    <FormScreen title={rate?.prefix ?? t('phone.addRate')} form={form} footer={deleteButton}>
      {!rate && (
        <TextField
          control={form.control}
          name="prefix"
          label={t('phone.prefix')}
          hint={t('phone.prefixHint')}
          inputMode="tel"
        />
      )}
      <TextField control={form.control} name="destination" label={t('phone.destination')} />
      <TextField control={form.control} name="price" label={t('phone.price')} inputMode="decimal" />
    </FormScreen>
  );
}
