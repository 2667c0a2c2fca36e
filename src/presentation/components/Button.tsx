import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, MAIN_BUTTON_HEIGHT, space, type Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: 'solid' | 'tinted' | 'plain';
  tone?: Tone;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown beneath it. */
  disabledReason?: string | null;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'solid',
  tone = 'brand',
  ...state
}: ButtonProps) {
  const palette = usePalette();
  const textTone = variant === 'solid' ? 'onBrand' : tone;
  const surfaces = {
    solid: { backgroundColor: palette[tone], minHeight: MAIN_BUTTON_HEIGHT },
    tinted: {
      backgroundColor: palette[`${tone}Tint`],
      borderColor: palette[tone],
      borderWidth: StyleSheet.hairlineWidth,
    },
    plain: {},
  };
  return (
    <Column gap="xs">
      <Touchable
        aria-label={state.accessibilityLabel ?? label}
        aria-busy={state.isPending}
        disabled={state.isPending || state.isDisabled || Boolean(state.disabledReason)}
        onPress={() => onPress()}
        style={[styles.button, surfaces[variant]]}
      >
        {state.isPending ? (
          <ActivityIndicator aria-hidden color={palette[textTone]} />
        ) : (
          icon && <Icon name={icon} size="small" tone={textTone} />
        )}
        <Text variant="strong" tone={textTone} isCentered>
          {label}
        </Text>
      </Touchable>
      {state.disabledReason ? (
        <Text variant="caption" tone="quiet" isCentered>
          {state.disabledReason}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.card,
  },
});
