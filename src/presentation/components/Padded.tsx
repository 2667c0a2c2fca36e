import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Column } from './Stack';

interface PaddedProps {
  children: ReactNode;
}

/** The page margin, for content above an edge-to-edge list. */
export function Padded({ children }: PaddedProps) {
  return <Column style={styles.padded}>{children}</Column>;
}

const styles = StyleSheet.create({
  padded: { padding: space.md },
});
