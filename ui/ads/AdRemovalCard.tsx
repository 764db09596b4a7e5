import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { getEntitlementStatus } from '../../core/ads/entitlement';
import { useServices } from '../../platform/ServicesContext';
import { selectEntitlement, selectEntitlementStatus } from '../../state/ads/entitlementSlice';
import { selectIsPurchasePending } from '../../state/ads/purchaseSlice';
import { useAppSelector } from '../../state/hooks';
import { SPACING, type SpacingToken } from '../../theme/metrics';
import { Badge } from '../components/Badge';
import { FeatureCard } from '../components/Card';
import { CardHeader } from '../components/CardHeader';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';
import { useNowMs } from '../hooks/useNowMs';
import { describeEntitlement, PENDING_PURCHASE_TEXTS } from './entitlementTexts';
import { PurchaseButton } from './PurchaseButton';
import { RestoreButton } from './RestoreButton';

const CardSection = styled(Column)<{ $paddingBottom: SpacingToken }>`
  padding: 0px ${SPACING.lg}px ${({ $paddingBottom }) => SPACING[$paddingBottom]}px;
`;

/** Sells and restores ad removal. It renders nothing in a build without an `EntitlementGateway`. */
export function AdRemovalCard(): ReactElement | null {
  const { entitlements } = useServices();
  const entitlement = useAppSelector(selectEntitlement);
  const checkedStatus = useAppSelector(selectEntitlementStatus);
  const isPending = useAppSelector(selectIsPurchasePending);
  const nowMs = useNowMs();
  if (entitlements === undefined) {
    return null;
  }

  const status = checkedStatus ?? getEntitlementStatus(entitlement, nowMs);
  const { title, message, badge } = isPending
    ? PENDING_PURCHASE_TEXTS
    : describeEntitlement(status, entitlement?.expiresAt ?? null);

  return (
    <FeatureCard testID="ad-removal-card">
      <CardHeader title="Ad-free" icon={SparkleIcon}>
        {badge && <Badge {...badge} />}
      </CardHeader>
      <CardSection accessible aria-live="polite" $gap="xs" $paddingBottom="lg">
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
