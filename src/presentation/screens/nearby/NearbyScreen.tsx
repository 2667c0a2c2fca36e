import type { MerchantCategory } from '@menkou/contract';
import { useState } from 'react';
import { searchMerchants, type NearbyMerchant } from '../../../domain/merchantSearch';
import { joinDetails } from '../../../i18n/formatter';
import { AddButton } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FilterBar } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ListDetailLayout, type RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { Column, Row } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useIdentity, useIsAdmin } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores, useViews } from '../../providers/contexts';
import { AdBanner } from './AdBanner';
import { listMerchantCategories, MERCHANT_STYLES } from './merchantCategories';
import { MerchantScreen } from './MerchantScreen';
import { useDevicePosition } from './useDevicePosition';

function MerchantRow({ merchant, ...link }: RowLink & { merchant: NearbyMerchant }) {
  const { t } = useFormatter();
  const formatDistance = (meters: number) =>
    meters < 995
      ? t('nearby.meters', { value: Math.round(meters / 10) * 10 })
      : t('nearby.kilometers', { value: (meters / 1000).toFixed(1) });
  const { name, category, address, promo, distanceMeters } = merchant;
  return (
    <ListRow
      {...link}
      {...MERCHANT_STYLES[category]}
      title={name}
      subtitle={joinDetails(distanceMeters !== null && formatDistance(distanceMeters), address)}
      pill={promo !== null && { tone: 'warning', icon: 'local-offer', label: promo }}
    />
  );
}

function OriginNote({
  position,
  hasRequestFailed,
  requestPosition,
}: ReturnType<typeof useDevicePosition>) {
  const { t } = useFormatter();
  const fallbackText = t(
    useIdentity().community.coordinates ? 'nearby.fromCommunity' : 'nearby.noOrigin',
  );
  if (position) {
    return (
      <Text variant="caption" tone="quiet">
        {t('nearby.fromDevice')}
      </Text>
    );
  }
  return (
    <Row>
      <Column fills>
        <Text variant="caption" tone="quiet">
          {hasRequestFailed ? `${t('nearby.locationFailed')} ${fallbackText}` : fallbackText}
        </Text>
      </Column>
      <Button variant="plain" label={t('nearby.useLocation')} onPress={requestPosition} />
    </Row>
  );
}

interface MerchantResultsProps {
  filter: { query: string; category: MerchantCategory | null };
  showsMap: boolean;
  getRowLink(id: string): RowLink;
}

function MerchantResults({ filter, showsMap, getRowLink }: MerchantResultsProps) {
  const { t } = useFormatter();
  const { MerchantMap } = useViews();
  const { coordinates } = useIdentity().community;
  const device = useDevicePosition();
  return (
    <ResourceView resource={useStores().nearby.merchants({})}>
      {({ items, ad }) => {
        const merchants = searchMerchants(items, device.position ?? coordinates, filter);
        // Never the device's position: the map's provider sees which area is shown.
        const center = coordinates ?? items[0];
        return showsMap && MerchantMap && center ? (
          <MerchantMap
            center={center}
            merchants={merchants}
            onSelect={id => getRowLink(id).onPress?.()}
          />
        ) : (
          <List
            data={merchants}
            renderItem={({ item }) => <MerchantRow merchant={item} {...getRowLink(item.id)} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <Padded>
                <AdBanner ad={ad} />
                <OriginNote {...device} />
              </Padded>
            }
            ListEmptyComponent={<StateMessage icon="storefront" title={t('nearby.empty')} />}
          />
        );
      }}
    </ResourceView>
  );
}

export function NearbyScreen() {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const hasMap = useViews().MerchantMap !== undefined;
  const [category, setCategory] = useState<MerchantCategory | null>(null);
  const [query, setQuery] = useState('');
  const [showsMap, setShowsMap] = useState(false);
  const addButton = useIsAdmin() && (
    <AddButton label={t('nearby.addMerchant')} onPress={() => navigate('MerchantForm', {})} />
  );
  return (
    <ListDetailLayout detailScreen="Merchant" renderDetail={id => <MerchantScreen id={id} />}>
      {getRowLink => (
        <Screen title={t('nearby.title')} layout="list" action={addButton}>
          <FilterBar
            choices={[
              { value: null, label: t('office.filter_all') },
              ...listMerchantCategories(formatter),
            ]}
            value={category}
            onChange={setCategory}
          />
          <Toolbar>
            <Row>
              <Column fills>
                <SearchInput label={t('nearby.search')} value={query} onChange={setQuery} />
              </Column>
              {hasMap && (
                <IconButton
                  icon={showsMap ? 'list' : 'map'}
                  tone="brand"
                  label={t(showsMap ? 'nearby.showList' : 'nearby.showMap')}
                  onPress={() => setShowsMap(!showsMap)}
                />
              )}
            </Row>
          </Toolbar>
          <MerchantResults
            filter={{ query, category }}
            showsMap={showsMap}
            getRowLink={getRowLink}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
