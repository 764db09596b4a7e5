import { type ComponentType, createRef, type ReactElement, useImperativeHandle, useState } from 'react';
import type { AdGateway } from '../../platform/ads';
import type { NetworkMonitor } from '../../platform/device';
import { TestBanner } from './TestBanner';
import { TestInterstitial } from './TestInterstitial';

interface TestAds {
  ads: AdGateway;
  /** The entry point renders it beside the app. */
  InterstitialHost: ComponentType;
}

export function createTestAds(network: NetworkMonitor): TestAds {
  const hostRef = createRef<{ openInterstitial: () => void }>();

  function InterstitialHost(): ReactElement | null {
    const [isOpen, setIsOpen] = useState(false);
    useImperativeHandle(hostRef, () => ({ openInterstitial: () => setIsOpen(true) }), []);
    return isOpen ? <TestInterstitial onClose={() => setIsOpen(false)} /> : null;
  }

  const ads: AdGateway = {
    showBanner: () => <TestBanner />,
    async showInterstitial() {
      if (!(await network.isConnected())) {
        throw new Error('No test interstitial is available offline');
      }
      hostRef.current?.openInterstitial();
    },
  };
  return { ads, InterstitialHost };
}
