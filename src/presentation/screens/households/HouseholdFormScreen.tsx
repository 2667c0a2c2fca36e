import { addressSchema } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function HouseholdFormScreen({ home }: ScreenProps<'HouseholdForm'>) {
  const { t, formatFloor } = useFormatter();
  const { households } = useStores();
  const form = useServerForm({
    schema: addressSchema,
    defaultValues: {
      building: home?.building ?? '',
      floor: home ? formatFloor(home.floor) : '',
      unit: home?.unit ?? '',
    },
    submit: (address, options) =>
      home
        ? households.updateHousehold({ ...address, id: home.id })
        : households.createHousehold(address, options),
  });
  return (
    <FormScreen title={t(home ? 'office.editAddress' : 'office.addHousehold')} form={form}>
      <TextField
        control={form.control}
        name="building"
        label={t('office.building')}
        hint={t('office.buildingHint')}
        autoCapitalize="characters"
      />
      <TextField
        control={form.control}
        name="floor"
        label={t('office.floor')}
        autoCapitalize="characters"
      />
      <TextField
        control={form.control}
        name="unit"
        label={t('office.unit')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
