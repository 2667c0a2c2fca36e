import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, darkPalette, lightPalette, space } from '../../constants/theme';

const FILLS = {
  neutral: darkPalette.neutralTint,
  good: lightPalette.good,
  danger: lightPalette.danger,
};

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: keyof typeof FILLS;
  /** Makes the control a switch. */
  isOn?: boolean;
}

export function CallControl({ icon, label, onPress, tone = 'neutral', isOn }: CallControlProps) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: isOn ? darkPalette.text : FILLS[tone] }]}>
        <Icon name={icon} size="large" tone={isOn ? 'page' : 'text'} />
      </View>
      <Text variant="strong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, alignItems: 'center', gap: space.xs },
  circle: {
    width: 68,
    height: 68,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
