import { StyleSheet, View } from 'react-native';
import { corner } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps) {
  const backgroundColor = usePalette().danger;
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text maxFontSizeMultiplier={1.3} variant="badge" tone="onBrand" isCentered>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, paddingVertical: 1, borderRadius: corner.pill },
});
