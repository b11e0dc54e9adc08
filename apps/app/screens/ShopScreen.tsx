import { ROUTE_IDS } from '@tidelock/story/runtime';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Artwork } from '../components/art/Artwork';
import { Braid } from '../components/art/Braid';
import { Scrim } from '../components/art/Scrim';
import { BuyButton } from '../components/shop/BuyButton';
import { RestoreButton } from '../components/shop/RestoreButton';
import { RouteProduct } from '../components/shop/RouteProduct';
import { AppText } from '../components/ui/AppText';
import { MenuScreen } from '../components/ui/MenuScreen';
import { useLayout } from '../hooks/use-layout';
import { useAppDispatch } from '../hooks/use-store';
import { useTranslation } from '../hooks/use-translation';
import { refreshShop } from '../store/shop/thunks';

export function ShopScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { contentWidth, isNarrow } = useLayout();
  useEffect(() => void dispatch(refreshShop()), [dispatch]);

  return (
    <MenuScreen title={t('shop.title')}>
      <AppText size={14} color="mist">
        {t('shop.subtitle')}
      </AppText>
      <View className={isNarrow ? 'gap-2' : ''}>
        <View className={`gap-2 ${isNarrow ? '' : 'flex-row'}`}>
          {ROUTE_IDS.map((routeId) => (
            <RouteProduct key={routeId} routeId={routeId} isRow={isNarrow} />
          ))}
        </View>
        {!isNarrow && <Braid width={contentWidth} height={28} joinsAt="bottom" />}
        <View
          testID="product-all_routes"
          className="gap-1 overflow-hidden rounded-2xl border border-coral/60 bg-hull p-4"
        >
          <Artwork path="backgrounds/wall-walk-sunset" />
          <Scrim
            isHorizontal
            color="hull"
            stops={[
              [0, 1],
              [0.6, 0.85],
              [1, 0.15],
            ]}
          />
          <AppText variant="title" size={30}>
            {t('shop.allRoutes')}
          </AppText>
          <AppText variant="caption" color="mist" className="mb-2 w-2/3">
            {t('shop.allPitch')}
          </AppText>
          <BuyButton productId="all_routes" label={t('unlock.buyAll')} />
        </View>
      </View>
      <RestoreButton variant="ghost" icon="refresh" />
    </MenuScreen>
  );
}
