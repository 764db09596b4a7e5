import type { ReactElement } from 'react';
import { type HexColor, TextWidget } from 'react-native-android-widget';
import { FONT_FAMILIES, type FontWeight } from '../../theme/typography';

interface WidgetTextProps {
  text: string;
  size: number;
  weight: FontWeight;
  color: HexColor;
  maxLines?: number;
}

/** The launcher fixes the widget's size, so its text ignores the system's font scale. */
export function WidgetText({ text, size, weight, color, maxLines = 1 }: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FAMILIES[weight], fontSize: size, color }}
    />
  );
}
