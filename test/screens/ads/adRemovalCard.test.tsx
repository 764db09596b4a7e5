import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createEntitlement } from '../../factories/entitlement';
import { PAID_ACCOUNT } from '../../fakes/fakeBilling';
import { changePhone, launchApp, pressControl } from '../support/launchApp';
import { phone } from '../support/phone';
import { launchAppWithAds } from './launchAppWithAds';

const PURCHASE_LABEL = 'Remove ads — 1 year · S$3.98';

function queryPurchaseButton() {
  return screen.queryByRole('button', { name: PURCHASE_LABEL });
}

test('is absent without an entitlement gateway', async () => {
  await launchApp('/settings');

  expect(screen.queryByText('Ad-free')).toBeNull();
});

describe('price', () => {
  test('shows a placeholder while it loads', async () => {
    await launchAppWithAds('/settings', { storeAvailability: 'unresponsive' });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('says so when the product is not on sale', async () => {
    await launchAppWithAds('/settings', { storeAvailability: 'unlisted' });

    expect(screen.getByText("Ad removal isn't on sale in your store right now.")).toBeOnTheScreen();
  });

  test('loads on Retry after the app store was unreachable', async () => {
    const { billing } = await launchAppWithAds('/settings', { storeAvailability: 'unreachable' });

    billing.state.storeAvailability = 'available';
    await pressControl(/Can't get the price from the store/);

    expect(queryPurchaseButton()).toBeOnTheScreen();
  });

  test('loads on reconnection', async () => {
    phone.setConnected(false);
    await launchAppWithAds('/settings');

    await changePhone(() => phone.setConnected(true));

    expect(queryPurchaseButton()).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('replaces the offer with the expiry date', async () => {
    await launchAppWithAds('/settings');

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Ad-free until 18 Jan 2028')).toBeOnTheScreen();
    expect(queryPurchaseButton()).toBeNull();
  });

  test('is busy while the payment sheet is open', async () => {
    const { billing } = await launchAppWithAds('/settings');

    billing.state.storeAvailability = 'unresponsive';
    await pressControl(PURCHASE_LABEL);

    expect(queryPurchaseButton()).toBeBusy();
  });

  test('explains a pending purchase', async () => {
    await launchAppWithAds('/settings', { storePurchaseStatus: 'pending' });

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('returns to the offer without a message when cancelled', async () => {
    await launchAppWithAds('/settings', { storePurchaseStatus: 'cancelled' });

    await pressControl(PURCHASE_LABEL);

    expect(queryPurchaseButton()).toBeEnabled();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('reports a failed payment', async () => {
    await launchAppWithAds('/settings', { storePurchaseStatus: 'failed' });

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText("Purchase didn't go through")).toBeOnTheScreen();
  });

  test('announces the outcome to screen readers', async () => {
    await launchAppWithAds('/settings');

    await pressControl(PURCHASE_LABEL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ad-free until 18\u00A0Jan\u00A02028. Thank you for supporting Raintree.',
    );
  });

  test('clears a failure when the user leaves Settings', async () => {
    await launchAppWithAds('/settings', { storePurchaseStatus: 'failed' });
    await pressControl(PURCHASE_LABEL);

    await pressControl('Back');
    await pressControl('Settings');

    expect(screen.getByText('More map, no ads')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('shows the expiry date of the restored purchase in Singapore time', async () => {
    const { billing } = await launchAppWithAds('/settings');

    await billing.updateState(PAID_ACCOUNT);
    await pressControl('Restore purchase');

    expect(screen.getByText('Ad-free until 28 Nov 2027')).toBeOnTheScreen();
  });

  test.each([
    ['no purchase', null],
    ['an expired purchase', '2026-11-28T09:00:00+08:00'],
  ])('finds nothing in an account with %s', async (_scenario, storeExpiresAt) => {
    await launchAppWithAds('/settings', { storeExpiresAt });

    await pressControl('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('reports an unreachable app store', async () => {
    await launchAppWithAds('/settings', { storeAvailability: 'unreachable' });

    await pressControl('Restore purchase');

    expect(screen.getByText("Can't reach the store")).toBeOnTheScreen();
  });
});

test('offers a new year with the date on which the last one ended', async () => {
  await launchAppWithAds('/settings', { storeExpiresAt: '2026-11-28T09:00:00+08:00' });

  expect(screen.getByText('Ad-free ended on 28 Nov 2026')).toBeOnTheScreen();
  expect(queryPurchaseButton()).toBeOnTheScreen();
});

test('does not ask for a second payment after the grace period', async () => {
  const entitlement = createEntitlement({ lastVerified: '2027-01-01T12:00:00+08:00' });

  await launchAppWithAds('/settings', { storeAvailability: 'unreachable' }, entitlement);

  expect(screen.getByText("Can't confirm your purchase")).toBeOnTheScreen();
  expect(screen.queryByText(/Remove ads|price/)).toBeNull();
});
