import { isInterstitialAllowed } from '../../core/ads/interstitialLimit';
import { fullScreenEntered } from '../map/mapSlice';
import type { StoreContext } from '../types';
import { selectAreAdsAllowed } from './entitlementSlice';
import { interstitialFailed, interstitialRequested, selectLastInterstitialAtMs } from './interstitialSlice';

/** Shows an interstitial over the map once it is in full screen, so an ad that fails blocks nothing. */
export function startInterstitials({ services, dispatch, getState, startListening }: StoreContext): void {
  const { ads, clock } = services;
  if (ads === undefined) {
    return;
  }

  startListening({
    actionCreator: fullScreenEntered,
    async effect() {
      const state = getState();
      const nowMs = clock.getNowMs();
      if (selectAreAdsAllowed(state) && isInterstitialAllowed(selectLastInterstitialAtMs(state), nowMs)) {
        // Recorded first, because the user may close the app during the ad.
        dispatch(interstitialRequested(nowMs));
        await ads.showInterstitial().catch(() => dispatch(interstitialFailed()));
      }
    },
  });
}
