import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import nearSideImage from '../../../assets/moon/near-side.png';
import { interpolateLinearly, roundToDecimals } from '../../../core/arithmetic';
import type { MoonAppearance } from '../../../core/astronomy/moonAppearance';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { createShadowPath, MOON_VIEW_BOX } from './moonShadow';

// Stacked shadows soften the terminator, because a blur filter differs in strength between iOS and Android.
// They run from the lit side into the dark side, and each adds an equal share of the final, opaque cover.
const LAYER_COUNT = 20;
const FADE_START_DEGREES = 14;
const FADE_WIDTH_DEGREES = 21;
const SHADOW_LAYERS = Array.from({ length: LAYER_COUNT }, (_, index) => ({
  offsetDegrees: FADE_START_DEGREES - FADE_WIDTH_DEGREES * Math.sqrt((index + 1) / LAYER_COUNT),
  opacity: 1 / (LAYER_COUNT - index),
}));

// Earthshine lets the dark side show through, most of all at new moon.
const NEW_MOON_EARTHSHINE = 0.18;
const FULL_MOON_EARTHSHINE = 0.09;

// Each layer ends just inside the one above it. Antialiased edges that coincide would show as a ring.
const IMAGE_SCALE = 0.994;
const GLOW_SCALE = 0.97;

const Shadow = memo(function Shadow({ illumination }: { illumination: number }): ReactElement {
  const earthshine = interpolateLinearly(NEW_MOON_EARTHSHINE, FULL_MOON_EARTHSHINE, illumination);
  return (
    <View style={{ flex: 1, opacity: 1 - earthshine }}>
      <Svg width="100%" height="100%" viewBox={MOON_VIEW_BOX}>
        {SHADOW_LAYERS.map(({ offsetDegrees, opacity }) => (
          <Path
            key={offsetDegrees}
            d={createShadowPath(illumination, offsetDegrees)}
            fill={SKY_COLORS.moonShadow}
            fillOpacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
});

function createTransform(angleDegrees: number, scale = 1): Pick<ViewStyle, 'transform'> {
  return { transform: [{ rotate: `${angleDegrees.toFixed(1)}deg` }, { scale }] };
}

/** The moon with the phase and tilt that an observer in Singapore sees. It needs a navy background. */
export function MoonImage({ appearance, size }: { appearance: MoonAppearance; size: number }): ReactElement {
  const { brightLimbAngleDegrees, northPoleAngleDegrees } = appearance;
  // Whole percentages let a drag rotate the shadow without drawing it again at each step.
  const illumination = roundToDecimals(appearance.illumination, 2);
  const glowStyle = {
    borderRadius: size / 2,
    opacity: Math.sqrt(illumination),
    boxShadow: `0 ${-Math.round(size / 14)}px ${Math.round(size / 5)}px ${SKY_COLORS.moonGlow}`,
  };
  return (
    <View aria-hidden>
      <View
        style={[StyleSheet.absoluteFill, glowStyle, createTransform(brightLimbAngleDegrees, GLOW_SCALE)]}
      />
      <Image
        source={nearSideImage}
        fadeDuration={0}
        style={[{ width: size, height: size }, createTransform(northPoleAngleDegrees, IMAGE_SCALE)]}
      />
      <View testID="moon-shadow" style={[StyleSheet.absoluteFill, createTransform(brightLimbAngleDegrees)]}>
        <Shadow illumination={illumination} />
      </View>
    </View>
  );
}
