import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { createConditionSvg } from '../../assets/conditions/conditionDrawings';
import { MAP_DEEP_LINK } from '../../core/deepLinks';
import type { WidgetContent } from '../../core/widget/widgetContent';
import type { ColorScheme } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createWidgetPalette } from '../widgetPalette';
import type { WidgetSize } from './layoutProps';
import { MediumWeather } from './MediumWeather';
import { Message } from './Message';
import { SmallWeather } from './SmallWeather';

const SMALL_MIN_WIDTH_DP = 155;
const MEDIUM_MIN_WIDTH_DP = 270;

interface WeatherWidgetProps {
  content: WidgetContent;
  colorScheme: ColorScheme;
  /** The user can resize either widget, so the width selects the layout. */
  widthDp: number;
}

function getWidgetSize(widthDp: number): WidgetSize {
  if (widthDp >= MEDIUM_MIN_WIDTH_DP) {
    return 'medium';
  }
  return widthDp >= SMALL_MIN_WIDTH_DP ? 'small' : 'narrow';
}

/** The widget library calls these components as plain functions, so they cannot use hooks. */
export function WeatherWidget({ content, colorScheme, widthDp }: WeatherWidgetProps): ReactElement {
  const palette = createWidgetPalette(content, colorScheme);
  const iconSvg = createConditionSvg(content.iconName, colorScheme, palette.iconOpacity);
  const size = getWidgetSize(widthDp);
  const Weather = size === 'medium' ? MediumWeather : SmallWeather;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: MAP_DEEP_LINK }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: size === 'narrow' ? SPACING.md : SPACING.lg,
        borderRadius: RADII.card,
        backgroundGradient: {
          from: palette.backgroundTop,
          to: palette.backgroundBottom,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {content.kind === 'weather' ? (
        <Weather content={content} palette={palette} iconSvg={iconSvg} size={size} />
      ) : (
        <Message content={content} palette={palette} iconSvg={iconSvg} size={size} />
      )}
    </FlexWidget>
  );
}
