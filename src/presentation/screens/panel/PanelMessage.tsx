import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Padded } from '../../components/Padded';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space, type Tone } from '../../constants/theme';

interface PanelMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

export function PanelMessage({ icon, tone, title, subtitle, children }: PanelMessageProps) {
  return (
    <>
      <Column fills align="center" role="status" style={styles.message}>
        <IconCircle icon={icon} tone={tone} size="huge" />
        <Text variant="display" isCentered>
          {title}
        </Text>
        <Text variant="title" tone="quiet" isCentered>
          {subtitle}
        </Text>
      </Column>
      <Padded>{children}</Padded>
    </>
  );
}

const styles = StyleSheet.create({
  message: { justifyContent: 'center', padding: space.lg },
});
