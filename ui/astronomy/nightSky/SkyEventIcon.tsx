import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { type Eclipse, isEclipse, type SkyEvent } from '../../../core/astronomy/skyEvent';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { RADII } from '../../../theme/metrics';

const ICON_SIZE = 48;
const DISC_RADIUS = 14;
const PENUMBRA_OFFSET = 9;

/** The lean of the earth's axis away from a sun on the left. */
const AXIS_TILTS_DEGREES = {
  marchEquinox: 0,
  juneSolstice: -23.4,
  septemberEquinox: 0,
  decemberSolstice: 23.4,
};

function EclipseDrawing({ type, kind, obscuration }: Eclipse): ReactElement {
  const clipId = useId();
  const isSolar = type === 'solarEclipse';
  const isPenumbral = kind === 'penumbral';
  // Approximates the distance at which two equal discs overlap by `obscuration` of their area.
  const offset = isPenumbral ? PENUMBRA_OFFSET : 2 * DISC_RADIUS * (1 - obscuration ** 0.73);
  const coverShape = kind === 'annular' ? { r: DISC_RADIUS - 2 } : { r: DISC_RADIUS + 0.5, cx: offset };
  return (
    <G transform="rotate(-40)">
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={DISC_RADIUS + 0.3} />
        </ClipPath>
      </Defs>
      <Circle
        r={DISC_RADIUS + 4}
        fill={isSolar ? SKY_COLORS.sunDisc : SKY_COLORS.moonlight}
        fillOpacity={0.1}
      />
      <Circle r={DISC_RADIUS} fill={isSolar ? SKY_COLORS.sunDisc : SKY_COLORS.moonlight} />
      <Circle
        {...coverShape}
        clipPath={`url(#${clipId})`}
        fill={isSolar || isPenumbral ? SKY_COLORS.tile : SKY_COLORS.umbra}
        fillOpacity={isPenumbral ? 0.3 : 1}
      />
    </G>
  );
}

function EarthDrawing({ axisTiltDegrees }: { axisTiltDegrees: number }): ReactElement {
  return (
    <G transform="translate(5 0)">
      <Circle cx={-20} r={4} fill={SKY_COLORS.sunDisc} />
      <Circle r={11} fill={SKY_COLORS.earth} />
      <Path d="M0 -11 A11 11 0 0 1 0 11 Z" fill={SKY_COLORS.tile} fillOpacity={0.55} />
      <Path
        d="M0 -16 V16 M-11 0 H11"
        transform={`rotate(${axisTiltDegrees})`}
        stroke={SKY_COLORS.moonlight}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </G>
  );
}

function ZeroShadowDrawing(): ReactElement {
  return (
    <G strokeLinecap="round">
      <Circle cy={-11} r={9} fill={SKY_COLORS.sunDisc} fillOpacity={0.18} />
      <Circle cy={-11} r={5.5} fill={SKY_COLORS.sunDisc} />
      <Ellipse cy={15} rx={14} ry={3.5} fill={SKY_COLORS.day} />
      <Path d="M0 3 V14.5" stroke={SKY_COLORS.moonlight} strokeWidth={2.5} />
    </G>
  );
}

function EventDrawing({ event }: { event: SkyEvent }): ReactElement {
  if (isEclipse(event)) {
    return <EclipseDrawing {...event} />;
  }
  return event.type === 'zeroShadowDay' ? (
    <ZeroShadowDrawing />
  ) : (
    <EarthDrawing axisTiltDegrees={AXIS_TILTS_DEGREES[event.type]} />
  );
}

export function SkyEventIcon({ event }: { event: SkyEvent }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <Rect width={ICON_SIZE} height={ICON_SIZE} rx={RADII.field} fill={SKY_COLORS.tile} />
        <G transform={`translate(${ICON_SIZE / 2} ${ICON_SIZE / 2})`}>
          <EventDrawing event={event} />
        </G>
      </Svg>
    </View>
  );
}
