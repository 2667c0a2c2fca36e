import { Screen } from '../../components/Screen';
import { useFormatter } from '../../providers/contexts';
import { DoorEventList } from './DoorEventList';

export function DoorEventsScreen() {
  const { t } = useFormatter();
  return (
    <Screen title={t('doors.events')} layout="list">
      <DoorEventList />
    </Screen>
  );
}
