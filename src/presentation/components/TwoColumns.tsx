import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '../hooks/useIsWide';
import { Column } from './Stack';

interface TwoColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a wide screen, and one above the other on a phone. */
export function TwoColumns({ first, second }: TwoColumnsProps) {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'lg' : 'md'} style={isWide && styles.wide}>
      <Column fills={isWide}>{first}</Column>
      <Column fills={isWide}>{second}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row' },
});
