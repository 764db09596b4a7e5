import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type ReactElement, useEffect } from 'react';
import type { EntitlementGateway } from '../../core/ads/entitlementGateway';
import { selectActiveOperation, selectIsPurchasePending, selectOffer } from '../../state/ads/purchaseSlice';
import { loadOffer, purchaseAdRemoval } from '../../state/ads/purchaseThunks';
import { selectIsConnected } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { CONTROL_HEIGHT, RADII } from '../../theme/metrics';
import { Button } from '../components/Button';
import { ActionNotice } from '../components/Notice';
import { Skeleton } from '../components/Skeleton';

const FAILURE_NOTICES = {
  unreachable: {
    icon: CloudSlashIcon,
    message: "Can't get the price from the store. Check your connection.",
  },
  unlisted: { icon: WarningCircleIcon, message: "Ad removal isn't on sale in your store right now." },
};

/** The button with the app store's price, or the reason why there is no price. */
export function PurchaseButton({ gateway }: { gateway: EntitlementGateway }): ReactElement {
  const dispatch = useAppDispatch();
  const offer = useAppSelector(selectOffer);
  const activeOperation = useAppSelector(selectActiveOperation);
  const isPending = useAppSelector(selectIsPurchasePending);
  const isConnected = useAppSelector(selectIsConnected);

  // A change of `isConnected` repeats a failed request.
  useEffect(() => {
    void dispatch(loadOffer(gateway));
  }, [dispatch, gateway, isConnected]);

  if (offer.status === 'loading') {
    return <Skeleton height={CONTROL_HEIGHT} radius={RADII.pill} />;
  }
  if (offer.status !== 'loaded') {
    return (
      <ActionNotice
        {...FAILURE_NOTICES[offer.status]}
        actionLabel="Retry"
        onPress={() => dispatch(loadOffer(gateway))}
      />
    );
  }
  // The button outlasts a pending purchase, because the app store does not report a declined one.
  return (
    <Button
      label={`Remove ads — 1 year · ${offer.product.priceText}`}
      variant={isPending ? 'secondary' : 'primary'}
      isBusy={activeOperation === 'purchase'}
      onPress={() => dispatch(purchaseAdRemoval(gateway, offer.product.productId))}
    />
  );
}
