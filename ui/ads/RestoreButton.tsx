import type { ReactElement } from 'react';
import type { EntitlementGateway } from '../../core/ads/entitlementGateway';
import { selectActiveOperation } from '../../state/ads/purchaseSlice';
import { restorePurchase } from '../../state/ads/purchaseThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { Button } from '../components/Button';

interface RestoreButtonProps {
  gateway: EntitlementGateway;
  variant: 'primary' | 'plain';
}

export function RestoreButton({ gateway, variant }: RestoreButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const activeOperation = useAppSelector(selectActiveOperation);
  return (
    <Button
      label="Restore purchase"
      variant={variant}
      isCompact={variant === 'plain'}
      isBusy={activeOperation === 'restore'}
      onPress={() => dispatch(restorePurchase(gateway))}
    />
  );
}
