import {
  DAY_MS,
  getCallBackTarget,
  VISITOR_PICTURE_DAYS,
  type Message,
  type Party,
} from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { getMessageText } from '../../../i18n/messageText';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { PhotoButton } from '../../components/PhotoButton';
import { useMarkRead } from '../../hooks/useMarkRead';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { BillScreen } from '../bills/BillScreen';
import { BillsScreen } from '../bills/BillsScreen';
import { ParcelDetails } from '../desk/ParcelDetails';
import { GasScreen } from '../gas/GasScreen';
import { IssueScreen } from '../issues/IssueScreen';
import { VoteScreen } from '../votes/VoteScreen';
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
  if (content.type === 'parcel') {
    return <ParcelDetails parcel={content.parcel} codeHint={formatter.t('desk.pickupHint')} />;
  }
  const isPictureKept = Date.now() - Date.parse(createdAt) < VISITOR_PICTURE_DAYS * DAY_MS;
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
      {content.type === 'missedCall' && content.pictureId && isPictureKept && (
        <PhotoButton id={content.pictureId} size="large" label={formatter.t('doors.picture')} />
      )}
      {'peer' in content && <CallBackButton peer={content.peer} />}
    </>
  );
}

/** A message about another record opens that record. */
export function MessageScreen({ id }: ScreenProps<'Message'>) {
  const { t } = useFormatter();
  const { inbox } = useStores();
  const resource = inbox.message({ id });
  const { data } = useResource(resource);
  useMarkRead({ id, read: data?.read ?? true }, inbox.markMessageRead);
  switch (data?.content.type) {
    case 'vote':
      return <VoteScreen id={data.content.voteId} />;
    case 'issue':
      return <IssueScreen id={data.content.issueId} />;
    case 'bill':
      return <BillScreen id={data.content.billId} />;
    case 'billReminder':
      return <BillsScreen />;
    case 'gasReminder':
      return <GasScreen />;
    default:
      return (
        <DetailScreen title={t('inbox.title')} resource={resource}>
          {message => <MessageDetail message={message} />}
        </DetailScreen>
      );
  }
}
