import Svg, { Rect } from 'react-native-svg';
import type { Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';

const HEIGHT = 10;

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  tone: Tone;
}

export function ProportionBar({ fraction, tone }: ProportionBarProps) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.line} />
      <Rect
        width={`${(fraction * 100).toFixed(2)}%`}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={palette[tone]}
      />
    </Svg>
  );
}
