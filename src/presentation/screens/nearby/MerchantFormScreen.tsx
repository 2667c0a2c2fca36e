import { formatCoordinates, nearbyEndpoints } from '@menkou/contract';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { listMerchantCategories } from './merchantCategories';

export function MerchantFormScreen({ merchant }: ScreenProps<'MerchantForm'>) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { nearby } = useStores();
  const form = useServerForm({
    schema: nearbyEndpoints.createMerchant.input,
    defaultValues: {
      name: '',
      category: 'food',
      ...merchant,
      coordinates: formatCoordinates(merchant),
      promo: merchant?.promo ?? '',
      promoUntil: merchant?.promoUntil ?? '',
    },
    submit: (values, options) =>
      merchant
        ? nearby.updateMerchant({ ...values, id: merchant.id })
        : nearby.createMerchant(values, options),
  });
  const { control } = form;
  return (
    <FormScreen title={t(merchant ? 'common.edit' : 'nearby.addMerchant')} form={form}>
      <TextField control={control} name="name" label={t('stations.label')} />
      <ChoiceField
        control={control}
        name="category"
        label={t('issues.category')}
        choices={listMerchantCategories(formatter)}
      />
      <TextField
        control={control}
        name="coordinates"
        label={t('office.coordinates')}
        hint={t('office.coordinatesHint')}
      />
      <TextField control={control} name="address" label={t('nearby.address')} />
      <TextField control={control} name="phone" label={t('nearby.phone')} inputMode="tel" />
      <TextField control={control} name="promo" label={t('nearby.promo')} />
      <DateTimeField
        control={control}
        name="promoUntil"
        isOptional
        mode="date"
        label={t('nearby.lastDay')}
      />
    </FormScreen>
  );
}
