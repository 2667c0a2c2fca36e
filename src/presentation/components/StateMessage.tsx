import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../constants/theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  hint?: string;
  tone?: Tone;
  children?: ReactNode;
}

/** What a screen shows when it is empty or has failed. */
export function StateMessage({ icon, title, hint, tone = 'neutral', children }: StateMessageProps) {
  return (
    <Column gap="sm" align="center" style={styles.message}>
      <IconCircle icon={icon} tone={tone} size="large" />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {hint ? (
        <Text tone="quiet" isCentered>
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { padding: space.xl },
});
