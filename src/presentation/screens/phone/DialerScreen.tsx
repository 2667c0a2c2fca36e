import { formatCents, formatPhoneNumber } from '@menkou/contract';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatDuration, joinDetails } from '../../../i18n/formatter';
import { Button } from '../../components/Button';
import { FilterBar } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { Keypad } from '../../components/Keypad';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { textVariants } from '../../constants/theme';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter, useStores } from '../../providers/contexts';
import { DialAction } from './DialAction';

function PhoneHistory({ onRedial }: { onRedial(number: string): void }) {
  const { t, formatInstant } = useFormatter();
  return (
    <ResourceList
      resource={useStores().phone.calls({})}
      renderRow={({ number, at, seconds, cost }) => (
        <ListRow
          title={formatPhoneNumber(number)}
          subtitle={joinDetails(
            formatInstant(at),
            seconds > 0 ? formatDuration(seconds) : t('calls.end_noAnswer'),
          )}
          value={formatCents(cost)}
          endIcon="call"
          onPress={() => onRedial(number)}
        />
      )}
      empty={{ icon: 'history', title: t('calls.noCalls'), hint: t('phone.noCallsHint') }}
    />
  );
}

function BalanceRow({ balance }: { balance: number }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  return (
    <Row>
      <Column fills>
        <Text variant="heading">{t('phone.balance', { amount: formatCents(balance) })}</Text>
      </Column>
      <Button
        variant="tinted"
        icon="add-card"
        label={t('phone.topUp')}
        onPress={() => navigate('TopUp')}
      />
    </Row>
  );
}

export function DialerScreen() {
  const { t } = useFormatter();
  const account = useResource(useStores().phone.account({})).data;
  const [tab, setTab] = useState('keypad');
  const [number, setNumber] = useState('');
  const tabs = (['keypad', 'history'] as const).map(value => ({
    value,
    label: t(`phone.${value}`),
  }));

  /** Goes through the keypad, so that today's rate is seen before dialling. */
  function prepareRedial(previousNumber: string): void {
    setNumber(previousNumber);
    setTab('keypad');
  }

  return (
    <Screen title={t('phone.title')} layout="list">
      <FilterBar choices={tabs} value={tab} onChange={setTab} />
      {tab === 'history' ? (
        <PhoneHistory onRedial={prepareRedial} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.keypad}>
          <Padded>
            {account?.hasOutsideLine && <BalanceRow balance={account.balance} />}
            <Input
              label={t('phone.number')}
              placeholder={t('phone.number')}
              value={number}
              onChangeText={setNumber}
              maxLength={30}
              inputMode="tel"
              showSoftInputOnFocus={false}
              style={styles.number}
            />
            <Keypad keys="123456789+0" onPress={key => setNumber(number + key)}>
              <IconButton
                icon="backspace"
                label={t('phone.deleteDigit')}
                onPress={() => setNumber(number.slice(0, -1))}
              />
            </Keypad>
            <DialAction number={number} />
          </Padded>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  number: { fontSize: textVariants.headline.fontSize, textAlign: 'center' },
});
