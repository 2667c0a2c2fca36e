import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { corner, textVariants } from '../constants/theme';
import { usePalette } from '../providers/contexts';

interface InputProps extends TextInputProps {
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** The border and background that text inputs and pickers share. */
export function useFieldBoxStyle(hasError = false) {
  const { card, danger, fieldBorder } = usePalette();
  return [styles.box, { backgroundColor: card, borderColor: hasError ? danger : fieldBorder }];
}

export function Input({ label, hasError, style, ...props }: InputProps) {
  const { text, quiet } = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={quiet}
      {...props}
      style={[
        useFieldBoxStyle(hasError),
        styles.text,
        props.multiline && styles.multiline,
        { color: text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, paddingHorizontal: 12, borderWidth: 1, borderRadius: corner.card },
  text: { fontSize: textVariants.heading.fontSize, paddingVertical: 10 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
