import { SIGN_IN_CODE_LENGTH } from '@menkou/contract';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { corner } from '../../constants/theme';
import { usePalette } from '../../providers/contexts';

interface CodeBoxesProps {
  label: string;
  code: string;
  onChange(code: string): void;
}

/** One transparent input lies over the boxes, so that paste and SMS autofill fill them all. */
export function CodeBoxes({ label, code, onChange }: CodeBoxesProps) {
  const { brand, fieldBorder } = usePalette();
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            style={[styles.box, { borderColor: index === code.length ? brand : fieldBorder }]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={code}
        onChangeText={text =>
          onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.card,
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
