import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useResource } from '../../hooks/useResource';
import { useStores } from '../../providers/contexts';
import { ChoiceField } from './ChoiceField';
import type { BoundFieldProps } from './Field';

interface HomeMemberFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  householdId: string;
  /** Adds a first choice whose value is null. */
  nobodyLabel?: string;
}

/** One of a home's members. The choice is cleared when the home changes. */
export function HomeMemberField<Values extends FieldValues>({
  householdId,
  nobodyLabel,
  ...field
}: HomeMemberFieldProps<Values>) {
  const members = useResource(useStores().inbox.recipients({ id: householdId })).data?.items ?? [];
  const choices = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const { onChange } = useController(field).field;
  useEffect(() => () => onChange(null), [householdId, onChange]);
  return (
    <ChoiceField
      {...field}
      choices={nobodyLabel ? [{ value: null, label: nobodyLabel }, ...choices] : choices}
    />
  );
}
