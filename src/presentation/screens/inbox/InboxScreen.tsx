import { getMessageText } from '../../../i18n/messageText';
import { ListDetailLayout } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { Screen } from '../../components/Screen';
import { useFormatter, useStores } from '../../providers/contexts';
import { MessageScreen } from './MessageScreen';

export function InboxScreen() {
  const formatter = useFormatter();
  const { t, formatInstant } = formatter;
  const { inbox } = useStores();
  return (
    <ListDetailLayout detailScreen="Message" renderDetail={id => <MessageScreen id={id} />}>
      {getRowLink => (
        <Screen title={t('inbox.title')} layout="list">
          <ResourceList
            resource={inbox.messages({ kind: 'personal' })}
            renderRow={message => (
              <ListRow
                icon="phone-missed"
                tone="danger"
                title={getMessageText(formatter, message.content).title}
                subtitle={formatInstant(message.createdAt)}
                isUnread={!message.read}
                {...getRowLink(message.id)}
              />
            )}
            empty={{ icon: 'inbox', title: t('inbox.empty_personal') }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
