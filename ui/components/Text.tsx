import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/colors';
import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for columns and figures that change. */
  isTabular?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorToken>> = {
  body: 'textBody',
  caption: 'textSecondary',
  section: 'textSecondary',
};

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: defaultWeight, maxFontScale, ...metrics } = TEXT_VARIANTS[variant];
  const variantStyle: TextStyle = {
    ...metrics,
    flexShrink: 1,
    color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textHeading'],
    fontFamily: FONT_FAMILIES[weight ?? defaultWeight],
    fontVariant: isTabular ? ['tabular-nums'] : undefined,
    textAlign: align,
    textTransform: variant === 'section' ? 'uppercase' : 'none',
  };
  return <NativeText maxFontSizeMultiplier={maxFontScale} style={[variantStyle, style]} {...textProps} />;
}
