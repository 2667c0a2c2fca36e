import { SECOND_MS, type CallSnapshot } from '@menkou/contract';
import { useStore } from 'zustand';
import { formatDuration } from '../../../i18n/formatter';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useFormatter, useSession } from '../../providers/contexts';

interface CallStatusTextProps {
  call: CallSnapshot;
}

export function CallStatusText({ call }: CallStatusTextProps) {
  const { t } = useFormatter();
  const { answeredAtMs, isAnswering } = useStore(useSession().call.store);
  const isOffline = useOfflineReason() !== null;
  const nowMs = useNow(SECOND_MS / 2);

  function getStatusText(): string {
    if (call.endReason) {
      return t(`calls.end_${call.endReason}`);
    }
    if (isOffline) {
      return t('calls.reconnecting');
    }
    if (answeredAtMs !== null) {
      return formatDuration((nowMs - answeredAtMs) / SECOND_MS);
    }
    if (call.direction === 'outgoing') {
      return t(`calls.status_${call.reachability}`);
    }
    if (isAnswering) {
      return t('calls.connecting');
    }
    return t(call.isDoorCall ? 'calls.visitorAtDoor' : 'calls.incoming');
  }

  return (
    <Text variant="heading" tone="neutral" isCentered>
      {getStatusText()}
    </Text>
  );
}
