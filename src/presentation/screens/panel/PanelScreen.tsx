import { SECOND_MS, type Language } from '@menkou/contract';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useIdentity } from '../../hooks/useIdentity';
import { useKeepScreenOn } from '../../hooks/useKeepScreenOn';
import { useFormatter, useMenkouApp, usePalette, useSession } from '../../providers/contexts';
import { FeedbackProvider } from '../../providers/FeedbackProvider';
import { FormatterProvider } from '../../providers/FormatterProvider';
import { PanelCall } from './PanelCall';
import { PanelHomePicker } from './PanelHomePicker';
import { PanelMessage } from './PanelMessage';
import { useExpiringState } from './useExpiringState';

const DOOR_OPEN_DISPLAY_MS = 6 * SECOND_MS;
const VISITOR_LANGUAGE_TIMEOUT_MS = 120 * SECOND_MS;

function PanelHeader({ onSwitchLanguage }: { onSwitchLanguage(): void }) {
  const { t } = useFormatter();
  const { community, station } = useIdentity();
  return (
    <Row gap="md" style={[styles.header, { backgroundColor: usePalette().card }]}>
      <Logo size={48} />
      <Column fills gap="none">
        <Text variant="title" role="heading">
          {community.name}
        </Text>
        <Text tone="quiet">{station?.label}</Text>
      </Column>
      <Button
        variant="tinted"
        icon="language"
        label={t('panel.otherLanguage')}
        onPress={onSwitchLanguage}
      />
    </Row>
  );
}

function PanelBody() {
  const { t } = useFormatter();
  const session = useSession();
  const phone = useIdentity().community.officePhone;
  const call = useStore(session.call.store, state => state.call);
  const isOffline = useStore(session.connection.store, state => state.status === 'offline');
  const [doorOpened, setDoorOpened] = useExpiringState<object>(DOOR_OPEN_DISPLAY_MS);

  useEffect(
    () => session.connection.subscribe('doorOpened', setDoorOpened),
    [session, setDoorOpened],
  );

  if (doorOpened) {
    return (
      <PanelMessage
        icon="lock-open"
        tone="good"
        title={t('doors.opened')}
        subtitle={t('panel.comeIn')}
      />
    );
  }
  if (call) {
    return <PanelCall call={call} />;
  }
  if (isOffline) {
    return (
      <PanelMessage
        icon="cloud-off"
        tone="neutral"
        title={t('panel.outOfService')}
        subtitle={phone && t('panel.phoneOffice', { phone })}
      />
    );
  }
  return <PanelHomePicker />;
}

/** The kiosk screen of a door station. */
export function PanelScreen() {
  const { timezone } = useIdentity().community;
  const defaultLanguage = useStore(useMenkouApp().preferences.store, state => state.language);
  const [visitorLanguage, setVisitorLanguage] = useExpiringState<Language>(
    VISITOR_LANGUAGE_TIMEOUT_MS,
  );
  const language = visitorLanguage ?? defaultLanguage;
  useKeepScreenOn();
  return (
    <FormatterProvider timezone={timezone} language={language}>
      <FeedbackProvider>
        <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
          <PanelHeader
            onSwitchLanguage={() => setVisitorLanguage(language === 'en' ? 'zh-TW' : 'en')}
          />
          <PanelBody />
        </SafeAreaView>
      </FeedbackProvider>
    </FormatterProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { padding: space.md },
});
