import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { type BandScale, findBand } from '../../core/weather/bands';
import { RADII, SPACING } from '../../theme/metrics';
import { getBandPosition } from './bandPosition';

const KNOB_SIZE = 16;

interface BandBarProps {
  scale: BandScale;
  /** One for each band of `scale`. */
  bandColors: readonly string[];
  value: number | undefined;
}

const Track = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.xxs}px;
  height: ${KNOB_SIZE}px;
`;

const Segment = styled.View<{ $color: string | undefined }>`
  flex: 1;
  height: 6px;
  border-radius: ${RADII.pill}px;
  opacity: ${({ theme }) => theme.artworkOpacity};
  background-color: ${({ theme, $color }) => $color ?? theme.colors.divider};
`;

const Knob = styled.View`
  position: absolute;
  width: ${KNOB_SIZE}px;
  height: ${KNOB_SIZE}px;
  margin-left: ${-KNOB_SIZE / 2}px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.textHeading};
  border-radius: ${RADII.pill}px;
`;

/** Hidden from screen readers: the card names the band. */
export function BandBar({ scale, bandColors, value }: BandBarProps): ReactElement {
  return (
    <Track aria-hidden>
      {bandColors.map((color) => (
        <Segment key={color} $color={value === undefined ? undefined : color} />
      ))}
      {value !== undefined && (
        <Knob
          style={{
            left: `${getBandPosition(scale, value) * 100}%`,
            backgroundColor: bandColors[findBand(scale, value).severity],
          }}
        />
      )}
    </Track>
  );
}
