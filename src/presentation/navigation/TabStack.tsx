import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ElementType } from 'react';
import type { TabRootName } from './screenParams';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

// Created once, so that navigating does not re-render the screens beneath.
const STACK_SCREENS = Object.entries<ElementType>(SCREENS).map(([name, ScreenComponent]) => (
  <Stack.Screen key={name} name={name}>
    {/* Keyed, so that a form never outlives the record that it was opened for. */}
    {({ route }) => <ScreenComponent key={JSON.stringify(route.params)} {...route.params} />}
  </Stack.Screen>
));

interface TabStackProps {
  root: TabRootName;
}

/** Every tab can push every screen, so that a link never has to leave its tab. */
export function TabStack({ root }: TabStackProps) {
  return (
    <Stack.Navigator initialRouteName={root} screenOptions={{ headerShown: false }}>
      {STACK_SCREENS}
    </Stack.Navigator>
  );
}
