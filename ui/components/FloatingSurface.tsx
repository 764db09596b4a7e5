import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The background of a control over the map: glass where the system has it, otherwise opaque. */
export function FloatingSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors, shadows } = useTheme();
  if (isLiquidGlassAvailable()) {
    return <GlassView tintColor={colors.glassTint} style={style} {...viewProps} />;
  }
  return (
    <View
      style={[{ backgroundColor: colors.floatingSurface, boxShadow: shadows.floating }, style]}
      {...viewProps}
    />
  );
}
