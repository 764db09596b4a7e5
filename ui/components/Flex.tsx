import type { FlexStyle } from 'react-native';
import { styled } from 'styled-components/native';
import { SPACING, type SpacingToken } from '../../theme/metrics';

interface FlexProps {
  $gap?: SpacingToken;
  $padding?: SpacingToken;
  $align?: FlexStyle['alignItems'];
  $justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  $grow?: boolean;
}

export const Column = styled.View<FlexProps>`
  gap: ${({ $gap = 'none' }) => SPACING[$gap]}px;
  padding: ${({ $padding = 'none' }) => SPACING[$padding]}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $grow }) => ($grow ? 'flex: 1;' : '')}
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
`;
