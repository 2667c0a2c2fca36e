import type { Device } from '@menkou/contract';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { ResourceView } from '../../components/ResourceView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useIdentity } from '../../hooks/useIdentity';
import { useFormatter, useStores } from '../../providers/contexts';

function DeviceRow({ device }: { device: Device }) {
  const { t, formatInstant } = useFormatter();
  const { account } = useStores();
  const isThisDevice = useIdentity().deviceId === device.id;
  const name = device.name || t(`account.platform_${device.platform}`);
  const signOutButton = (
    <ActionButton
      tone="danger"
      label={t('account.signOut')}
      confirmation={{
        title: t('account.signOutDeviceTitle', { name }),
        confirmLabel: t('account.signOut'),
        isDestructive: true,
      }}
      action={() => account.signOutDevice({ id: device.id })}
    />
  );
  return (
    <ListRow
      icon={device.platform === 'web' ? 'computer' : 'smartphone'}
      title={name}
      subtitle={t('account.lastSeen', { time: formatInstant(device.lastSeen) })}
      pill={isThisDevice && { tone: 'good', label: t('account.thisDevice') }}
      accessory={!isThisDevice && signOutButton}
    />
  );
}

export function DevicesScreen() {
  const { t } = useFormatter();
  return (
    <Screen title={t('account.devices')}>
      <ResourceView resource={useStores().account.devices({})}>
        {({ items }) => (
          <RowGroup>
            {items.map(device => (
              <DeviceRow key={device.id} device={device} />
            ))}
          </RowGroup>
        )}
      </ResourceView>
    </Screen>
  );
}
