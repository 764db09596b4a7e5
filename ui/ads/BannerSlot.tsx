import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { type AdGateway, BANNER_SIZE } from '../../platform/ads';
import { selectAreAdsAllowed } from '../../state/ads/entitlementSlice';
import { useAppSelector } from '../../state/hooks';
import { SPACING } from '../../theme/metrics';
import { Column } from '../components/Flex';
import { Text } from '../components/Text';

const Container = styled.View`
  align-items: center;
  padding-top: ${SPACING.sm}px;
`;

/** A strip of fixed height, so the map stays still as an ad loads or fails. The ad covers the app's name. */
export function BannerSlot({ gateway }: { gateway: AdGateway }): ReactElement {
  const insets = useSafeAreaInsets();
  const areAdsAllowed = useAppSelector(selectAreAdsAllowed);
  return (
    <Container testID="banner-slot" style={{ paddingBottom: Math.max(insets.bottom, SPACING.sm) }}>
      <View style={BANNER_SIZE}>
        <Column aria-hidden $align="center" $justify="center" style={StyleSheet.absoluteFill}>
          <Text variant="section">Raintree</Text>
        </Column>
        {areAdsAllowed && gateway.showBanner()}
      </View>
    </Container>
  );
}
