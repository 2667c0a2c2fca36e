import { formatCents, isEmergencyNumber } from '@menkou/contract';
import { hasErrorCode } from '../../../domain/errors';
import { describeError, joinDetails } from '../../../i18n/formatter';
import { Banner } from '../../components/Banner';
import { Button, type ButtonProps } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { ResourceView } from '../../components/ResourceView';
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
}

function CallButton(props: Pick<ButtonProps, 'onPress' | 'disabledReason' | 'isPending'>) {
  const { t } = useFormatter();
  return <Button {...props} icon="call" tone="good" label={t('phone.call')} />;
}

function DisabledCallButton({ reason }: { reason: string }) {
  return <CallButton disabledReason={reason} onPress={() => {}} />;
}

/** Shows the rate, and offers the call only when the balance covers a minute of it. */
function QuotedCall({ number, balance }: { number: string; balance: number }) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const placeCall = usePlaceCall();
  const resource = useStores().phone.quote({ number });
  const { data: quote, error, isRetrying } = useResource(resource);
  if (hasErrorCode(error, 'timeout', 'offline', 'internal')) {
    return <LoadingState error={isRetrying ? null : error} onRetry={resource.refresh} />;
  }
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

export function DialAction({ number }: DialActionProps) {
  const account = useStores().phone.account({});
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
  if (offlineReason) {
    return <DisabledCallButton reason={offlineReason} />;
  }
  return (
    <ResourceView resource={account}>
      {({ hasOutsideLine, balance }) =>
        hasOutsideLine && number.length >= MIN_QUOTED_LENGTH ? (
          <QuotedCall number={number} balance={balance} />
        ) : (
          <DisabledCallButton
            reason={t(hasOutsideLine ? 'errors.invalidNumber' : 'errors.noOutsideLine')}
          />
        )
      }
    </ResourceView>
  );
}
