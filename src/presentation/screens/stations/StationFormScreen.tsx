import { stationEndpoints } from '@menkou/contract';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

export function StationFormScreen({ station }: ScreenProps<'StationForm'>) {
  const { t } = useFormatter();
  const { doors } = useStores();
  const form = useServerForm({
    schema: stationEndpoints.createStation.input,
    defaultValues: { label: station?.label ?? '', hasVideo: station?.hasVideo ?? true },
    submit: (values, options) =>
      station
        ? doors.updateStation({ ...values, id: station.id })
        : doors.createStation(values, options),
  });
  return (
    <FormScreen title={t(station ? 'stations.station' : 'stations.add')} form={form}>
      <TextField control={form.control} name="label" label={t('stations.label')} />
      <SwitchField control={form.control} name="hasVideo" label={t('stations.hasVideo')} />
    </FormScreen>
  );
}
