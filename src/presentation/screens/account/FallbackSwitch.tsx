import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useResource } from '../../hooks/useResource';
import { useFormatter, useStores } from '../../providers/contexts';

interface FallbackSwitchProps {
  /** `sms` is the committee's switch for the whole community. */
  scope: 'own' | 'sms';
}

export function FallbackSwitch({ scope }: FallbackSwitchProps) {
  const { t } = useFormatter();
  const { inbox } = useStores();
  const offlineReason = useOfflineReason();
  const { runAction } = useAction();
  const { data } = useResource(inbox.fallbackSettings({}));
  if (!data) {
    return null;
  }
  const { value, setValue, label, hint } = {
    own: {
      value: data.isOn,
      setValue: inbox.setOwnFallback,
      label: t('account.fallback'),
      hint: t(`account.fallback_${data.channel ?? 'none'}`),
    },
    sms: {
      value: data.isSmsOn,
      setValue: inbox.setSmsFallback,
      label: t('office.smsFallback'),
      hint: t('office.smsFallbackHint'),
    },
  }[scope];
  return (
    value !== null && (
      <Card>
        <SwitchRow
          label={label}
          hint={offlineReason ?? hint}
          isOn={value}
          isDisabled={offlineReason !== null}
          onChange={isOn => runAction(() => setValue({ isOn }))}
        />
      </Card>
    )
  );
}
