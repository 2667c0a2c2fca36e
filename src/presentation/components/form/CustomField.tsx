import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type BoundFieldProps } from './Field';

interface CustomFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> extends BoundFieldProps<Values> {
  name: Name;
  children(value: FieldPathValue<Values, Name>, onChange: (value: unknown) => void): ReactNode;
}

/** Binds any control to a form value, with its label and error. */
export function CustomField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  hint,
  children,
}: CustomFieldProps<Values, Name>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      {children(field.value, field.onChange)}
    </Field>
  );
}
