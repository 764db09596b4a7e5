import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../platform/ServicesContext';
import { type BillingOutcome, outcomeDismissed } from '../../state/ads/purchaseSlice';
import { useAppDispatch } from '../../state/hooks';

/** Reports `outcome` by haptics and to screen readers, and dismisses it when the user leaves the screen. */
export function useOutcomeFeedback(outcome: BillingOutcome | null, announcement: string): void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  useEffect(() => {
    if (outcome !== null && outcome !== 'cancelled') {
      haptics.playEffect(outcome === 'purchased' || outcome === 'restored' ? 'success' : 'warning');
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [outcome, announcement, haptics]);

  useEffect(() => () => void dispatch(outcomeDismissed()), [dispatch]);
}
