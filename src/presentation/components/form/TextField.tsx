import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '../Input';
import { Field, type BoundFieldProps } from './Field';

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & TextInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <Input
        {...input}
        ref={field.ref}
        label={label}
        value={String(field.value ?? '')}
        hasError={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
