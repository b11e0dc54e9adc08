import {
  DarkTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type PropsWithChildren } from 'react';
import type { SoundScene } from '../audio/use-soundtrack';
import { PRODUCT_NAME } from '../constants/product';
import { COLORS } from '../constants/theme';
import { ChapterEndScreen } from '../screens/ChapterEndScreen';
import { EndingScreen } from '../screens/EndingScreen';
import { JournalScreen } from '../screens/JournalScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { PictureViewerScreen } from '../screens/PictureViewerScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { RouteMapScreen } from '../screens/RouteMapScreen';
import { SavesScreen } from '../screens/SavesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShopScreen } from '../screens/ShopScreen';
import { TitleScreen } from '../screens/TitleScreen';
import { UnlockScreen } from '../screens/UnlockScreen';
import { GalleryTabs } from './GalleryTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.night } };

function getSoundScene(state: NavigationState | undefined): SoundScene {
  const routes = state?.routes ?? [];
  const topRoute = routes.at(-1);
  if (topRoute?.name === 'Ending') return 'credits';
  // The music room has its own player.
  if (topRoute && getFocusedRouteNameFromRoute(topRoute) === 'Music') return 'silent';
  return routes.some(({ name }) => name === 'Reader' || name === 'ChapterEnd') ? 'story' : 'menu';
}

export const RootNavigator = memo(function RootNavigator({
  onSoundSceneChange,
  children,
}: PropsWithChildren<{ onSoundSceneChange: (scene: SoundScene) => void }>) {
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{ formatter: () => PRODUCT_NAME }}
      onStateChange={(state) => onSoundSceneChange(getSoundScene(state))}
    >
      {/* With inline requires, `getComponent` defers each screen's code until it is opened. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          freezeOnBlur: true,
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Title" component={TitleScreen} />
        <Stack.Screen
          name="Reader"
          getComponent={() => ReaderScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="ChapterEnd" getComponent={() => ChapterEndScreen} />
        <Stack.Screen name="Unlock" getComponent={() => UnlockScreen} />
        <Stack.Screen name="Ending" getComponent={() => EndingScreen} />
        <Stack.Screen name="Saves" getComponent={() => SavesScreen} />
        <Stack.Screen name="RouteMap" getComponent={() => RouteMapScreen} />
        <Stack.Screen name="Journal" getComponent={() => JournalScreen} />
        <Stack.Screen name="Gallery" getComponent={() => GalleryTabs} />
        <Stack.Screen name="PictureViewer" getComponent={() => PictureViewerScreen} />
        <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Shop" getComponent={() => ShopScreen} />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
});
