import { ScrollView } from 'react-native';
import { ChoicePills, type Choice } from './ChoicePills';
import { Toolbar } from './Toolbar';

interface FilterBarProps<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterBar<Value>({ choices, value, onChange }: FilterBarProps<Value>) {
  return (
    <Toolbar>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <ChoicePills role="tab" choices={choices} selectedValues={[value]} onPress={onChange} />
      </ScrollView>
    </Toolbar>
  );
}
