import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from '../../../domain/views';
import { useViews } from '../../providers/contexts';
import { CustomField } from './CustomField';
import type { BoundFieldProps } from './Field';

type DateTimeFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Pick<DateTimeInputProps, 'mode'>;

export function DateTimeField<Values extends FieldValues>({
  mode,
  ...field
}: DateTimeFieldProps<Values>) {
  const { DateTimeInput } = useViews();
  return (
    <CustomField {...field}>
      {(value, onChange) => (
        <DateTimeInput mode={mode} label={field.label} value={value ?? ''} onChange={onChange} />
      )}
    </CustomField>
  );
}
