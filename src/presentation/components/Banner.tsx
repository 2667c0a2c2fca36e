import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { corner, space, type Tone } from '../constants/theme';
import { usePalette } from '../providers/contexts';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  good: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface BannerProps {
  tone: Tone;
  text: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Banner({ tone, text, icon, children }: BannerProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor }]}>
      <Row align="flex-start" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon ?? TONE_ICONS[tone] ?? 'info'} tone={tone} />
        <Text tone={tone}>{text}</Text>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, paddingVertical: 12, borderRadius: corner.card },
});
