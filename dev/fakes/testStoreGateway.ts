import type { EntitlementGateway, EntitlementResponse, Product } from '../../core/ads/entitlementGateway';
import { DAY_MS } from '../../core/time/durations';
import { formatTimestamp } from '../../core/time/singaporeTime';
import type { StoreServices } from '../../platform/services';
import type { TestStoreRepository, TestStoreState } from './testStoreState';

export const TEST_PRODUCT_DURATION_MS = 365 * DAY_MS;
const TEST_PRODUCT: Product = { productId: 'test.ad_free_yearly', priceText: 'S$3.98' };

export function createTestStoreGateway(
  repository: TestStoreRepository,
  { clock, network }: Pick<StoreServices, 'clock' | 'network'>,
): EntitlementGateway {
  async function requestState(): Promise<TestStoreState> {
    const state = await repository.readState();
    if (state.storeAvailability === 'unreachable' || !(await network.isConnected())) {
      throw new Error('The test store is unreachable');
    }
    return state.storeAvailability === 'unresponsive' ? new Promise(() => undefined) : state;
  }

  async function getEntitlement(): Promise<EntitlementResponse> {
    const { storeExpiresAt: expiresAt } = await requestState();
    const adFree = expiresAt !== null && Date.parse(expiresAt) > clock.getNowMs();
    return { adFree, expiresAt, productId: TEST_PRODUCT.productId };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      const { storeAvailability } = await requestState();
      return storeAvailability === 'unlisted' ? [] : [TEST_PRODUCT];
    },
    async purchase(productId) {
      const { storePurchaseStatus } = await requestState();
      const status = productId === TEST_PRODUCT.productId ? storePurchaseStatus : 'failed';
      if (status !== 'purchased') {
        return { status };
      }
      await repository.updateState({
        storeExpiresAt: formatTimestamp(clock.getNowMs() + TEST_PRODUCT_DURATION_MS),
      });
      return { status, entitlement: await getEntitlement() };
    },
  };
}
