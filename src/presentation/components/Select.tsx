import { useState } from 'react';
import type { Choice } from './ChoicePills';
import { ListRow } from './ListRow';
import { PickerButton } from './PickerButton';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface SelectProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function Select<Value>({ label, choices, value, onChange }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(chosen: Value): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={choices.find(choice => choice.value === value)?.label ?? ''}
        icon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {choices.map(choice => (
              <ListRow
                key={String(choice.value)}
                title={choice.label}
                endIcon={choice.value === value ? 'radio-button-checked' : 'radio-button-unchecked'}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
