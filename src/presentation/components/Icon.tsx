import MaterialIcons from 'react-native-vector-icons/dist/MaterialIcons';
import type glyphs from 'react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { iconSizes, type ColorName } from '../constants/theme';
import { usePalette } from '../providers/contexts';

export type IconName = keyof typeof glyphs;

interface GlyphProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  tone?: ColorName;
}

export function Icon({ name, size = 'medium', tone = 'quiet' }: GlyphProps) {
  return (
    <MaterialIcons aria-hidden name={name} size={iconSizes[size]} color={usePalette()[tone]} />
  );
}
