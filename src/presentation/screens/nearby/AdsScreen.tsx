import type { AdSlot } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { AddButton } from '../../components/AddButton';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

export function AdsScreen() {
  const { t, formatDay, getToday } = useFormatter();
  const { navigate } = useScreenNavigation();

  const renderRow = (ad: AdSlot) => (
    <ListRow
      icon="ad-units"
      title={ad.merchantName ?? t('nearby.ad')}
      subtitle={joinDetails(
        t(`${ad.screen}.title`),
        t('nearby.promoUntil', { day: formatDay(ad.activeUntil) }),
      )}
      pill={ad.activeUntil < getToday() && { tone: 'neutral', label: t('nearby.ended') }}
      onPress={() => navigate('AdForm', { ad })}
    />
  );

  return (
    <Screen
      title={t('nearby.ads')}
      layout="list"
      action={<AddButton label={t('nearby.addAd')} onPress={() => navigate('AdForm', {})} />}
    >
      <ResourceList
        resource={useStores().nearby.ads({})}
        renderRow={renderRow}
        empty={{ icon: 'ad-units', title: t('nearby.noAds'), hint: t('nearby.noAdsHint') }}
      />
    </Screen>
  );
}
