import { StyleSheet, View } from 'react-native';
import { corner, shadows, space, type Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { CountBadge } from './CountBadge';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count?: number;
  onPress(): void;
}

export function Tile({ icon, tone, label, count = 0, onPress }: TileProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: usePalette().card }]}
    >
      <View>
        <IconCircle icon={icon} tone={tone} />
        <View style={styles.badge}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
    paddingVertical: 12,
    borderRadius: corner.card,
    boxShadow: shadows.card,
  },
  badge: { position: 'absolute', top: -2, right: -4 },
});
