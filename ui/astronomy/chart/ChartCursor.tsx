import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { clampValue } from '../../../core/arithmetic';
import { RADII, SPACING } from '../../../theme/metrics';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

/** The height above the plot that the cursor's handle moves in. */
export const HANDLE_TRACK_HEIGHT = 28;
const HANDLE_HEIGHT = HANDLE_TRACK_HEIGHT - SPACING.xs;
const HANDLE_WIDTH = 84;
const MARKER_BOX_SIZE = 48;

const LEFT_CARET = <Icon glyph={CaretLeftIcon} size="sm" color="textAccent" />;
const RIGHT_CARET = <Icon glyph={CaretRightIcon} size="sm" color="textAccent" />;

interface ChartCursorProps {
  label: string;
  /** The marker's position in the plot. */
  x: number;
  y: number;
  chartWidth: number;
  /** The marker. */
  children: ReactNode;
}

const Handle = styled.View`
  position: absolute;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  width: ${HANDLE_WIDTH}px;
  height: ${HANDLE_HEIGHT}px;
  padding: 0px ${SPACING.xxs}px;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Rule = styled.View`
  position: absolute;
  top: ${HANDLE_HEIGHT}px;
  bottom: 0px;
  width: 1px;
  opacity: 0.25;
  background-color: ${({ theme }) => theme.colors.textAccent};
`;

const MarkerBox = styled.View`
  position: absolute;
  top: ${HANDLE_TRACK_HEIGHT - MARKER_BOX_SIZE / 2}px;
  left: ${-MARKER_BOX_SIZE / 2}px;
  width: ${MARKER_BOX_SIZE}px;
  height: ${MARKER_BOX_SIZE}px;
  align-items: center;
  justify-content: center;
`;

/** Moves by view transforms, because Android rasterises a whole SVG again when any part of it changes. */
export function ChartCursor({ label, x, y, chartWidth, children }: ChartCursorProps): ReactElement {
  const handleX = clampValue(x - HANDLE_WIDTH / 2, -SPACING.sm, chartWidth - HANDLE_WIDTH + SPACING.sm);
  return (
    <>
      <Rule style={{ transform: [{ translateX: x - 0.5 }] }} />
      <Handle style={{ transform: [{ translateX: handleX }] }}>
        {LEFT_CARET}
        <Text variant="micro" weight="bold" color="textAccent" isTabular>
          {label}
        </Text>
        {RIGHT_CARET}
      </Handle>
      <MarkerBox style={{ transform: [{ translateX: x }, { translateY: y }] }}>{children}</MarkerBox>
    </>
  );
}
