import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';
import { clampValue } from '../../../core/arithmetic';
import { RADII, SPACING } from '../../../theme/metrics';
import { FADE_DURATION_MS } from '../../../theme/motion';
import { InverseScope } from '../../components/InverseScope';
import type { Size } from '../camera/cameraGeometry';

const WIDTH = 216;
const POINTER_SIZE = 12;
/** The distance from the anchor, which clears a marker. */
const ANCHOR_GAP = 32;
/** An anchor nearer than this to the top has no room for the callout above it. */
const MIN_SPACE_ABOVE = 220;

interface CalloutProps {
  anchor: { x: number; y: number };
  mapSize: Size;
  children: ReactNode;
}

const Bubble = styled.View`
  position: absolute;
  width: ${WIDTH}px;
  padding: ${SPACING.md}px;
  border-radius: ${RADII.callout}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Pointer = styled.View`
  position: absolute;
  width: ${POINTER_SIZE}px;
  height: ${POINTER_SIZE}px;
  transform: rotate(45deg);
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A React Native view, because the map's own text cannot draw every script that a user may type. */
export function Callout({ anchor, mapSize, children }: CalloutProps): ReactElement {
  const { shadows } = useTheme();
  const left = clampValue(anchor.x - WIDTH / 2, SPACING.sm, mapSize.width - WIDTH - SPACING.sm);
  const pointerCenterX = clampValue(anchor.x - left, RADII.callout, WIDTH - RADII.callout);
  const isAbove = anchor.y >= MIN_SPACE_ABOVE;
  const bubblePosition = isAbove
    ? { bottom: mapSize.height - anchor.y + ANCHOR_GAP }
    : { top: anchor.y + ANCHOR_GAP };
  const pointerPosition = isAbove ? { bottom: -POINTER_SIZE / 2 } : { top: -POINTER_SIZE / 2 };

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <InverseScope>
        <Bubble
          testID="callout"
          aria-live="polite"
          style={{ left, ...bubblePosition, boxShadow: shadows.floating }}
        >
          <Pointer style={{ left: pointerCenterX - POINTER_SIZE / 2, ...pointerPosition }} />
          {children}
        </Bubble>
      </InverseScope>
    </Animated.View>
  );
}
