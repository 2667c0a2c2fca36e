import type { FieldValues } from 'react-hook-form';
import { ChoicePills, type Choice } from '../ChoicePills';
import { Select } from '../Select';
import { CustomField } from './CustomField';
import type { BoundFieldProps } from './Field';

const MAX_PILL_COUNT = 7;

interface ChoiceFieldProps<Values extends FieldValues> extends BoundFieldProps<Values> {
  choices: Choice<string | number | null>[];
}

/** Pills for a few choices, and a sheet for many. */
export function ChoiceField<Values extends FieldValues>({
  choices,
  ...field
}: ChoiceFieldProps<Values>) {
  return (
    <CustomField {...field}>
      {(value, onChange) =>
        choices.length > MAX_PILL_COUNT ? (
          <Select label={field.label} choices={choices} value={value} onChange={onChange} />
        ) : (
          <ChoicePills
            role="radio"
            label={field.label}
            choices={choices}
            selectedValues={[value]}
            onPress={onChange}
          />
        )
      }
    </CustomField>
  );
}
