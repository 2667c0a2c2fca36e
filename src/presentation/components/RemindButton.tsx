import type { RequestOptions } from '../../data/httpClient';
import { useFormatter } from '../providers/contexts';
import { useFeedback } from '../providers/FeedbackProvider';
import { ActionButton } from './ActionButton';

interface RemindButtonProps {
  label: string;
  action(options: RequestOptions): Promise<{ homeCount: number }>;
}

export function RemindButton(props: RemindButtonProps) {
  const { t } = useFormatter();
  const { showToast } = useFeedback();
  return (
    <ActionButton
      {...props}
      icon="notifications-active"
      onSuccess={({ homeCount }) => showToast(t('common.reminded', { count: homeCount }))}
    />
  );
}
