import { useFormatter } from '../providers/contexts';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onResult(isConfirmed: boolean): void;
}

export function ConfirmDialog({ confirmation, onResult }: ConfirmDialogProps) {
  const { t } = useFormatter();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = confirmation;
  return (
    <Sheet title={title} onClose={() => onResult(false)}>
      {message ? <Text tone="quiet">{message}</Text> : null}
      <Button
        label={confirmLabel}
        tone={isDestructive ? 'danger' : 'brand'}
        onPress={() => onResult(true)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="plain"
        tone="neutral"
        onPress={() => onResult(false)}
      />
    </Sheet>
  );
}
