import { formatPhoneNumber } from '@menkou/contract';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { corner } from '../../constants/theme';
import { useIdentity, useMember } from '../../hooks/useIdentity';
import { useScreenNavigation } from '../../navigation/navigation';
import { openPhoneDialler } from '../../navigation/phoneDialler';
import { useFormatter, useMenkouApp, usePalette } from '../../providers/contexts';
import { useFeedback } from '../../providers/FeedbackProvider';
import { FallbackSwitch } from './FallbackSwitch';
import { OtherHomes } from './OtherHomes';
import { PreferencesCard } from './PreferencesCard';

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

function MemberSummary() {
  const { t, formatHome } = useFormatter();
  const { displayName, phone, home, role } = useMember();
  return (
    <Column gap="xs" align="center">
      <View aria-hidden style={[styles.avatar, { backgroundColor: usePalette().brand }]}>
        <Text variant="display" tone="onBrand" maxFontSizeMultiplier={1}>
          {getInitials(displayName)}
        </Text>
      </View>
      <Text variant="title" isCentered>
        {displayName}
      </Text>
      <Text tone="quiet">{formatPhoneNumber(phone)}</Text>
      <Row wraps>
        {home && <Pill icon="home" tone="info" label={formatHome(home)} />}
        {role !== 'resident' && (
          <Pill icon="badge" tone="warning" label={t(`common.role_${role}`)} />
        )}
      </Row>
    </Column>
  );
}

export function AccountScreen() {
  const { t } = useFormatter();
  const app = useMenkouApp();
  const { member, community } = useIdentity();
  const navigation = useScreenNavigation();
  const { askConfirmation } = useFeedback();

  async function confirmSignOut(): Promise<void> {
    if (
      await askConfirmation({
        title: t('account.signOutTitle'),
        message: t('account.signOutHint'),
        confirmLabel: t('account.signOut'),
        isDestructive: true,
      })
    ) {
      await app.signOut();
    }
  }

  return (
    <Screen title={t('account.title')}>
      <MemberSummary />
      <OtherHomes />
      <RowGroup>
        {member?.home && (
          <ListRow
            icon="family-restroom"
            title={t('office.household')}
            onPress={() => navigation.navigate('OwnHousehold')}
          />
        )}
        <ListRow
          icon="ring-volume"
          title={t('ringCheck.title')}
          onPress={() => navigation.navigate('RingCheck')}
        />
        <ListRow
          icon="devices"
          title={t('account.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        {community.officePhone && (
          <ListRow
            icon="call"
            title={t('office.officePhone')}
            value={community.officePhone}
            onPress={() => openPhoneDialler(community.officePhone)}
          />
        )}
      </RowGroup>
      <Section title={t('account.settings')}>
        <PreferencesCard />
        {member?.home && <FallbackSwitch scope="own" />}
      </Section>
      <Button
        variant="tinted"
        tone="danger"
        icon="logout"
        label={t('account.signOut')}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 80,
    height: 80,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
