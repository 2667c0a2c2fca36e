import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { corner, shadows, space, type Tone } from '../../constants/theme';
import { usePalette } from '../../providers/contexts';

export interface PanelKeyProps {
  label: string;
  caption?: string;
  icon?: IconName;
  /** Fills the key with this colour. */
  tone?: Tone;
  onPress(): void;
}

export function PanelKey({ label, caption, icon, tone, onPress }: PanelKeyProps) {
  const backgroundColor = usePalette()[tone ?? 'card'];
  const textTone = tone ? 'onBrand' : 'brand';
  return (
    <Touchable onPress={() => onPress()} style={[styles.key, { backgroundColor }]}>
      <Row>
        {icon && <Icon name={icon} size="large" tone={textTone} />}
        <Text variant="headline" tone={textTone} isCentered>
          {label}
        </Text>
      </Row>
      {caption ? (
        <Text tone="quiet" isCentered>
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: corner.raised,
    boxShadow: shadows.card,
  },
});
