import { getCallBackTarget, type Message, type Party } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { getMessageText } from '../../../i18n/messageText';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { ParcelDetails } from '../desk/ParcelDetails';
import { getMessageStyle } from './messageStyles';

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
  const { content, createdAt } = message;
  useMarkRead(message, useStores().inbox.markMessageRead);
  if (content.type === 'parcel') {
    return <ParcelDetails parcel={content.parcel} />;
  }
  const { title, body } = getMessageText(formatter, content);
  return (
    <>
      <DetailHeader
        {...getMessageStyle(message)}
        title={title}
        subtitle={joinDetails(
          content.type === 'text' && content.senderName,
          formatter.formatInstant(createdAt),
        )}
        body={body}
      />
      {'peer' in content && <CallBackButton peer={content.peer} />}
    </>
  );
}

export function MessageScreen({ id }: ScreenProps<'Message'>) {
  const { t } = useFormatter();
  return (
    <DetailScreen title={t('inbox.title')} resource={useStores().inbox.message({ id })}>
      {message => <MessageDetail message={message} />}
    </DetailScreen>
  );
}
