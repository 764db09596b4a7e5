import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { RADII } from '../../theme/metrics';
import { Icon, type IconGlyph } from '../components/Icon';

export const SETTING_ICON_SIZE = 32;

const Container = styled.View`
  width: ${SETTING_ICON_SIZE}px;
  height: ${SETTING_ICON_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.accentSurface};
`;

export function SettingIcon({ glyph }: { glyph: IconGlyph }): ReactElement {
  return (
    <Container>
      <Icon glyph={glyph} color="textAccent" />
    </Container>
  );
}
