import { toLocalTime } from '@menkou/contract';
import { joinDetails } from '../../../i18n/formatter';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Padded } from '../../components/Padded';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useIdentity, useMember } from '../../hooks/useIdentity';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlaceCall } from '../../hooks/usePlaceCall';
import { useUnreadTotal } from '../../hooks/useUnreadTotal';
import { useScreenNavigation } from '../../navigation/navigation';
import { useFormatter } from '../../providers/contexts';

function getDayPart(timezone: string) {
  const hour = toLocalTime(Date.now(), timezone).hour();
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t, formatHome } = useFormatter();
  const { community } = useIdentity();
  const { displayName, home } = useMember();
  const navigation = useScreenNavigation();
  const placeCall = usePlaceCall();
  return (
    <Padded>
      <Row>
        <Column fills gap="none">
          <Text variant="caption" tone="quiet">
            {t(`home.${getDayPart(community.timezone)}`)}
          </Text>
          <Text variant="headline" role="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="label" tone="brand">
            {joinDetails(community.name, home && formatHome(home))}
          </Text>
        </Column>
        <Button
          variant="tinted"
          icon="call"
          label={t('home.guard')}
          accessibilityLabel={t('panel.callGuard')}
          isDisabled={useOfflineReason() !== null}
          onPress={() => placeCall(call => call.startCall({ kind: 'guard' }))}
        />
        <IconButton
          icon="notifications"
          label={t('inbox.title')}
          count={useUnreadTotal()}
          onPress={() => navigation.navigate('InboxTab')}
        />
      </Row>
    </Padded>
  );
}
