import { formatCents, isEmergencyNumber, type PhoneAccount } from '@menkou/contract';
import { describeError, joinDetails } from '../../../i18n/formatter';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useResource } from '../../hooks/useResource';
import { useScreenNavigation } from '../../navigation/navigation';
import { openPhoneDialler } from '../../navigation/phoneDialler';
import { useFormatter, useStores } from '../../providers/contexts';

const MIN_QUOTED_LENGTH = 8;

interface DialActionProps {
  number: string;
  account: PhoneAccount | undefined;
}

function CallButton(props: Pick<ButtonProps, 'onPress' | 'disabledReason' | 'isPending'>) {
  const { t } = useFormatter();
  return <Button {...props} icon="call" tone="good" label={t('phone.call')} />;
}

/** Shows the rate, and offers the call only when the balance covers a minute of it. */
function QuotedCall({ number, balance }: { number: string; balance: number }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const placeCall = usePlaceCall();
  const { data: quote, error } = useResource(useStores().phone.quote({ number }));
  return (
    <>
      {quote && balance < quote.centsPerMin ? (
        <Banner tone="warning" text={t('errors.balanceTooLow')}>
          <Button label={t('phone.topUp')} onPress={() => navigate('TopUp')} />
        </Banner>
      ) : (
        <CallButton
          isPending={!quote && !error}
          disabledReason={error && describeError(t, error)}
          onPress={() => placeCall(call => call.dialOutside(number))}
        />
      )}
      {quote && (
        <Text variant="strong" isCentered>
          {joinDetails(
            quote.destination,
            t('phone.perMinute', { amount: formatCents(quote.centsPerMin) }),
          )}
        </Text>
      )}
    </>
  );
}

export function DialAction({ number, account }: DialActionProps) {
  const { t } = useFormatter();
  const offlineReason = useOfflineReason();
  if (isEmergencyNumber(number)) {
    return (
      <>
        <CallButton onPress={() => openPhoneDialler(number)} />
        <Text variant="strong" isCentered>
          {t('phone.emergency')}
        </Text>
      </>
    );
  }
  if (account?.hasOutsideLine && !offlineReason && number.length >= MIN_QUOTED_LENGTH) {
    return <QuotedCall number={number} balance={account.balance} />;
  }
  return (
    <CallButton
      disabledReason={
        offlineReason ??
        t(account?.hasOutsideLine === false ? 'errors.noOutsideLine' : 'errors.invalidNumber')
      }
      onPress={() => {}}
    />
  );
}
