import type { Schedule } from '@menkou/contract';
import type { RowLink } from '../../components/ListDetailLayout';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../providers/contexts';

interface ScheduleRowProps extends RowLink {
  schedule: Schedule;
}

export function ScheduleRow({ schedule: { title, rule, nextAt }, ...link }: ScheduleRowProps) {
  const { t, formatInstant, formatWeekday } = useFormatter();
  const days = rule.weekdays.map(formatWeekday).join(t('common.listSeparator'));
  const ruleText = t(`schedules.${rule.frequency}Rule`, {
    days,
    day: rule.monthDay,
    time: rule.time,
  });
  return (
    <ListRow
      {...link}
      icon="event-repeat"
      tone="info"
      title={title}
      subtitle={`${ruleText}\n${t('schedules.next', { time: formatInstant(nextAt) })}`}
    />
  );
}
