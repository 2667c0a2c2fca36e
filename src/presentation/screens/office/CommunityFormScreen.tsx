import { formatCoordinates, householdEndpoints, type Directory } from '@menkou/contract';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ResourceScreen } from '../../components/ResourceScreen';
import { useIdentity } from '../../hooks/useIdentity';
import { useServerForm } from '../../hooks/useServerForm';
import { useFormatter, useStores } from '../../providers/contexts';
import { FallbackSwitch } from '../account/FallbackSwitch';

const TIME_ZONES = [
  'Asia/Taipei',
  'Asia/Hong_Kong',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Asia/Bangkok',
  'Australia/Sydney',
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
];

const getCityName = (timeZone: string) => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

function CommunityForm({ buildings }: Pick<Directory, 'buildings'>) {
  const { t, formatBuilding } = useFormatter();
  const { community } = useIdentity();
  const form = useServerForm({
    schema: householdEndpoints.updateCommunity.input,
    defaultValues: {
      ...community,
      coordinates: formatCoordinates(community.coordinates),
      buildings,
    },
    submit: useStores().households.updateCommunity,
  });
  const { control } = form;
  const timeZones = [...new Set([...TIME_ZONES, community.timezone])].map(value => ({
    value,
    label: getCityName(value),
  }));
  return (
    <FormScreen title={t('office.community')} form={form} footer={<FallbackSwitch scope="sms" />}>
      <TextField control={control} name="name" label={t('office.communityName')} />
      <TextField
        control={control}
        name="officePhone"
        label={t('office.officePhone')}
        inputMode="tel"
      />
      <ChoiceField
        control={control}
        name="timezone"
        label={t('office.timezone')}
        choices={timeZones}
      />
      <TextField
        control={control}
        name="coordinates"
        label={t('office.coordinates')}
        hint={t('office.coordinatesHint')}
      />
      {buildings.map(({ name }, index) => (
        <TextField
          key={name}
          control={control}
          name={`buildings.${index}.streetNumber`}
          label={t('office.streetNumber', { building: formatBuilding(name) || community.name })}
        />
      ))}
    </FormScreen>
  );
}

export function CommunityFormScreen() {
  const { t } = useFormatter();
  return (
    <ResourceScreen title={t('office.community')} resource={useStores().intercom.directory({})}>
      {({ buildings }) => <CommunityForm buildings={buildings} />}
    </ResourceScreen>
  );
}
