import type { ReactElement } from 'react';
import { Modal, useColorScheme } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';
import { CONTROL_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { THEMES } from '../../theme/themes';
import { Badge } from '../../ui/components/Badge';
import { Column } from '../../ui/components/Flex';
import { Text } from '../../ui/components/Text';

const Container = styled(Column)`
  background-color: ${({ theme }) => theme.colors.surface};
`;

const CloseButton = styled.Pressable`
  justify-content: center;
  min-height: ${CONTROL_HEIGHT}px;
  margin-top: ${SPACING.lg}px;
  padding: 0px ${SPACING.xxl}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;

/** Like an ad network's view, it covers the app from outside the app's providers. */
export function TestInterstitial({ onClose }: { onClose: () => void }): ReactElement {
  const theme = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <Modal aria-label="Advertisement" animationType="fade" onRequestClose={onClose}>
      <ThemeProvider theme={theme}>
        <Container $grow $gap="md" $padding="xxl" $align="center" $justify="center">
          <Badge label="Ad" />
          <Text variant="headline">Test interstitial</Text>
          <Text align="center">A full-screen ad appears here.</Text>
          <CloseButton role="button" onPress={onClose}>
            <Text variant="label" color="onAccent">
              Close ad
            </Text>
          </CloseButton>
        </Container>
      </ThemeProvider>
    </Modal>
  );
}
