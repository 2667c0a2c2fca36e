import type { Tone } from '../constants/theme';
import { ProportionBar } from './ProportionBar';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BarChartProps {
  bars: { label: string; value: number; valueText: string; tone: Tone }[];
  /** The value of a full-width bar. */
  maxValue: number;
}

/** Horizontal, so that every label stays readable on a phone. */
export function BarChart({ bars, maxValue }: BarChartProps) {
  return bars.map(({ label, value, valueText, tone }, index) => (
    <Column key={index} gap="xs" accessible role="img" aria-label={`${label} ${valueText}`}>
      <Row>
        <Column fills>
          <Text>{label}</Text>
        </Column>
        <Text variant="strong">{valueText}</Text>
      </Row>
      <ProportionBar fraction={maxValue > 0 ? value / maxValue : 0} tone={tone} />
    </Column>
  ));
}
