import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { space } from '../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexAlignType;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap = 'md', align, fills, style, ...props }: StackProps) {
  const spacing = gap === 'none' ? undefined : { gap: space[gap] };
  return <View {...props} style={[spacing, { alignItems: align }, fills && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wraps && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
