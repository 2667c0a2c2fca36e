import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Stack';

interface HideableProps {
  isHidden: boolean;
  fills?: boolean;
  children: ReactNode;
}

/** Hides its children without unmounting them, so that a form keeps what was typed. */
export function Hideable({ isHidden, fills, children }: HideableProps) {
  return (
    <Column fills={fills} style={isHidden && styles.hidden}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
