import type { DoorEvent, LogFilter } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import { Padded } from '../../components/Padded';
import { PhotoButton } from '../../components/PhotoButton';
import { ResourceList } from '../../components/ResourceList';
import { useFormatter, useStores } from '../../providers/contexts';
import { StationRows } from './StationRows';

const EVENT_STYLES = {
  event_ring: { icon: 'doorbell', tone: 'warning' },
  event_answer: { icon: 'call', tone: 'brand' },
  outcome_opened: { icon: 'lock-open', tone: 'good' },
  outcome_failed: { icon: 'lock', tone: 'danger' },
  outcome_unconfirmed: { icon: 'lock-clock', tone: 'neutral' },
} as const;

interface DoorEventRowProps {
  event: DoorEvent;
}

function DoorEventRow({ event }: DoorEventRowProps) {
  const { t, formatHome, formatInstant } = useFormatter();
  const variant =
    event.type === 'unlock'
      ? (`outcome_${event.outcome ?? 'unconfirmed'}` as const)
      : (`event_${event.type}` as const);
  return (
    <ListRow
      {...EVENT_STYLES[variant]}
      accessory={
        event.pictureId && (
          <PhotoButton id={event.pictureId} size="small" label={t('doors.picture')} />
        )
      }
      title={t(`doors.${variant}`, { name: event.actorName })}
      subtitle={joinDetails(
        formatInstant(event.at),
        event.stationLabel,
        event.home && formatHome(event.home),
      )}
    />
  );
}

interface DoorEventListProps {
  /** Without a filter, the list starts with each door and its Unlock button. */
  filter?: Partial<LogFilter>;
}

export function DoorEventList({ filter }: DoorEventListProps) {
  const { t } = useFormatter();
  return (
    <ResourceList
      resource={useStores().doors.events(filter ?? {})}
      header={
        filter ? null : (
          <Padded>
            <StationRows />
          </Padded>
        )
      }
      renderRow={event => <DoorEventRow event={event} />}
      empty={{ icon: 'sensor-door', title: t('doors.noEvents'), hint: t('doors.noEventsHint') }}
    />
  );
}
