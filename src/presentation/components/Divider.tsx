import { StyleSheet, View } from 'react-native';
import { usePalette } from '../providers/contexts';

export function Divider() {
  return <View style={[styles.line, { backgroundColor: usePalette().line }]} />;
}

const styles = StyleSheet.create({
  line: { height: 1 },
});
