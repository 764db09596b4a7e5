import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import nearSideImage from '../../../assets/moon/near-side.png';
import type { MoonAppearance } from '../../../core/astronomy/moonAppearance';
import { SKY_COLORS } from '../../../theme/astronomyColors';
import { createShadowPath, MOON_VIEW_BOX } from './moonShadow';

// Stacked translucent shadows soften the terminator. A blur filter differs in strength between iOS and Android.
const LAYER_COUNT = 28;
const LAYER_OFFSETS_DEGREES = Array.from(
  { length: LAYER_COUNT },
  (_, index) => 16 - 23 * Math.sqrt((index + 1) / LAYER_COUNT),
);

// Earthshine lets the dark side show through, most of all at new moon.
const NEW_MOON_EARTHSHINE = 0.2;
const FULL_MOON_EARTHSHINE = 0.08;

/** Keeps the image's antialiased edge under the shadow, where it would show as a bright ring. */
const IMAGE_INSET = 0.5;

const Shadow = memo(function Shadow({ illumination }: { illumination: number }): ReactElement {
  const earthshine = NEW_MOON_EARTHSHINE + (FULL_MOON_EARTHSHINE - NEW_MOON_EARTHSHINE) * illumination;
  return (
    <Svg width="100%" height="100%" viewBox={MOON_VIEW_BOX}>
      {LAYER_OFFSETS_DEGREES.map((offsetDegrees) => (
        <Path
          key={offsetDegrees}
          d={createShadowPath(illumination, offsetDegrees)}
          fill={SKY_COLORS.moonShadow}
          fillOpacity={1 - earthshine ** (1 / LAYER_COUNT)}
        />
      ))}
    </Svg>
  );
});

function createRotation(angleDegrees: number): Pick<ViewStyle, 'transform'> {
  return { transform: [{ rotate: `${angleDegrees.toFixed(1)}deg` }] };
}

/** The moon with the phase and tilt that an observer in Singapore sees. It needs a navy background. */
export function MoonImage({ appearance, size }: { appearance: MoonAppearance; size: number }): ReactElement {
  // Whole percentages let a drag rotate the shadow without drawing it again at each step.
  const illumination = Math.round(appearance.illumination * 100) / 100;
  const litSideStyle = [StyleSheet.absoluteFill, createRotation(appearance.brightLimbAngleDegrees)];
  const glowStyle = {
    borderRadius: size / 2,
    opacity: illumination,
    boxShadow: `0 ${-Math.round(size / 16)}px ${Math.round(size / 5)}px ${SKY_COLORS.moonGlow}`,
  };
  return (
    <View aria-hidden style={{ width: size, height: size, padding: IMAGE_INSET }}>
      <View style={[litSideStyle, glowStyle]} />
      <Image
        source={nearSideImage}
        fadeDuration={0}
        style={[{ width: '100%', height: '100%' }, createRotation(appearance.northPoleAngleDegrees)]}
      />
      <View testID="moon-shadow" style={litSideStyle}>
        <Shadow illumination={illumination} />
      </View>
    </View>
  );
}
