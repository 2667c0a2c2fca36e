import { getCallBackTarget, SECOND_MS, type CallRecord } from '@menkou/contract';
import { formatDuration, joinDetails } from '../../../i18n/formatter';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useFormatter, useStores } from '../../providers/contexts';

function CallRow({ record }: { record: CallRecord }) {
  const { t, formatParty, formatInstant } = useFormatter();
  const placeCall = usePlaceCall();
  const isOffline = useOfflineReason() !== null;
  const { peer, direction, state, answeredAt, endedAt } = record;
  const name = formatParty(peer);
  const target = getCallBackTarget(peer);
  const isIncoming = direction === 'incoming';
  const duration =
    answeredAt &&
    endedAt &&
    formatDuration((Date.parse(endedAt) - Date.parse(answeredAt)) / SECOND_MS);
  const missedText = state === 'missed' && t(isIncoming ? 'calls.missed' : 'calls.end_noAnswer');
  return (
    <ListRow
      icon={isIncoming ? 'call-received' : 'call-made'}
      tone={isIncoming && state === 'missed' ? 'danger' : 'brand'}
      title={name}
      subtitle={joinDetails(
        t(`calls.${direction}`),
        formatInstant(record.startedAt),
        duration,
        missedText,
        state === 'declined' && t('calls.end_declined'),
      )}
      accessory={
        target && (
          <IconButton
            icon="call"
            tone="brand"
            label={t('calls.callName', { name })}
            isDisabled={isOffline}
            onPress={() => placeCall(call => call.startCall(target))}
          />
        )
      }
    />
  );
}

export function RecentCalls() {
  const { t } = useFormatter();
  return (
    <ResourceList
      resource={useStores().intercom.recentCalls({})}
      renderRow={record => <CallRow record={record} />}
      empty={{ icon: 'history', title: t('calls.noCalls'), hint: t('calls.noCallsHint') }}
    />
  );
}
