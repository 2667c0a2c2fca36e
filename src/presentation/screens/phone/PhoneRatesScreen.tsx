import { formatCents } from '@menkou/contract';
import { AddButton } from '../../components/AddButton';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

export function PhoneRatesScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <Screen
      title={t('phone.rates')}
      layout="list"
      action={
        <AddButton label={t('phone.addRate')} onPress={() => navigate('PhoneRateForm', {})} />
      }
    >
      <ResourceList
        resource={useStores().phone.rates({})}
        renderRow={rate => (
          <ListRow
            title={rate.destination}
            subtitle={rate.prefix}
            value={t('phone.perMinute', { amount: formatCents(rate.centsPerMin) })}
            onPress={() => navigate('PhoneRateForm', { rate })}
          />
        )}
        empty={{ icon: 'public', title: t('phone.noRates'), hint: t('phone.noRatesHint') }}
      />
    </Screen>
  );
}
