import { Tile } from '../../components/Tile';
import { TileSection } from '../../components/TileSection';
import { useMember } from '../../hooks/useIdentity';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

export function HomeTiles() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const hasHome = useMember().home !== null;
  const overview = useResource(useStores().overview.home({})).data;
  return (
    <TileSection title={t('home.services')}>
      <Tile
        icon="phone-in-talk"
        tone="brand"
        label={t('calls.title')}
        onPress={() => navigate('IntercomTab')}
      />
      <Tile
        icon="sensor-door"
        tone="good"
        label={t('doors.title')}
        onPress={() => navigate('DoorEvents')}
      />
      <Tile
        icon="campaign"
        tone="danger"
        label={t('notices.title')}
        onPress={() => navigate('Notices')}
      />
      <Tile
        icon="inventory-2"
        tone="warning"
        label={t('desk.parcels')}
        count={overview?.waitingParcelCount}
        onPress={() => navigate('Inbox', { kind: 'parcel' })}
      />
      {hasHome && (
        <Tile
          icon="receipt-long"
          tone="good"
          label={t('bills.title')}
          onPress={() => navigate('Bills', {})}
        />
      )}
      <Tile
        icon="how-to-vote"
        tone="brand"
        label={t('votes.title')}
        onPress={() => navigate('Votes')}
      />
      {hasHome && (
        <Tile
          icon="gas-meter"
          tone="danger"
          label={t('gas.title')}
          onPress={() => navigate('Gas')}
        />
      )}
      {hasHome && (
        <Tile
          icon="build"
          tone="warning"
          label={t('issues.title')}
          onPress={() => navigate('Issues', { isQueue: false })}
        />
      )}
      {hasHome && (
        <Tile
          icon="dialpad"
          tone="brand"
          label={t('phone.title')}
          onPress={() => navigate('Dialer')}
        />
      )}
      <Tile
        icon="storefront"
        tone="warning"
        label={t('nearby.title')}
        onPress={() => navigate('Nearby')}
      />
      <Tile
        icon="event-repeat"
        tone="info"
        label={t('inbox.kind_scheduled')}
        onPress={() => navigate('Inbox', { kind: 'scheduled' })}
      />
      {hasHome && (
        <Tile
          icon="family-restroom"
          tone="neutral"
          label={t('office.household')}
          onPress={() => navigate('OwnHousehold')}
        />
      )}
    </TileSection>
  );
}
