import { useFormatter } from '../providers/contexts';
import { Icon, type IconName } from './Icon';
import { useFieldBoxStyle } from './Input';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps {
  label: string;
  /** Empty when nothing is chosen. */
  text: string;
  icon: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, text, icon, onPress }: PickerButtonProps) {
  const { t } = useFormatter();
  const shownText = text || t('common.choose');
  return (
    <Touchable
      aria-label={`${label}: ${shownText}`}
      onPress={() => onPress()}
      style={useFieldBoxStyle()}
    >
      <Row>
        <Column fills>
          <Text variant={text ? 'strong' : 'body'} tone={text ? 'text' : 'quiet'}>
            {shownText}
          </Text>
        </Column>
        <Icon name={icon} />
      </Row>
    </Touchable>
  );
}
