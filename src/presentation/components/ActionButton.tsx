import type { RequestOptions } from '../../data/httpClient';
import { useAction, type ActionOptions } from '../hooks/useAction';
import { useOfflineReason } from '../hooks/useOfflineReason';
import { Button, type ButtonProps } from './Button';

interface ActionButtonProps<Result>
  extends Omit<ButtonProps, 'onPress' | 'isPending'>, ActionOptions<Result> {
  action(options: RequestOptions): Promise<Result>;
}

/** A button that calls the server: it confirms, shows progress and the result, and is disabled offline. */
export function ActionButton<Result>({
  action,
  confirmation,
  successText,
  onSuccess,
  ...button
}: ActionButtonProps<Result>) {
  const offlineReason = useOfflineReason();
  const { runAction, isPending } = useAction();
  return (
    <Button
      variant="tinted"
      {...button}
      isPending={isPending}
      disabledReason={offlineReason ?? button.disabledReason}
      onPress={() => runAction(action, { confirmation, successText, onSuccess })}
    />
  );
}
