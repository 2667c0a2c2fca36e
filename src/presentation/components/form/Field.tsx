import type { ReactNode } from 'react';
import type { FieldError, FieldPath, FieldValues, Control } from 'react-hook-form';
import { describeFieldError } from '../../../i18n/formatter';
import { useFormatter } from '../../providers/contexts';
import { Column } from '../Stack';
import { Text } from '../Text';

/** The props that bind a field component to one value of a form. */
export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps) {
  const { t } = useFormatter();
  return (
    <Column gap="xs">
      <Text variant="label" tone="quiet">
        {label}
      </Text>
      {children}
      {error && (
        <Text variant="caption" tone="danger" role="alert">
          {describeFieldError(t, error.message)}
        </Text>
      )}
      {hint ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
