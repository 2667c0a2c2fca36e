import { formatCents, formatMoney } from '@menkou/contract';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { ChoicePills } from '../../components/ChoicePills';
import { DetailScreen } from '../../components/DetailScreen';
import { Figure } from '../../components/Figure';
import { Field } from '../../components/form/Field';
import { StoreBarcodes } from '../../components/StoreBarcodes';
import { useFormatter, useStores } from '../../providers/contexts';

const AMOUNTS = [100, 300, 500, 1000].map(value => ({ value, label: formatMoney(value) }));

export function TopUpScreen() {
  const { t } = useFormatter();
  const { phone } = useStores();
  const [amount, setAmount] = useState(300);
  return (
    <DetailScreen title={t('phone.topUp')} resource={phone.account({})}>
      {({ balance, pendingTopUp }) => (
        <>
          <Card isRaised>
            <Figure
              label={t('phone.topUp')}
              value={formatMoney(pendingTopUp?.amount ?? amount)}
              hint={t('phone.balance', { amount: formatCents(balance) })}
            />
          </Card>
          {pendingTopUp && <StoreBarcodes {...pendingTopUp} />}
          <Card>
            <Field label={t(pendingTopUp ? 'phone.anotherAmount' : 'bills.amount')}>
              <ChoicePills
                role="radio"
                label={t('bills.amount')}
                choices={AMOUNTS}
                selectedValues={[amount]}
                onPress={setAmount}
              />
            </Field>
            <ActionButton
              variant={pendingTopUp ? 'tinted' : 'solid'}
              label={t('phone.getBarcode')}
              action={options => phone.createTopUp({ amount }, options)}
            />
          </Card>
        </>
      )}
    </DetailScreen>
  );
}
