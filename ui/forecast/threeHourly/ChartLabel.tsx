import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { clampValue } from '../../../core/arithmetic';
import type { ColorToken } from '../../../theme/colors';
import { FONT_FAMILIES, type FontWeight, TEXT_VARIANTS } from '../../../theme/typography';

const FONT_SIZE = TEXT_VARIANTS.caption.fontSize;
/** SVG text cannot be measured before it is drawn, so its width is estimated. */
const CHARACTER_WIDTH = 0.62 * FONT_SIZE;

interface ChartLabelProps {
  text: string;
  centerX: number;
  baselineY: number;
  chartWidth: number;
  color: ColorToken;
  weight?: FontWeight;
}

/** A centred label that moves inward where the chart's edge would clip it. */
export function ChartLabel({
  text,
  centerX,
  baselineY,
  chartWidth,
  color,
  weight = 'bold',
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
  return (
    <SvgText
      x={clampValue(centerX, halfWidth, chartWidth - halfWidth)}
      y={baselineY}
      textAnchor="middle"
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={FONT_SIZE}
      fill={colors[color]}
    >
      {text}
    </SvgText>
  );
}
