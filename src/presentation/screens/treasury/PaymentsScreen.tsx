import { useState } from 'react';
import { FilterBar } from '../../components/FilterBar';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { PaymentRow } from './PaymentRow';

export function PaymentsScreen() {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const [unsettled, setUnsettled] = useState(true);
  const choices = [
    { value: true, label: t('treasury.toSettle') },
    { value: false, label: t('office.filter_all') },
  ];
  return (
    <Screen title={t('treasury.payments')} layout="list">
      <FilterBar choices={choices} value={unsettled} onChange={setUnsettled} />
      <ResourceList
        resource={useStores().treasury.payments({ unsettled })}
        renderRow={payment => (
          <PaymentRow
            payment={payment}
            onPress={
              payment.problem && !payment.note
                ? () => navigate('Settlement', { payment })
                : undefined
            }
          />
        )}
        empty={{ icon: 'task-alt', title: t('treasury.noPayments') }}
      />
    </Screen>
  );
}
