import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { RADII } from '../../theme/metrics';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  /** For a button over the map. */
  isFloating?: boolean;
}

const Container = styled(Touchable)<{ $isFloating: boolean }>`
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $isFloating }) => theme.colors[$isFloating ? 'floatingSurface' : 'surface']};
`;

export function IconButton({ icon, label, onPress, isFloating = false }: IconButtonProps): ReactElement {
  const { shadows } = useTheme();
  return (
    <Container
      aria-label={label}
      onPress={onPress}
      $isFloating={isFloating}
      style={{ boxShadow: isFloating ? shadows.floating : shadows.card }}
    >
      <Icon glyph={icon} weight="bold" />
    </Container>
  );
}
