import type { RequestOptions } from '../../data/httpClient';
import { useCloseScreen } from '../navigation/navigation';
import { useFormatter } from '../providers/contexts';
import { ActionButton } from './ActionButton';

interface DestructiveButtonProps {
  label: string;
  /** The confirmation's title. Defaults to the label. */
  title?: string;
  message?: string;
  action(options: RequestOptions): Promise<unknown>;
  /** Set when the action removes the record that the screen shows. */
  closesScreen?: boolean;
}

export function DestructiveButton({
  label,
  title = label,
  message,
  action,
  closesScreen,
}: DestructiveButtonProps) {
  const { t } = useFormatter();
  const closeScreen = useCloseScreen();
  return (
    <ActionButton
      variant="plain"
      tone="danger"
      label={label}
      confirmation={{
        title,
        message: message ?? t('common.cannotUndo'),
        confirmLabel: label,
        isDestructive: true,
      }}
      action={action}
      onSuccess={() => closesScreen && closeScreen()}
    />
  );
}
