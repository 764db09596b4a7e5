import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { AppTheme } from '../../theme/themes';

const DIRECTIONS = {
  feature: { start: { x: 0.3, y: 0 }, end: { x: 0.7, y: 1 } },
  selected: { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

interface GradientFillProps {
  gradient: keyof AppTheme['gradients'];
  radius: number;
}

/** Paints the background of its parent. Render it as the first child. */
export function GradientFill({ gradient, radius }: GradientFillProps): ReactElement {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      {...DIRECTIONS[gradient]}
      style={[StyleSheet.absoluteFill, { borderRadius: radius }]}
    />
  );
}
