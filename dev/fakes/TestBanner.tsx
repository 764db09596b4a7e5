import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { BANNER_SIZE } from '../../platform/ads';
import { selectIsConnected } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { RADII } from '../../theme/metrics';
import { Badge } from '../../ui/components/Badge';
import { Row } from '../../ui/components/Flex';
import { Text } from '../../ui/components/Text';

const Container = styled(Row)`
  border-radius: ${RADII.field}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Like a real banner, it has no ad while the phone is offline. */
export function TestBanner(): ReactElement | null {
  const isConnected = useAppSelector(selectIsConnected);
  if (!isConnected) {
    return null;
  }
  return (
    <Container $gap="sm" $justify="center" style={BANNER_SIZE}>
      <Badge label="Ad" />
      <Text variant="label">Test banner</Text>
      <Text variant="caption">
        {BANNER_SIZE.width} × {BANNER_SIZE.height}
      </Text>
    </Container>
  );
}
