import './global.css';

import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useSoundtrack, type SoundScene } from './audio/use-soundtrack';
import { ThumbnailCamera } from './components/saves/ThumbnailCamera';
import { NoticeToast } from './components/ui/NoticeToast';
import { useLaunch } from './hooks/use-launch';
import { LocaleContext } from './hooks/use-locale';
import { useReminders } from './hooks/use-reminders';
import { loadFonts } from './locales/load-fonts';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import type { Services } from './services';
import { createAppStore } from './store/create-store';

void preventAutoHideAsync();
// Every locale needs these, so they load while the store starts. `useLaunch` handles a failure.
loadFonts('en').catch(() => undefined);

function RunningApp({ children }: PropsWithChildren) {
  const [soundScene, setSoundScene] = useState<SoundScene>('menu');
  useSoundtrack(soundScene);
  useReminders();
  useEffect(() => void hideAsync(), []);
  return (
    <>
      <ThumbnailCamera />
      <RootNavigator onSoundSceneChange={setSoundScene}>{children}</RootNavigator>
      <NoticeToast />
    </>
  );
}

function LaunchGate({ children }: PropsWithChildren) {
  const locale = useLaunch();
  return locale && <LocaleContext value={locale}>{children}</LocaleContext>;
}

/** `children` are drawn above every screen, with access to the store and the navigator. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  // The store lives above the error boundary, so an error in a screen loses no state.
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          <StatusBar style="light" />
          <ErrorBoundary FallbackComponent={ErrorScreen} onError={() => void hideAsync()}>
            <LaunchGate>
              <RunningApp>{children}</RunningApp>
            </LaunchGate>
          </ErrorBoundary>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
