import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { getEntitlementStatus } from '../../core/ads/entitlement';
import { useServices } from '../../platform/ServicesContext';
import { selectEntitlement, selectEntitlementStatus } from '../../state/ads/entitlementSlice';
import { selectBillingOutcome, selectIsPurchasePending } from '../../state/ads/purchaseSlice';
import { useAppSelector } from '../../state/hooks';
import { Badge } from '../components/Badge';
import { FeatureCard } from '../components/Card';
import { CardBody } from '../components/CardBody';
import { CardHeader } from '../components/CardHeader';
import { Text } from '../components/Text';
import { useNowMs } from '../hooks/useNowMs';
import { describeEntitlement, FAILURE_TEXTS, PENDING_PURCHASE_TEXTS } from './entitlementTexts';
import { PurchaseButton } from './PurchaseButton';
import { RestoreButton } from './RestoreButton';
import { useOutcomeFeedback } from './useOutcomeFeedback';

/** Sells and restores ad removal. It renders nothing in a build without an `EntitlementGateway`. */
export function AdRemovalCard(): ReactElement | null {
  const { entitlements } = useServices();
  const entitlement = useAppSelector(selectEntitlement);
  const checkedStatus = useAppSelector(selectEntitlementStatus);
  const isPending = useAppSelector(selectIsPurchasePending);
  const outcome = useAppSelector(selectBillingOutcome);
  const nowMs = useNowMs();

  const status = checkedStatus ?? getEntitlementStatus(entitlement, nowMs);
  const statusTexts = isPending
    ? PENDING_PURCHASE_TEXTS
    : describeEntitlement(status, entitlement?.expiresAt ?? null);
  const failureTexts = outcome && FAILURE_TEXTS[outcome];
  const { title, message, badge } = failureTexts ?? statusTexts;
  useOutcomeFeedback(outcome, `${title}. ${message}`);

  if (entitlements === undefined) {
    return null;
  }
  return (
    <FeatureCard testID="ad-removal-card">
      <CardHeader title="Ad-free" icon={SparkleIcon}>
        {badge && <Badge {...badge} />}
      </CardHeader>
      <CardBody accessible $gap="xs">
        <Text variant="title">{title}</Text>
        <Text>{message}</Text>
      </CardBody>
      {(status === 'none' || status === 'expired') && (
        <CardBody $gap="xs" $paddingBottom="sm">
          <PurchaseButton gateway={entitlements} />
          <RestoreButton gateway={entitlements} variant="plain" />
        </CardBody>
      )}
      {status === 'unverified' && (
        <CardBody>
          <RestoreButton gateway={entitlements} variant="primary" />
        </CardBody>
      )}
    </FeatureCard>
  );
}
