import { getCallBackTarget, type Message, type Party } from '@menkou/contract';
import { getMessageText } from '../../../i18n/messageText';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

function CallBackButton({ peer }: { peer: Party }) {
  const { t } = useFormatter();
  const placeCall = usePlaceCall();
  const offlineReason = useOfflineReason();
  const target = getCallBackTarget(peer);
  return (
    target && (
      <Button
        icon="call"
        label={t('calls.callBack')}
        disabledReason={offlineReason}
        onPress={() => placeCall(call => call.startCall(target))}
      />
    )
  );
}

function MessageDetail({ message }: { message: Message }) {
  const formatter = useFormatter();
  useMarkRead(message, useStores().inbox.markMessageRead);
  return (
    <>
      <DetailHeader
        icon="phone-missed"
        tone="danger"
        title={getMessageText(formatter, message.content).title}
        subtitle={formatter.formatInstant(message.createdAt)}
      />
      <CallBackButton peer={message.content.peer} />
    </>
  );
}

export function MessageScreen({ id }: ScreenProps<'Message'>) {
  const { t } = useFormatter();
  return (
    <Screen title={t('inbox.title')}>
      <ResourceView resource={useStores().inbox.message({ id })}>
        {message => <MessageDetail message={message} />}
      </ResourceView>
    </Screen>
  );
}
