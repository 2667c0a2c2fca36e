import type { Merchant } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useIsAdmin } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import { openPhoneDialler } from '../../navigation/phoneDialler';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { MERCHANT_STYLES } from './merchantCategories';

function MerchantDetail({ merchant }: { merchant: Merchant }) {
  const { t, formatDay } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { nearby } = useStores();
  const { id, name, category, address, phone, promo, promoUntil } = merchant;
  return (
    <>
      <DetailHeader
        {...MERCHANT_STYLES[category]}
        title={name}
        subtitle={t(`nearby.category_${category}`)}
      />
      {promo !== null && (
        <Banner
          tone="warning"
          icon="local-offer"
          text={joinDetails(
            promo,
            promoUntil && t('nearby.promoUntil', { day: formatDay(promoUntil) }),
          )}
        />
      )}
      <RowGroup>
        {address !== '' && <ListRow icon="place" title={address} />}
        {phone !== '' && (
          <ListRow icon="call" title={phone} onPress={() => openPhoneDialler(phone)} />
        )}
      </RowGroup>
      {useIsAdmin() && (
        <>
          <Button
            variant="tinted"
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigate('MerchantForm', { merchant })}
          />
          <DestructiveButton
            label={t('nearby.deleteMerchant')}
            action={() => nearby.deleteMerchant({ id })}
            closesScreen
          />
        </>
      )}
    </>
  );
}

export function MerchantScreen({ id }: ScreenProps<'Merchant'>) {
  const { t } = useFormatter();
  return (
    <DetailScreen title={t('nearby.merchant')} resource={useStores().nearby.merchant({ id })}>
      {merchant => <MerchantDetail merchant={merchant} />}
    </DetailScreen>
  );
}
