import { Padded } from '../../components/Padded';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useFormatter, useStores } from '../../providers/contexts';
import { DoorEventRow } from './DoorEventRow';
import { StationRows } from './StationRows';

export function DoorList() {
  const { t } = useFormatter();
  return (
    <ResourceList
      resource={useStores().doors.events({})}
      header={
        <Padded>
          <StationRows />
        </Padded>
      }
      renderRow={event => <DoorEventRow event={event} />}
      empty={{ icon: 'sensor-door', title: t('doors.noEvents'), hint: t('doors.noEventsHint') }}
    />
  );
}

export function DoorEventsScreen() {
  const { t } = useFormatter();
  return (
    <Screen title={t('doors.events')} layout="list">
      <DoorList />
    </Screen>
  );
}
