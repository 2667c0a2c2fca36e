import type { StationSettings } from '@menkou/contract';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DestructiveButton } from '../../components/DestructiveButton';
import { DetailHeader } from '../../components/DetailHeader';
import { DetailScreen } from '../../components/DetailScreen';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useScreenNavigation } from '../../navigation/navigation';
import type { ScreenProps } from '../../navigation/screenParams';
import { useFormatter, useStores } from '../../providers/contexts';
import { getStationSummary } from './stationSummary';

interface StationSectionProps {
  station: StationSettings;
}

function PanelSection({ station: { id, isPaired } }: StationSectionProps) {
  const { t } = useFormatter();
  const { doors } = useStores();
  const [pairingCode, setPairingCode] = useState<string | null>(null);
  return (
    <Section title={t('stations.panel')}>
      <Card>
        <Text tone="quiet">{t(isPaired ? 'stations.paired' : 'stations.notPaired')}</Text>
        <ActionButton
          icon="link"
          label={t('stations.pair')}
          action={() => doors.createPairingCode({ id })}
          onSuccess={({ code }) => setPairingCode(code)}
        />
        {isPaired && (
          <DestructiveButton
            label={t('stations.revoke')}
            message={t('stations.revokeHint')}
            action={() => doors.revokePanel({ id })}
          />
        )}
      </Card>
      {pairingCode !== null && (
        <Sheet title={t('signIn.pairingCode')} onClose={() => setPairingCode(null)}>
          <Text variant="display" tone="brand" selectable isCentered>
            {pairingCode.replace(/\d{4}\B/g, '$& ')}
          </Text>
          <Text tone="quiet">{t('stations.pairingHint')}</Text>
        </Sheet>
      )}
    </Section>
  );
}

function RelaySection({ station }: StationSectionProps) {
  const { t } = useFormatter();
  const { navigate } = useScreenNavigation();
  const { doors } = useStores();
  return (
    <Section title={t('stations.relay')}>
      <Card>
        <Text tone="quiet">{station.relay?.url ?? t('stations.noRelay')}</Text>
        <Button
          variant="tinted"
          icon="settings"
          label={t('stations.setRelay')}
          onPress={() => navigate('RelayForm', { station })}
        />
        {station.relay && (
          <ActionButton
            icon="lock-open"
            label={t('stations.testRelay')}
            confirmation={{
              title: t('doors.confirmTitle', { name: station.label }),
              message: t('stations.testRelayHint'),
              confirmLabel: t('doors.unlock'),
            }}
            successText={t('doors.opened')}
            action={() => doors.testRelay({ id: station.id })}
          />
        )}
      </Card>
    </Section>
  );
}

export function StationScreen({ id }: ScreenProps<'Station'>) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { navigate } = useScreenNavigation();
  const { doors } = useStores();
  return (
    <DetailScreen title={t('stations.station')} resource={doors.station({ id })}>
      {station => (
        <>
          <DetailHeader {...getStationSummary(formatter, station)}>
            <Button
              variant="plain"
              icon="edit"
              label={t('common.edit')}
              onPress={() => navigate('StationForm', { station })}
            />
          </DetailHeader>
          <PanelSection station={station} />
          <RelaySection station={station} />
          <DestructiveButton
            label={t('stations.remove')}
            action={() => doors.removeStation({ id })}
            closesScreen
          />
        </>
      )}
    </DetailScreen>
  );
}
