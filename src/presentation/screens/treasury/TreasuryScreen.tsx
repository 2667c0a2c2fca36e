import { billStatusSchema, formatMoney, type BillStatus } from '@menkou/contract';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { ChoicePills } from '../../components/ChoicePills';
import { FilterBar } from '../../components/FilterBar';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { PeriodStepper } from '../../components/PeriodStepper';
import { RemindButton } from '../../components/RemindButton';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { BillList } from '../bills/BillList';
import { BillScreen } from '../bills/BillScreen';
import { PeriodSummary } from './PeriodSummary';

function HomeTotalsList({ owing }: { owing: boolean }) {
  const { t, formatHome } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { treasury } = useStores();
  return (
    <ResourceList
      resource={treasury.homeTotals({ owing })}
      header={
        owing ? (
          <Padded>
            <RemindButton
              label={t('treasury.remind')}
              action={options => treasury.remindOwingHomes({}, options)}
            />
          </Padded>
        ) : null
      }
      renderRow={home => (
        <ListRow
          title={formatHome(home)}
          subtitle={`${t('treasury.collected')} ${formatMoney(home.collected)}`}
          pill={
            home.outstanding > 0 && {
              tone: 'warning',
              label: `${t('bills.state_unpaid')} ${formatMoney(home.outstanding)}`,
            }
          }
          onPress={() => navigate('Bills', { home })}
        />
      )}
      empty={{ icon: 'task-alt', title: t('treasury.nobodyOwes') }}
    />
  );
}

export function TreasuryScreen() {
  const { t, getThisMonth } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { treasury } = useStores();
  const [view, setView] = useState('byPeriod');
  const [period, setPeriod] = useState(getThisMonth);
  const [status, setStatus] = useState<BillStatus>('unpaid');
  const views = (['byPeriod', 'owing', 'byHome'] as const).map(value => ({
    value,
    label: t(`treasury.${value}`),
  }));
  const statuses = billStatusSchema.options.map(value => ({
    value,
    label: t(`bills.state_${value}`),
  }));
  const periodHeader = (
    <Padded>
      <PeriodStepper period={period} onChange={setPeriod} />
      <PeriodSummary period={period} />
      <ChoicePills role="tab" choices={statuses} selectedValues={[status]} onPress={setStatus} />
    </Padded>
  );
  return (
    <ListDetailLayout detailScreen="Bill" renderDetail={id => <BillScreen id={id} />}>
      {getRowLink => (
        <Screen
          title={t('bills.title')}
          layout="list"
          action={
            <AddButton label={t('bills.add')} onPress={() => navigate('BillForm', { period })} />
          }
        >
          <FilterBar choices={views} value={view} onChange={setView} />
          {view === 'byPeriod' ? (
            <BillList
              resource={treasury.periodBills({ period, status })}
              getRowLink={getRowLink}
              header={periodHeader}
              showsHomes
            />
          ) : (
            <HomeTotalsList owing={view === 'owing'} />
          )}
        </Screen>
      )}
    </ListDetailLayout>
  );
}
