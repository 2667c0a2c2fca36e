import { StyleSheet } from 'react-native';
import { corner, space } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { CountBadge } from './CountBadge';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

const GROUP_ROLES = { tab: 'tablist', radio: 'radiogroup', checkbox: 'group' } as const;

interface ChoicePillsProps<Value> {
  role: keyof typeof GROUP_ROLES;
  label?: string;
  choices: Choice<Value>[];
  selectedValues: Value[];
  onPress(value: Value): void;
}

export function ChoicePills<Value>({
  role,
  label,
  choices,
  selectedValues,
  onPress,
}: ChoicePillsProps<Value>) {
  const palette = usePalette();
  return (
    <Row
      role={GROUP_ROLES[role]}
      aria-label={label}
      wraps={role !== 'tab'}
      gap="none"
      style={styles.group}
    >
      {choices.map(choice => {
        const isSelected = selectedValues.includes(choice.value);
        const selection =
          role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={String(choice.value)}
            role={role}
            {...selection}
            onPress={() => onPress(choice.value)}
          >
            <Row
              gap="xs"
              style={[
                styles.pill,
                { backgroundColor: isSelected ? palette.brand : palette.neutralTint },
              ]}
            >
              <Text variant="label" tone={isSelected ? 'onBrand' : 'neutral'}>
                {choice.label}
              </Text>
              <CountBadge count={choice.count ?? 0} />
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: 6 },
  pill: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: corner.pill,
  },
});
