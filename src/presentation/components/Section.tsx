import type { ReactNode } from 'react';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  link?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ title, link, children }: SectionProps) {
  return (
    <Column gap="sm">
      <Row>
        <Column fills>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {link && <Button variant="plain" {...link} />}
      </Row>
      {children}
    </Column>
  );
}
