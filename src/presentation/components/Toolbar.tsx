import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Column } from './Stack';

interface ToolbarProps {
  children: ReactNode;
}

/** The strip of filters or search between a screen's title and its list. */
export function Toolbar({ children }: ToolbarProps) {
  const { card, line } = usePalette();
  return (
    <Column gap="xs" style={[styles.toolbar, { backgroundColor: card, borderColor: line }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.md, paddingVertical: 6, borderBottomWidth: 1 },
});
