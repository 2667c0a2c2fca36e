import type { ReactNode } from 'react';
import type { Tone } from '../constants/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Pill, type PillProps } from './Pill';
import { Column } from './Stack';
import { Text } from './Text';

interface DetailHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  pill?: PillProps | false | null;
  body?: string;
  children?: ReactNode;
}

export function DetailHeader({
  icon,
  tone,
  title,
  subtitle,
  pill,
  body,
  children,
}: DetailHeaderProps) {
  return (
    <Card isRaised>
      <Column gap="sm" align="center">
        <IconCircle icon={icon} tone={tone} size="large" />
        <Text variant="title" role="heading" aria-level={2} isCentered>
          {title}
        </Text>
        {subtitle ? (
          <Text tone="quiet" isCentered>
            {subtitle}
          </Text>
        ) : null}
        {pill && <Pill {...pill} />}
      </Column>
      {body ? <Text selectable>{body}</Text> : null}
      {children}
    </Card>
  );
}
