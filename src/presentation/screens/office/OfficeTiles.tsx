import { Tile } from '../../components/Tile';
import { TileSection } from '../../components/TileSection';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';

export function OfficeTiles() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <>
      <TileSection title={t('office.daily')}>
        <Tile
          icon="campaign"
          tone="danger"
          label={t('notices.title')}
          onPress={() => navigate('Notices')}
        />
        <Tile
          icon="how-to-vote"
          tone="brand"
          label={t('votes.title')}
          onPress={() => navigate('Votes')}
        />
        <Tile
          icon="build"
          tone="warning"
          label={t('issues.title')}
          onPress={() => navigate('Issues', { isQueue: true })}
        />
        <Tile
          icon="gas-meter"
          tone="good"
          label={t('gas.title')}
          onPress={() => navigate('GasPeriod')}
        />
        <Tile
          icon="event-repeat"
          tone="info"
          label={t('schedules.title')}
          onPress={() => navigate('Schedules')}
        />
        <Tile
          icon="forward-to-inbox"
          tone="brand"
          label={t('inbox.write')}
          onPress={() => navigate('MessageForm')}
        />
        <Tile
          icon="support-agent"
          tone="warning"
          label={t('desk.title')}
          onPress={() => navigate('Desk')}
        />
        <Tile
          icon="manage-search"
          tone="neutral"
          label={t('desk.log')}
          onPress={() => navigate('Log')}
        />
      </TileSection>
      <TileSection title={t('office.money')}>
        <Tile
          icon="receipt-long"
          tone="good"
          label={t('bills.title')}
          onPress={() => navigate('Treasury')}
        />
        <Tile
          icon="storefront"
          tone="warning"
          label={t('treasury.settings')}
          onPress={() => navigate('BillingSettings')}
        />
        <Tile
          icon="public"
          tone="brand"
          label={t('phone.rates')}
          onPress={() => navigate('PhoneRates')}
        />
        <Tile
          icon="savings"
          tone="info"
          label={t('phone.balances')}
          onPress={() => navigate('PhoneBalances')}
        />
      </TileSection>
      <TileSection title={t('office.people')}>
        <Tile
          icon="apartment"
          tone="brand"
          label={t('office.households')}
          onPress={() => navigate('Households')}
        />
        <Tile
          icon="people"
          tone="good"
          label={t('office.members')}
          onPress={() => navigate('Members')}
        />
        <Tile
          icon="upload-file"
          tone="warning"
          label={t('imports.title_roster')}
          onPress={() => navigate('Import', { kind: 'roster' })}
        />
        <Tile
          icon="history"
          tone="neutral"
          label={t('audit.title')}
          onPress={() => navigate('AuditLog')}
        />
      </TileSection>
      <TileSection title={t('office.setup')}>
        <Tile
          icon="doorbell"
          tone="good"
          label={t('stations.title')}
          onPress={() => navigate('Stations')}
        />
        <Tile
          icon="place"
          tone="warning"
          label={t('nearby.title')}
          onPress={() => navigate('Nearby')}
        />
        <Tile icon="ad-units" tone="info" label={t('nearby.ads')} onPress={() => navigate('Ads')} />
        <Tile
          icon="settings"
          tone="neutral"
          label={t('office.community')}
          onPress={() => navigate('CommunityForm')}
        />
      </TileSection>
    </>
  );
}
