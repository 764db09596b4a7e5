import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import logoImage from '../../../assets/app/logo.png';
import { useServices } from '../../../platform/ServicesContext';
import { RADII } from '../../../theme/metrics';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Flex';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { CREDITS } from './credits';
import { PRIVACY_STATEMENTS } from './privacyStatements';

const LOGO_SIZE = 96;

const Logo = styled.Image`
  width: ${LOGO_SIZE}px;
  height: ${LOGO_SIZE}px;
  border-radius: ${RADII.card}px;
`;

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen title="About">
      <ScreenScrollView>
        <Column $align="center" $gap="md" $padding="md">
          <Logo source={logoImage} aria-hidden />
          <Column $align="center" $gap="xs">
            <Text variant="headline">Raintree</Text>
            <Text color="textSecondary" align="center">
              Rain, haze, sky and tides for Singapore
            </Text>
          </Column>
          <Badge label={`Version ${appVersion}`} tone="neutral" />
        </Column>
        <Section title="What our server stores">
          {PRIVACY_STATEMENTS.map(({ title, text }) => (
            <Column key={title} accessible $padding="lg" $gap="xs">
              <Text variant="label" weight="bold">
                {title}
              </Text>
              <Text>{text}</Text>
            </Column>
          ))}
        </Section>
        <Section title="Credits">
          {CREDITS.map(({ title, text }) => (
            <Column key={title} accessible $padding="lg" $gap="xs">
              <Text variant="label">{title}</Text>
              <Text variant="caption" selectable>
                {text}
              </Text>
            </Column>
          ))}
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
