import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useMenkouApp } from '../providers/contexts';
import type { TabParams } from './navigation';
import type { TabRootName } from './screenParams';

/** Opens the item of a tapped notification. Returns the props for NavigationContainer. */
export function useNotificationLinks(firstTab: TabRootName) {
  const { openedNotification } = useMenkouApp();
  const link = useStore(openedNotification, state => state.link);
  const ref = useNavigationContainerRef<TabParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && link) {
      openedNotification.setState({ link: null });
      ref.navigate(`${firstTab}Tab`, {
        screen: link.target === 'notice' ? 'Notice' : 'Message',
        params: { id: link.id },
        initial: false,
      });
    }
  }, [firstTab, isReady, link, openedNotification, ref]);

  return { ref, onReady: () => setIsReady(true) };
}
