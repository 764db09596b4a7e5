import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { getEntitlementStatus } from '../../core/ads/entitlement';
import { useServices } from '../../platform/ServicesContext';
import { selectEntitlement, selectEntitlementStatus } from '../../state/ads/entitlementSlice';
import { selectBillingOutcome, selectIsPurchasePending } from '../../state/ads/purchaseSlice';
import { useAppSelector } from '../../state/hooks';
import { SPACING, type SpacingToken } from '../../theme/metrics';
import { Badge } from '../components/Badge';
import { FeatureCard } from '../components/Card';
import { CardHeader } from '../components/CardHeader';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { useNowMs } from '../hooks/useNowMs';
import { describeEntitlement, FAILURE_TEXTS, PENDING_PURCHASE_TEXTS } from './entitlementTexts';
import { PurchaseButton } from './PurchaseButton';
import { RestoreButton } from './RestoreButton';
import { useOutcomeFeedback } from './useOutcomeFeedback';

const CardSection = styled(Column)<{ $paddingBottom: SpacingToken }>`
  padding: 0px ${SPACING.lg}px ${({ $paddingBottom }) => SPACING[$paddingBottom]}px;
`;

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
      <CardSection accessible $gap="xs" $paddingBottom="lg">
        <Text variant="title">{title}</Text>
        <Text>{message}</Text>
      </CardSection>
      {(status === 'none' || status === 'expired') && (
        <CardSection $gap="xs" $paddingBottom="sm">
          <PurchaseButton gateway={entitlements} />
          <RestoreButton gateway={entitlements} variant="plain" />
        </CardSection>
      )}
      {status === 'unverified' && (
        <CardSection $paddingBottom="lg">
          <RestoreButton gateway={entitlements} variant="primary" />
        </CardSection>
      )}
    </FeatureCard>
  );
}
