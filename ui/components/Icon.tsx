import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/colors';
import { ICON_SIZES } from '../../theme/metrics';

export type IconGlyph = PhosphorIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: keyof typeof ICON_SIZES;
  color?: ColorToken;
  weight?: IconWeight;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ glyph: Glyph, size = 'md', color = 'textHeading', weight }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[color]} weight={weight} />
    </View>
  );
}
