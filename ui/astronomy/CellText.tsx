import type { ReactElement } from 'react';
import { Text, type TextProps } from '../components/Text';

/** The largest text size at which four times fit side by side on a 360-point screen. */
const MAX_FONT_SCALE = 1.3;

/** Text in a narrow table column. */
export function CellText(textProps: TextProps): ReactElement {
  return <Text isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} />;
}
