import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: ColorName;
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'text',
  count = 0,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  badge: { position: 'absolute', top: 2, right: 2 },
});
