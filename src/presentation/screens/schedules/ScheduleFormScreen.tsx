import { listOccurrences, scheduleEndpoints, type ScheduleRule } from '@menkou/contract';
import { toggleItem } from '../../../domain/toggleItem';
import { Banner } from '../../components/Banner';
import { ChoicePills } from '../../components/ChoicePills';
import { DestructiveButton } from '../../components/DestructiveButton';
import { ChoiceField } from '../../components/form/ChoiceField';
import { CustomField } from '../../components/form/CustomField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useIdentity } from '../../hooks/useIdentity';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const MONTH_DAYS = Array.from({ length: 31 }, (_value, index) => ({
  value: index + 1,
  label: String(index + 1),
}));
const NEW_RULE: ScheduleRule = { frequency: 'weekly', weekdays: [], monthDay: 1, time: '09:00' };

function NextTimes({ rule }: { rule: ScheduleRule }) {
  const { t, formatInstant } = useFormatter();
  const { timezone } = useIdentity().community;
  const occurrences = rule.time ? listOccurrences(rule, timezone, Date.now(), 3) : [];
  return (
    occurrences.length > 0 && (
      <Banner
        tone="info"
        icon="event"
        text={[t('schedules.nextTimes'), ...occurrences.map(formatInstant)].join('\n')}
      />
    )
  );
}

export function ScheduleFormScreen({ schedule }: ScreenProps<'ScheduleForm'>) {
  const { t, formatWeekday } = useFormatter();
  const { schedules } = useStores();
  const form = useServerForm({
    schema: scheduleEndpoints.createSchedule.input,
    defaultValues: schedule ?? { title: '', body: '', rule: NEW_RULE },
    submit: (values, options) =>
      schedule
        ? schedules.updateSchedule({ ...values, id: schedule.id })
        : schedules.createSchedule(values, options),
  });
  const { control } = form;
  const rule = form.watch('rule');
  const frequencies = (['weekly', 'monthly'] as const).map(value => ({
    value,
    label: t(`schedules.${value}`),
  }));
  const weekdays = WEEKDAYS.map(value => ({ value, label: formatWeekday(value) }));
  const deleteButton = schedule && (
    <DestructiveButton
      label={t('schedules.delete')}
      action={() => schedules.deleteSchedule({ id: schedule.id })}
      closesScreen
    />
  );
  return (
    <FormScreen
      title={t(schedule ? 'schedules.schedule' : 'schedules.add')}
      form={form}
      footer={deleteButton}
    >
      <TextField control={control} name="title" label={t('common.title')} />
      <TextField control={control} name="body" label={t('common.body')} multiline />
      <ChoiceField
        control={control}
        name="rule.frequency"
        label={t('schedules.frequency')}
        choices={frequencies}
      />
      {rule.frequency === 'weekly' ? (
        <CustomField control={control} name="rule.weekdays" label={t('schedules.weekdays')}>
          {(selected, onChange) => (
            <ChoicePills
              role="checkbox"
              label={t('schedules.weekdays')}
              choices={weekdays}
              selectedValues={selected}
              onPress={day => onChange(toggleItem(selected, day).sort())}
            />
          )}
        </CustomField>
      ) : (
        <ChoiceField
          control={control}
          name="rule.monthDay"
          label={t('schedules.monthDay')}
          hint={t('schedules.monthDayHint')}
          choices={MONTH_DAYS}
        />
      )}
      <DateTimeField control={control} name="rule.time" mode="time" label={t('schedules.time')} />
      <NextTimes rule={rule} />
    </FormScreen>
  );
}
