import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { useAppSelector } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import { CreditsScreen } from '../screens/CreditsScreen';
import { MusicScreen } from '../screens/MusicScreen';
import { PicturesScreen } from '../screens/PicturesScreen';
import { selectEndingsReached } from '../store/profile/selectors';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'Pictures',
    component: PicturesScreen,
    labelKey: 'gallery.pictures',
    icon: 'images-outline',
  },
  {
    name: 'Music',
    component: MusicScreen,
    labelKey: 'gallery.music',
    icon: 'musical-notes-outline',
  },
  { name: 'Credits', component: CreditsScreen, labelKey: 'gallery.credits', icon: 'film-outline' },
] as const;

function GalleryTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const hasEnding = useAppSelector(selectEndingsReached).length > 0;
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-rail bg-cabin"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, labelKey, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'coralText' : 'haze';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            className="min-h-16 max-w-[200px] flex-1 items-center justify-center gap-1"
            onPress={() => navigation.navigate(name)}
          >
            {isSelected && <View className="absolute -top-px h-0.5 w-12 bg-coral" />}
            <Icon
              name={name === 'Credits' && !hasEnding ? 'lock-closed-outline' : icon}
              color={color}
            />
            <AppText variant="label" size={12} color={color}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function GalleryTabs() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <GalleryTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
