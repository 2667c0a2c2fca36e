import type { ApiError } from '@menkou/contract';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../i18n/formatter';
import { space } from '../constants/theme';
import { useFormatter, usePalette } from '../providers/contexts';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

interface LoadingStateProps {
  /** Null while loading. */
  error: ApiError | null;
  onRetry(): void;
}

export function LoadingState({ error, onRetry }: LoadingStateProps) {
  const { t } = useFormatter();
  const palette = usePalette();
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={palette.brand}
        style={styles.spinner}
      />
    );
  }
  if (error.code === 'notFound') {
    return <StateMessage icon="search-off" title={describeError(t, error)} />;
  }
  return (
    <StateMessage icon="cloud-off" title={t('common.loadFailed')} hint={describeError(t, error)}>
      <Button label={t('common.retry')} icon="refresh" variant="tinted" onPress={onRetry} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
