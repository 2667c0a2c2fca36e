import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO } from '../constants/logo';
import { lightPalette } from '../constants/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={lightPalette.card} />
      <Path d={LOGO.doorwayPath} fill={lightPalette.brand} />
      <Circle {...LOGO.bell} fill={lightPalette.accent} />
    </Svg>
  );
}
