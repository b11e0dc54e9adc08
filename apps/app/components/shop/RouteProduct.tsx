import { PRODUCT_BY_ROUTE } from '@tidelock/shared';
import type { RouteId } from '@tidelock/story/runtime';
import { View } from 'react-native';
import { ROUTE_BACKGROUNDS } from '../../constants/product';
import { addAlpha, getRouteColor } from '../../constants/theme';
import { useHeroineName } from '../../hooks/use-story-text';
import { useTranslation } from '../../hooks/use-translation';
import { Artwork } from '../art/Artwork';
import { Bust } from '../art/Bust';
import { Scrim } from '../art/Scrim';
import { AppText } from '../ui/AppText';
import { BuyButton } from './BuyButton';

/** A tall card, or with `isRow` a wide one for a stacked list. */
export function RouteProduct({ routeId, isRow }: { routeId: RouteId; isRow: boolean }) {
  const { t } = useTranslation();
  const color = getRouteColor(routeId);
  const productId = PRODUCT_BY_ROUTE[routeId];
  return (
    <View
      testID={`product-${productId}`}
      className={`overflow-hidden rounded-2xl border bg-hull ${isRow ? 'flex-row' : 'flex-1'}`}
      style={{ borderColor: addAlpha(color, 0.45) }}
    >
      <View className={`items-center overflow-hidden ${isRow ? 'w-28' : 'h-[250px]'}`}>
        <Artwork path={`thumbnails/background-${ROUTE_BACKGROUNDS[routeId]}`} />
        <Bust routeId={routeId} width={isRow ? 120 : 176} style={{ bottom: 0 }} />
        <Scrim
          isHorizontal={isRow}
          color="hull"
          stops={[
            [0.72, 0],
            [1, 1],
          ]}
        />
      </View>
      <View className={`gap-0.5 p-2 ${isRow ? 'flex-1' : 'grow'}`}>
        <AppText variant="overline" color="mist" className="text-center">
          {t('shop.route', { route: routeId })}
        </AppText>
        <AppText variant="heading" size={22} color={color} className="text-center">
          {useHeroineName()(routeId)}
        </AppText>
        <AppText variant="caption" size={12} color="mist" className="mb-2 grow text-center">
          {t(`shop.pitch${routeId}`)}
        </AppText>
        <BuyButton
          productId={productId}
          className="min-h-[54px]"
          variant="secondary"
          label={t('shop.buy')}
          aria-label={t('shop.buyRoute', { route: routeId })}
        />
      </View>
    </View>
  );
}
