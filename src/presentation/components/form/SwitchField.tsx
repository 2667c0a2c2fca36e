import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { BoundFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values>) {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />;
}
