import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useTranslation } from '../../hooks/use-translation';
import { restorePurchases } from '../../store/shop/thunks';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';

export function RestoreButton(props: Omit<ActionButtonProps, 'label'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector((state) => state.shop.activity === 'restore');
  return (
    <ActionButton
      label={t('shop.restore')}
      isBusy={isBusy}
      onPress={() => dispatch(restorePurchases())}
      {...props}
    />
  );
}
