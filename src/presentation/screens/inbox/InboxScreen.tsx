import { messageKindSchema, type Message } from '@menkou/contract';
import { useState } from 'react';
import { joinDetails } from '../../../i18n/formatter';
import { getMessageText } from '../../../i18n/messageText';
import { FilterBar } from '../../components/FilterBar';
import { IconButton } from '../../components/IconButton';
import { ListDetailLayout, type RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { ResourceList } from '../../components/ResourceList';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useResource } from '../../hooks/useResource';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { getParcelPill } from '../desk/parcelStyles';
import { ScheduleRow } from '../schedules/ScheduleRow';
import { MessageScreen } from './MessageScreen';
import { getMessageStyle, KIND_STYLES } from './messageStyles';

const MAX_INLINE_BODY_LENGTH = 40;

function MessageRow({ message, ...link }: RowLink & { message: Message }) {
  const formatter = useFormatter();
  const { content, createdAt } = message;
  const { title, body } = getMessageText(formatter, content);
  return (
    <ListRow
      {...link}
      {...getMessageStyle(message)}
      title={title}
      subtitle={joinDetails(
        formatter.formatInstant(createdAt),
        body.length <= MAX_INLINE_BODY_LENGTH && body,
      )}
      pill={content.type === 'parcel' && getParcelPill(formatter, content.parcel)}
      isUnread={!message.read}
    />
  );
}

function UpcomingSchedules() {
  const { t } = useFormatter();
  const schedules = useResource(useStores().schedules.list({})).data?.items ?? [];
  if (schedules.length === 0) {
    return null;
  }
  return (
    <Padded>
      <Section title={t('schedules.upcoming')}>
        <RowGroup>
          {schedules.map(schedule => (
            <ScheduleRow key={schedule.id} schedule={schedule} />
          ))}
        </RowGroup>
      </Section>
    </Padded>
  );
}

export function InboxScreen({ kind: initialKind = 'personal' }: ScreenProps<'Inbox'>) {
  const { t } = useFormatter();
  const { inbox } = useStores();
  const { runAction } = useAction();
  const isOffline = useOfflineReason() !== null;
  const [kind, setKind] = useState(initialKind);
  const counts = useResource(inbox.unreadCounts({})).data;
  const choices = messageKindSchema.options.map(value => ({
    value,
    label: t(`inbox.kind_${value}`),
    count: counts?.[value],
  }));
  const markReadButton = (
    <IconButton
      icon="done-all"
      tone="brand"
      label={t('inbox.markAllRead')}
      isDisabled={isOffline || !counts?.[kind]}
      onPress={() => runAction(() => inbox.markKindRead({ kind }))}
    />
  );
  return (
    <ListDetailLayout detailScreen="Message" renderDetail={id => <MessageScreen id={id} />}>
      {getRowLink => (
        <Screen title={t('inbox.title')} layout="list" action={markReadButton}>
          <FilterBar choices={choices} value={kind} onChange={setKind} />
          <ResourceList
            resource={inbox.messages({ kind })}
            header={kind === 'scheduled' ? <UpcomingSchedules /> : null}
            renderRow={message => <MessageRow message={message} {...getRowLink(message.id)} />}
            empty={{
              icon: KIND_STYLES[kind].icon,
              title: t(`inbox.empty_${kind}`),
              hint: t('inbox.emptyHint'),
            }}
          />
        </Screen>
      )}
    </ListDetailLayout>
  );
}
