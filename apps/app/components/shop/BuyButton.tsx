import { ownsProduct, type ProductId } from '@tidelock/shared';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { buyProduct } from '../../store/shop/thunks';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** Buys `productId` at the store's price, or says that it is owned or pending. */
export function BuyButton({ productId, ...props }: ActionButtonProps & { productId: ProductId }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { entitlements, pendingProductIds, prices, activity } = useAppSelector(
    (state) => state.shop,
  );
  const isOwned = ownsProduct(entitlements, productId);

  if (!isOwned && !pendingProductIds.includes(productId)) {
    return (
      <ActionButton
        detail={prices[productId]}
        isBusy={activity === productId}
        onPress={() => dispatch(buyProduct(productId))}
        {...props}
      />
    );
  }
  const color = isOwned ? 'kelp' : 'buoy';
  return (
    <View
      className={`min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-xl px-1.5 py-1 ${isOwned ? 'bg-kelpPool' : 'bg-buoyPool'} ${props.className ?? ''}`}
    >
      <Icon name={isOwned ? 'checkmark-circle' : 'time-outline'} size={16} color={color} />
      <AppText variant="label" size={13} color={color} className="max-w-full text-center">
        {t(isOwned ? 'shop.owned' : 'notice.purchasePending')}
      </AppText>
    </View>
  );
}
