import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { GradientFill } from './GradientFill';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'accentSurface', text: 'textAccent' },
  destructive: { background: 'destructiveSurface', text: 'textDestructive' },
  plain: { background: undefined, text: 'textAccent' },
} satisfies Record<string, { background: ColorToken | undefined; text: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

const Container = styled(Touchable)<{ $background?: ColorToken; $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.sm}px;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TOUCH_SIZE : CONTROL_HEIGHT)}px;
  padding: ${SPACING.sm}px ${SPACING.lg}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = VARIANTS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      $background={background}
      $isCompact={isCompact}
    >
      {variant === 'primary' && <GradientFill gradient="selected" radius={RADII.pill} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && icon && <Icon glyph={icon} size="sm" weight="bold" color={text} />}
      <Text variant="label" color={text} align="center">
        {label}
      </Text>
    </Container>
  );
}
