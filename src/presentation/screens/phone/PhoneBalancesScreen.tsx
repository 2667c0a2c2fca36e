import { formatCents, type MemberBalance } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ActionButton } from '../../components/ActionButton';
import { AddButton } from '../../components/AddButton';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';

function MemberBalanceRow({ id, displayName: name, home, active, balance }: MemberBalance) {
  const { t, formatHome } = useFormatter();
  const { phone } = useStores();
  const amount = formatCents(balance);
  return (
    <ListRow
      title={joinDetails(name, amount)}
      subtitle={joinDetails(home && formatHome(home), !active && t('office.filter_inactive'))}
      accessory={
        <ActionButton
          label={t('phone.refund')}
          confirmation={{
            title: t('phone.refundTitle', { amount, name }),
            confirmLabel: t('phone.refund'),
          }}
          action={options => phone.refundPhoneBalance({ id, balance }, options)}
        />
      }
    />
  );
}

export function PhoneBalancesScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <Screen
      title={t('phone.balances')}
      layout="list"
      action={<AddButton label={t('phone.cashTopUp')} onPress={() => navigate('CashTopUp')} />}
    >
      <ResourceList
        resource={useStores().phone.balances({})}
        renderRow={item => <MemberBalanceRow {...item} />}
        empty={{ icon: 'savings', title: t('phone.noBalances') }}
      />
    </Screen>
  );
}
