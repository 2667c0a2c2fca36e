import { StyleSheet, View } from 'react-native';
import { corner, type Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Icon, type IconName } from './Icon';

const DIAMETERS = { small: 36, medium: 48, large: 72, huge: 112 };

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof DIAMETERS;
}

export function IconCircle({ icon, tone = 'brand', size = 'medium' }: IconCircleProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View
      style={[styles.circle, { backgroundColor, width: DIAMETERS[size], height: DIAMETERS[size] }]}
    >
      <Icon name={icon} tone={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: corner.pill, alignItems: 'center', justifyContent: 'center' },
});
