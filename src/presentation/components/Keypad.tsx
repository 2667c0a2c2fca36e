import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, MAIN_BUTTON_HEIGHT } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Grid } from './Grid';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface KeypadProps {
  /** One character for each key, row by row. */
  keys: string;
  onPress(key: string): void;
  /** Fills the cell after the last key. */
  children?: ReactNode;
}

export function Keypad({ keys, onPress, children }: KeypadProps) {
  const backgroundColor = usePalette().card;
  return (
    <Grid columnCount={3}>
      {[...keys].map(key => (
        <Touchable key={key} onPress={() => onPress(key)} style={[styles.key, { backgroundColor }]}>
          <Text variant="headline" isCentered>
            {key}
          </Text>
        </Touchable>
      ))}
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  key: { minHeight: MAIN_BUTTON_HEIGHT, borderRadius: corner.card },
});
