import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textVariants, type ColorName } from '../constants/theme';
import { usePalette } from '../providers/contexts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', isCentered, style, ...props }: TextProps) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[styles.text, textVariants[variant], { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
