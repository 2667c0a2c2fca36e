import { Switch } from 'react-native';
import { usePalette } from '../providers/contexts';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, hint, isOn, isDisabled, onChange }: SwitchRowProps) {
  const { brand, fieldBorder } = usePalette();
  return (
    <Row gap="md">
      <Column fills gap="none">
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: brand, false: fieldBorder }}
        {...THUMB_COLORS}
      />
    </Row>
  );
}

// react-native-web reads the second colour for a switch that is on.
const THUMB_COLORS = { thumbColor: 'white', activeThumbColor: 'white' };
