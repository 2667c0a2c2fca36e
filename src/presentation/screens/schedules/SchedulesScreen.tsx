import { AddButton } from '../../components/AddButton';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { ScheduleRow } from './ScheduleRow';

export function SchedulesScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <Screen
      title={t('schedules.title')}
      layout="list"
      action={<AddButton label={t('schedules.add')} onPress={() => navigate('ScheduleForm', {})} />}
    >
      <ResourceList
        resource={useStores().schedules.list({})}
        renderRow={schedule => (
          <ScheduleRow schedule={schedule} onPress={() => navigate('ScheduleForm', { schedule })} />
        )}
        empty={{
          icon: 'event-repeat',
          title: t('schedules.empty'),
          hint: t('schedules.emptyHint'),
        }}
      />
    </Screen>
  );
}
