import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { Column } from './Flex';
import type { IconGlyph } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_SIZE = 176;
const GLYPH_SIZE = 52;
const RINGS = [
  { radius: 88, opacity: 0.3 },
  { radius: 72, opacity: 0.5 },
  { radius: 56, opacity: 1 },
];

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

const Container = styled(Column)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
`;

const Illustration = styled.View`
  width: ${ILLUSTRATION_SIZE}px;
  height: ${ILLUSTRATION_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const Actions = styled(Column)`
  min-width: ${ILLUSTRATION_SIZE}px;
`;

/** Fills a screen that has nothing to show: empty, offline or failed. */
export function EmptyState({ icon: Glyph, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Container $gap="lg" $padding="xl">
      <Illustration aria-hidden>
        <Svg width={ILLUSTRATION_SIZE} height={ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
          {RINGS.map(({ radius, opacity }) => (
            <Circle key={radius} cx="50%" cy="50%" r={radius} fill={colors.surface} opacity={opacity} />
          ))}
        </Svg>
        <Column>
          <Glyph size={GLYPH_SIZE} weight="duotone" color={colors.textAccent} />
        </Column>
      </Illustration>
      <Column $gap="sm">
        <Text variant="title" weight="semibold" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Actions $gap="sm">{children}</Actions>
    </Container>
  );
}
