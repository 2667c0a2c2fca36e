import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Session } from '../../runtime/session';
import { IsCoveredContext, SessionContext } from '../providers/contexts';
import { FeedbackProvider } from '../providers/FeedbackProvider';
import { FormatterProvider } from '../providers/FormatterProvider';
import { LockScreen } from '../screens/account/LockScreen';
import { useBiometricLock } from '../screens/account/useBiometricLock';
import { CallOverlay } from '../screens/call/CallOverlay';
import { PanelScreen } from '../screens/panel/PanelScreen';
import { createStores } from '../store/stores';
import { MemberTabs } from './MemberTabs';

// Memoised so that a ring does not re-render the screens beneath it.
const MemoizedTabs = memo(MemberTabs);

interface SignedInRootProps {
  session: Session;
}

/** The tabs stay mounted under the lock and the call, so a half-filled form is kept. */
function MemberRoot({ session }: SignedInRootProps) {
  const hasCall = useStore(session.call.store, state => state.call !== null);
  const { isLocked, unlockApp } = useBiometricLock();
  const isCovered = hasCall || isLocked;
  return (
    <>
      <View aria-hidden={isCovered} style={styles.content}>
        <IsCoveredContext value={isCovered}>
          <FeedbackProvider>
            <MemoizedTabs />
          </FeedbackProvider>
        </IsCoveredContext>
      </View>
      {isLocked && !hasCall && <LockScreen onUnlock={unlockApp} />}
      {hasCall && <CallOverlay />}
    </>
  );
}

export function SignedInRoot({ session }: SignedInRootProps) {
  const value = useMemo(() => ({ ...session, stores: createStores(session) }), [session]);
  const { community, member } = useStore(session.identity);
  return (
    <SessionContext value={value}>
      <FormatterProvider timezone={community.timezone}>
        {member ? <MemberRoot session={session} /> : <PanelScreen />}
      </FormatterProvider>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
