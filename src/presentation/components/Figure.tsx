import { Column } from './Stack';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  hint?: string;
}

/** The one number that a screen is about. */
export function Figure({ label, value, hint }: FigureProps) {
  return (
    <Column gap="none" align="center">
      <Text variant="label" tone="quiet" isCentered>
        {label}
      </Text>
      <Text variant="display" tone="brand" selectable>
        {value}
      </Text>
      {hint ? (
        <Text variant="caption" tone="quiet" isCentered>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
