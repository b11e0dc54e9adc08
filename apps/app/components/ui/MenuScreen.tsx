import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { useKeys } from '../../hooks/use-keys';
import { useLayout } from '../../hooks/use-layout';
import { useTranslation } from '../../hooks/use-translation';
import { NightSky } from '../art/NightSky';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface MenuScreenProps {
  title?: string;
  /** Sits at the header's end. */
  accessory?: ReactNode;
  backdrop?: ReactNode;
  /** The back button leads to the Title, and says so. */
  leavesToTitle?: boolean;
  /** The children bring their own scrolling, width and padding. */
  isBare?: boolean;
  children: ReactNode;
}

export function MenuScreen({
  title,
  accessory,
  backdrop = <NightSky />,
  leavesToTitle,
  isBare,
  children,
}: MenuScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insets, menuWidth, isNarrow } = useLayout();
  useKeys({ Escape: () => navigation.goBack() });

  return (
    <View className="flex-1 overflow-hidden bg-night">
      {backdrop}
      <View
        className="z-10 flex-row items-center gap-3 self-center px-4 pb-2"
        style={{ width: menuWidth, paddingTop: insets.top + 8 }}
      >
        <IconButton
          icon={leavesToTitle ? 'home-outline' : 'chevron-back'}
          label={t(leavesToTitle ? 'common.toTitle' : 'common.back')}
          onPress={() => navigation.goBack()}
        />
        <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1">
          {title && (
            <AppText
              role="heading"
              variant="heading"
              size={isNarrow ? 20 : 24}
              className="max-w-full"
            >
              {title}
            </AppText>
          )}
          {accessory}
        </View>
      </View>
      {isBare ? (
        children
      ) : (
        <ScrollView tabIndex={0} contentContainerClassName="grow items-center">
          <View
            className="grow gap-3 px-4 pt-1"
            style={{ width: menuWidth, paddingBottom: insets.bottom + GUTTER }}
          >
            {children}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
