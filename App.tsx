import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { PlatformViews } from './src/domain/views';
import { CrashBoundary } from './src/presentation/components/CrashBoundary';
import { LoadingState } from './src/presentation/components/LoadingState';
import { darkPalette, lightPalette } from './src/presentation/constants/theme';
import { SignedInRoot } from './src/presentation/navigation/SignedInRoot';
import {
  MenkouAppContext,
  PaletteContext,
  ViewsContext,
} from './src/presentation/providers/contexts';
import { FormatterProvider } from './src/presentation/providers/FormatterProvider';
import { SignInScreen } from './src/presentation/screens/signIn/SignInScreen';
import type { MenkouApp } from './src/runtime/menkouApp';

interface AppProps {
  app: MenkouApp;
  views: PlatformViews;
}

function AppContent({ app }: Pick<AppProps, 'app'>) {
  const state = useStore(app.store);
  switch (state.status) {
    case 'signedIn':
      return <SignedInRoot session={state.session} />;
    case 'signedOut':
      return <SignInScreen />;
    default:
      return (
        <LoadingState
          error={state.status === 'failed' ? state.error : null}
          onRetry={() => app.start()}
        />
      );
  }
}

export function App({ app, views }: AppProps) {
  const systemTheme = useColorScheme();
  const theme = useStore(app.preferences.store, state =>
    state.theme === 'system' ? systemTheme : state.theme,
  );
  const palette = theme === 'dark' ? darkPalette : lightPalette;
  return (
    <MenkouAppContext value={app}>
      <ViewsContext value={views}>
        <PaletteContext value={palette}>
          <FormatterProvider timezone="UTC">
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar barStyle={theme === 'dark' ? 'light-content' : 'dark-content'} />
                <SafeAreaView
                  edges={['left', 'right']}
                  style={[styles.root, { backgroundColor: palette.page }]}
                >
                  <CrashBoundary onCrash={app.platform.reportCrash}>
                    <AppContent app={app} />
                  </CrashBoundary>
                </SafeAreaView>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </FormatterProvider>
        </PaletteContext>
      </ViewsContext>
    </MenkouAppContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center' },
});
