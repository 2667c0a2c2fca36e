import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMember } from '../hooks/useIdentity';
import { useIsWide } from '../hooks/useIsWide';
import { useOfflineCopies } from '../hooks/useOfflineCopies';
import { usePalette } from '../providers/contexts';
import type { TabParams } from './navigation';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';
import { TabStack } from './TabStack';
import { useNotificationLinks } from './useNotificationLinks';

const Tabs = createBottomTabNavigator<TabParams>();

export function MemberTabs() {
  const roots = TABS_BY_ROLE[useMember().role];
  const tabBarPosition = useIsWide() ? 'left' : 'bottom';
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: usePalette().page },
  };
  const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} roots={roots} />;
  useOfflineCopies();
  return (
    <NavigationContainer
      {...useNotificationLinks(roots[0])}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, tabBarPosition }}>
        {roots.map(root => (
          <Tabs.Screen key={root} name={`${root}Tab`}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
