import { daySchema } from '@menkou/contract';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { FilterBar } from '../../components/FilterBar';
import { HomePicker } from '../../components/HomePicker';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Toolbar } from '../../components/Toolbar';
import { TwoColumns } from '../../components/TwoColumns';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores, useViews } from '../../providers/contexts';
import { DoorEventList } from '../doors/DoorEventList';
import { getParcelPill, getParcelRowProps } from './parcelStyles';
import { VisitorList } from './VisitorList';

export function LogScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const { DateTimeInput } = useViews();
  const { desk } = useStores();
  const [tab, setTab] = useState('visitors');
  const [householdId, setHouseholdId] = useState<string | null>(null);
  const [day, setDay] = useState('');
  const filter = { householdId: householdId ?? undefined, day: daySchema.safeParse(day).data };
  const choices = [
    { value: 'visitors', label: t('desk.visitors') },
    { value: 'parcels', label: t('desk.parcels') },
    { value: 'doors', label: t('doors.events') },
  ];
  const dayFilter = (
    <Row>
      <Column fills>
        <DateTimeInput mode="date" label={t('desk.day')} value={day} onChange={setDay} />
      </Column>
      {day !== '' && <Button variant="plain" label={t('desk.anyDay')} onPress={() => setDay('')} />}
    </Row>
  );
  return (
    <Screen title={t('desk.log')} layout="list">
      <FilterBar choices={choices} value={tab} onChange={setTab} />
      <Toolbar>
        <TwoColumns
          first={<HomePicker householdId={householdId} onChange={setHouseholdId} />}
          second={dayFilter}
        />
      </Toolbar>
      {tab === 'visitors' && <VisitorList filter={filter} />}
      {tab === 'doors' && <DoorEventList filter={filter} />}
      {tab === 'parcels' && (
        <ResourceList
          resource={desk.parcels(filter)}
          renderRow={parcel => (
            <ListRow
              {...getParcelRowProps(formatter, parcel)}
              pill={getParcelPill(formatter, parcel)}
              onPress={() => navigate('Parcel', { id: parcel.id })}
            />
          )}
          empty={{ icon: 'inventory-2', title: t('desk.noParcels') }}
        />
      )}
    </Screen>
  );
}
