import { useNavigation } from '@react-navigation/native';
import { planContinue, planLoad, planNewGame } from '@tidelock/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { useOpenReading } from '../../hooks/use-open-reading';
import { useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { selectContinueReading, selectOtherDeviceReading } from '../../store/profile/selectors';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ContinueButton } from './ContinueButton';

const SHORTCUTS = [
  { screen: 'Journal', labelKey: 'title.farSide', icon: 'moon', color: 'moon' },
  { screen: 'Gallery', labelKey: 'gallery.title', icon: 'images-outline', color: 'mist' },
  { screen: 'Shop', labelKey: 'shop.title', icon: 'bag-outline', color: 'mist' },
  { screen: 'Settings', labelKey: 'settings.title', icon: 'options-outline', color: 'mist' },
] as const;

export function TitleMenu({ isStacked }: { isStacked: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openPlanned } = useOpenReading();
  const reading = useAppSelector(selectContinueReading);
  const otherReading = useAppSelector(selectOtherDeviceReading);
  const [isConfirming, setIsConfirming] = useState(false);
  const startNewGame = () => openPlanned(planNewGame);

  const links = [
    ...(reading ? [{ label: t('title.newGame'), onPress: () => setIsConfirming(true) }] : []),
    {
      label: t('title.load'),
      onPress: () => navigation.navigate('Saves', { mode: 'load', isInStory: false }),
    },
    { label: t('map.title'), onPress: () => navigation.navigate('RouteMap') },
  ];

  return (
    <View className="gap-2.5">
      {reading ? (
        // Another device may have moved the bookmark past this device's position.
        <ContinueButton
          reading={reading}
          onPress={() =>
            openPlanned((data) =>
              otherReading ? planLoad(data, reading) : (planContinue(data) ?? reading),
            )
          }
        />
      ) : (
        <ActionButton
          label={t('title.newGame')}
          icon="play"
          className="min-h-14"
          onPress={startNewGame}
        />
      )}
      {otherReading && (
        <ContinueButton
          isFromOtherDevice
          reading={otherReading}
          onPress={() => openPlanned(() => otherReading)}
        />
      )}
      <View className={isStacked ? 'items-start' : 'flex-row flex-wrap justify-evenly'}>
        {links.map(({ label, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            className="min-h-11 min-w-11 justify-center px-2"
            onPress={onPress}
          >
            <AppText variant="subheading" size={isStacked ? 22 : 17}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View className="flex-row border-t border-rail pt-2">
        {SHORTCUTS.map(({ screen, labelKey, icon, color }) => (
          <Touchable
            key={screen}
            aria-label={t(labelKey)}
            className="min-h-[52px] shrink grow items-center justify-center gap-1 px-1"
            onPress={() => navigation.navigate(screen)}
          >
            <Icon name={icon} color={color} />
            <AppText variant="small" size={12} color={color} className="text-center">
              {t(labelKey)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {isConfirming && (
        <Dialog
          title={t('title.newGameTitle')}
          body={t('title.newGameBody')}
          confirm={{ label: t('title.newGameConfirm'), onPress: startNewGame }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
