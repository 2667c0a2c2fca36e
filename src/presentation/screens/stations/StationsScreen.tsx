import { AddButton } from '../../components/AddButton';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { StationScreen } from './StationScreen';
import { getStationSummary } from './stationSummary';

export function StationsScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const { doors } = useStores();
  return (
    <ListDetailLayout detailScreen="Station" renderDetail={id => <StationScreen id={id} />}>
      {getRowLink => (
        <Screen
          title={t('stations.title')}
          layout="list"
          action={
            <AddButton label={t('stations.add')} onPress={() => navigate('StationForm', {})} />
          }
        >
          <ResourceList
            resource={doors.stations({})}
            renderRow={station => (
              <ListRow {...getStationSummary(formatter, station)} {...getRowLink(station.id)} />
            )}
            empty={{ icon: 'doorbell', title: t('stations.empty'), hint: t('stations.emptyHint') }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
