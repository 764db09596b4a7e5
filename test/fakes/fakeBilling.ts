import type { EntitlementGateway } from '../../core/ads/entitlementGateway';
import { createTestStoreGateway } from '../../dev/fakes/testStoreGateway';
import { type TestStoreState, testStoreStateSchema } from '../../dev/fakes/testStoreState';
import type { FakePhone } from './fakePhone';

export const PAID_ACCOUNT = { storeExpiresAt: '2027-11-28T00:30:00+08:00' };

/** The dev entries' test store, with its state in memory. */
export class FakeBilling {
  state: TestStoreState;
  gateway: EntitlementGateway;

  constructor(phone: FakePhone, initialState: Partial<TestStoreState> = {}) {
    this.state = testStoreStateSchema.parse(initialState);
    this.gateway = createTestStoreGateway(this, phone.services);
  }

  async readState() {
    return this.state;
  }

  async updateState(changes: Partial<TestStoreState>) {
    Object.assign(this.state, changes);
  }
}
