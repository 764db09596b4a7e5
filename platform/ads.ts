import type { ReactElement } from 'react';

/** In points. */
export const BANNER_SIZE = { width: 320, height: 50 };

/** An ad network. It only presents ads: state/ads decides when. */
export interface AdGateway {
  /**
   * Returns the view for the banner slot. It is called during render, so the view loads its ad on mount.
   * The view is transparent while it has no ad.
   */
  showBanner(): ReactElement;
  /** Presents a preloaded ad and resolves once it is on screen. Rejects at once when none is ready. */
  showInterstitial(): Promise<void>;
}
