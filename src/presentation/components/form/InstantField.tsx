import { daySchema, toInstant, toLocalTime } from '@menkou/contract';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useIdentity } from '../../hooks/useIdentity';
import { useFormatter, useViews } from '../../providers/contexts';
import { Field, type BoundFieldProps } from './Field';

/** A day and a time in the community's zone, held in the form as an instant. */
export function InstantField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values>) {
  const { t } = useFormatter();
  const { DateTimeInput } = useViews();
  const { timezone } = useIdentity().community;
  const { field, fieldState } = useController({ control, name });
  const [parts, setParts] = useState(() => {
    const local = toLocalTime(field.value, timezone);
    return { day: local.format('YYYY-MM-DD'), time: local.format('HH:mm') };
  });

  function changeParts({ day, time }: typeof parts): void {
    setParts({ day, time });
    field.onChange(daySchema.safeParse(day).success && time ? toInstant(day, time, timezone) : '');
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <DateTimeInput
        mode="date"
        label={`${label}: ${t('desk.day')}`}
        value={parts.day}
        onChange={day => changeParts({ ...parts, day })}
      />
      <DateTimeInput
        mode="time"
        label={`${label}: ${t('schedules.time')}`}
        value={parts.time}
        onChange={time => changeParts({ ...parts, time })}
      />
    </Field>
  );
}
