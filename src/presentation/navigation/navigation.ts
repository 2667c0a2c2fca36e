import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';
import type { ScreenParams, TabRootName } from './screenParams';

export type TabParams = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<ScreenParams> | undefined
>;

/** Navigates within the current tab's stack, or to another tab. */
export function useScreenNavigation() {
  return useNavigation<NativeStackNavigationProp<ScreenParams & TabParams>>();
}

/** Holds the function that closes the detail pane. Null outside a detail pane. */
export const DetailPaneContext = createContext<(() => void) | null>(null);

export function useIsDetailPane(): boolean {
  return useContext(DetailPaneContext) !== null;
}

/** Returns a function that leaves a detail screen, whether it was pushed or is in a pane. */
export function useCloseScreen(): () => void {
  const { goBack } = useScreenNavigation();
  return useContext(DetailPaneContext) ?? goBack;
}
