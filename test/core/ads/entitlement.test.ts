import { expect, test } from 'vitest';
import { getEntitlementStatus } from '../../../core/ads/entitlement';
import { createEntitlement } from '../../factories/entitlement';
import { NOON_MS } from '../../factories/weather';

test('grants nothing on a new install', () => {
  expect(getEntitlementStatus(null, NOON_MS)).toBe('none');
});

test('grants nothing for a refunded purchase that has not expired', () => {
  expect(getEntitlementStatus(createEntitlement({ adFree: false }), NOON_MS)).toBe('none');
});

test('is active until the last moment before the expiry', () => {
  const entitlement = createEntitlement({ expiresAt: '2027-01-19T12:00:00+08:00' });

  expect(getEntitlementStatus(entitlement, Date.parse('2027-01-19T11:59:59.999+08:00'))).toBe('active');
});

test('expires on time within the grace period', () => {
  const entitlement = createEntitlement({
    expiresAt: '2027-01-19T12:00:00+08:00',
    lastVerified: '2027-01-18T12:00:00+08:00',
  });

  expect(getEntitlementStatus(entitlement, Date.parse('2027-01-19T12:00:00+08:00'))).toBe('expired');
});

test('is active without an expiry date', () => {
  expect(getEntitlementStatus(createEntitlement({ expiresAt: null }), NOON_MS)).toBe('active');
});

test('is active until the last moment of the grace period', () => {
  const entitlement = createEntitlement({ lastVerified: '2027-01-18T12:00:00+08:00' });

  expect(getEntitlementStatus(entitlement, Date.parse('2027-01-25T11:59:59.999+08:00'))).toBe('active');
});

test('is unverified 7 days after the last verification', () => {
  const entitlement = createEntitlement({ lastVerified: '2027-01-18T12:00:00+08:00' });

  expect(getEntitlementStatus(entitlement, Date.parse('2027-01-25T12:00:00+08:00'))).toBe('unverified');
});
