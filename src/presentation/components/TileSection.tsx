import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Grid } from './Grid';
import { Section } from './Section';

const LARGE_FONT_SCALE = 1.2;

interface TileSectionProps {
  title: string;
  children: ReactNode;
}

export function TileSection({ title, children }: TileSectionProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={title}>
      <Grid columnCount={fontScale > LARGE_FONT_SCALE ? 3 : 4}>{children}</Grid>
    </Section>
  );
}
