import { StyleSheet } from 'react-native';
import { corner, space, type Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size="small" tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 3,
    borderRadius: corner.card,
  },
});
