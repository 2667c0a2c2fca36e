import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Row } from './Stack';
import { Text } from './Text';

interface InfoRowProps {
  label: string;
  value: string;
}

export function InfoRow({ label, value }: InfoRowProps) {
  return (
    <Row wraps style={styles.row}>
      <Text tone="quiet">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: 12 },
});
