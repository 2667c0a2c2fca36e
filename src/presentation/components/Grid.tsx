import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

export function Grid({ columnCount, children }: GridProps) {
  const width = `${100 / columnCount}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        child => child && <View style={[styles.cell, { width }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
