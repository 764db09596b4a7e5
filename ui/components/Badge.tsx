import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { ColorToken } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { Text } from './Text';

const TONES = {
  accent: { background: 'accentSurface', text: 'textAccent' },
  strong: { background: 'accent', text: 'onAccent' },
  neutral: { background: 'divider', text: 'textBody' },
  warning: { background: 'warningSurface', text: 'warningText' },
} satisfies Record<string, { background: ColorToken; text: ColorToken }>;

export interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
}

const Container = styled.View<{ $background: ColorToken }>`
  padding: ${SPACING.xs}px ${SPACING.md}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

export function Badge({ label, tone = 'accent' }: BadgeProps): ReactElement {
  return (
    <Container $background={TONES[tone].background}>
      <Text variant="caption" weight="bold" color={TONES[tone].text} numberOfLines={1}>
        {label}
      </Text>
    </Container>
  );
}
