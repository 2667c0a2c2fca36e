import type { DoorEvent } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../providers/contexts';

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

export function DoorEventRow({ event }: DoorEventRowProps) {
  const { t, formatHome, formatInstant } = useFormatter();
  const variant =
    event.type === 'unlock'
      ? (`outcome_${event.outcome ?? 'unconfirmed'}` as const)
      : (`event_${event.type}` as const);
  return (
    <ListRow
      {...EVENT_STYLES[variant]}
      title={t(`doors.${variant}`, { name: event.actorName })}
      subtitle={joinDetails(
        formatInstant(event.at),
        event.stationLabel,
        event.home && formatHome(event.home),
      )}
    />
  );
}
