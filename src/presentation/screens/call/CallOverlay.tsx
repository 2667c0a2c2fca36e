import type { CallSnapshot } from '@menkou/contract';
import { useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { isCallLive, isVisitorWaiting } from '../../../domain/callStatus';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { darkPalette, space } from '../../constants/theme';
import { PaletteContext, useFormatter, useSession, useViews } from '../../providers/contexts';
import { FeedbackProvider } from '../../providers/FeedbackProvider';
import { useUnlock } from '../doors/useUnlock';
import { PARTY_ICONS } from '../intercom/partyIcons';
import { CallControls } from './CallControls';
import { CallNotices } from './CallNotices';
import { CallStatusText } from './CallStatusText';
import { ToneKeypad } from './ToneKeypad';

function UnlockButton({ stationId, label }: { stationId: string; label: string }) {
  const { t } = useFormatter();
  const { confirmUnlock, ...state } = useUnlock(stationId, label);
  return (
    <Button
      {...state}
      tone="warning"
      icon="lock-open"
      label={t('doors.unlock')}
      onPress={confirmUnlock}
    />
  );
}

function CallScreen({ call }: { call: CallSnapshot }) {
  const { t, formatParty, formatHome } = useFormatter();
  const { VideoView } = useViews();
  const insets = useSafeAreaInsets();
  const video = useStore(useSession().call.store, state => state.video);
  const { peer } = call;
  const hasKeypad = peer.kind === 'outside' && call.state === 'active';
  const backdrop = video && styles.overVideo;
  return (
    <View
      role="region"
      aria-label={t('calls.title')}
      style={[StyleSheet.absoluteFill, styles.screen]}
    >
      {video && <VideoView source={video} label={t('calls.video')} />}
      <ScrollView tabIndex={0} contentContainerStyle={styles.scrolledContent}>
        <Column gap="xs" style={[styles.bar, backdrop, { paddingTop: insets.top + space.lg }]}>
          <Text variant="display" role="heading" isCentered>
            {formatParty(peer)}
          </Text>
          {peer.kind === 'station' && peer.requestedHome && (
            <Text variant="title" isCentered>
              {t('calls.requestedHome', { home: formatHome(peer.requestedHome) })}
            </Text>
          )}
          <CallStatusText call={call} />
        </Column>
        <View style={styles.middle}>
          {!video && !hasKeypad && <IconCircle icon={PARTY_ICONS[peer.kind]} size="huge" />}
        </View>
        <Column style={[styles.bar, styles.controls]}>
          <CallNotices />
          {hasKeypad && call.isLastMinute && <Banner tone="warning" text={t('phone.lastMinute')} />}
          {hasKeypad && <ToneKeypad />}
        </Column>
      </ScrollView>
      <View style={[styles.bar, backdrop, { paddingBottom: insets.bottom + space.lg }]}>
        <Column gap="lg" style={styles.controls}>
          {peer.kind === 'station' && (isCallLive(call) || isVisitorWaiting(call)) && (
            <UnlockButton {...peer} />
          )}
          <Row align="flex-start">
            <CallControls call={call} />
          </Row>
        </Column>
      </View>
    </View>
  );
}

export function CallOverlay() {
  const call = useStore(useSession().call.store, state => state.call);

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button must not navigate the screens under the call.
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => true)
        : null;
    return () => subscription?.remove();
  }, []);

  return (
    <PaletteContext value={darkPalette}>
      <StatusBar barStyle="light-content" />
      {/* Keyed, so that a confirmation for one visitor is never applied to the next. */}
      <FeedbackProvider key={call?.id}>{call && <CallScreen call={call} />}</FeedbackProvider>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: darkPalette.page },
  bar: { padding: space.md },
  overVideo: { backgroundColor: darkPalette.scrim },
  scrolledContent: { flexGrow: 1 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { width: '100%', maxWidth: 420, alignSelf: 'center' },
});
