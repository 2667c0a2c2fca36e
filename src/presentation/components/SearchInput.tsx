import { StyleSheet, View, type TextInputProps } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';
import { useFormatter } from '../providers/contexts';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchInput({ label, value, onChange, ...props }: SearchInputProps) {
  const { t } = useFormatter();
  return (
    <View style={styles.container}>
      <Input
        {...props}
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={60}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="cancel"
            tone="quiet"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
