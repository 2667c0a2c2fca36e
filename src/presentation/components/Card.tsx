import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, shadows, space } from '../constants/theme';
import { usePalette } from '../providers/contexts';

interface CardProps {
  children: ReactNode;
  isRaised?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isRaised, style }: CardProps) {
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.card, isRaised && styles.raised, { backgroundColor }, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.md, borderRadius: corner.card, boxShadow: shadows.card },
  raised: { padding: space.lg, borderRadius: corner.raised, boxShadow: shadows.raised },
});
