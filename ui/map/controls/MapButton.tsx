import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { ICON_SIZES, RADII, SPACING } from '../../../theme/metrics';
import { FloatingSurface } from '../../components/FloatingSurface';
import { GradientFill } from '../../components/GradientFill';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface MapButtonProps {
  icon: IconGlyph;
  label: string;
  /** The name for screen readers, where `label` is an abbreviation of it. */
  accessibilityLabel?: string;
  onPress: () => void;
  /** Makes the button a toggle. */
  isOn?: boolean;
  isBusy?: boolean;
  isLabelHidden?: boolean;
}

export const MapButtonGroup = styled(FloatingSurface)<{ $isHorizontal: boolean }>`
  flex-direction: ${({ $isHorizontal }) => ($isHorizontal ? 'row' : 'column')};
  padding: ${SPACING.xxs}px;
  border-radius: ${RADII.card}px;
`;

const Container = styled(Touchable)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.xxs}px;
  padding: 6px;
`;

export function MapButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
  isOn,
  isBusy,
  isLabelHidden,
}: MapButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isOn ? 'onAccent' : 'textHeading';
  return (
    <Container
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={onPress}
    >
      {isOn && <GradientFill gradient="selected" radius={RADII.card - SPACING.xxs} />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} style={{ height: ICON_SIZES.md }} />
      ) : (
        <Icon glyph={icon} color={color} weight={isOn ? 'fill' : 'regular'} />
      )}
      {!isLabelHidden && (
        <Text variant="micro" color={color} numberOfLines={1}>
          {label}
        </Text>
      )}
    </Container>
  );
}
