import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { createConditionSvg } from '../../assets/conditions/conditionDrawings';
import { MAP_DEEP_LINK } from '../../core/deepLinks';
import type { WidgetContent } from '../../core/widget/widgetContent';
import type { ColorScheme } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createWidgetPalette } from '../widgetPalette';
import { MediumWeather } from './MediumWeather';
import { Message } from './Message';
import { SmallWeather } from './SmallWeather';

const MEDIUM_MIN_WIDTH_DP = 270;

interface WeatherWidgetProps {
  content: WidgetContent;
  colorScheme: ColorScheme;
  /** The user can resize either widget, so the width selects the layout. */
  widthDp: number;
}

/** The widget library calls these components as plain functions, so they cannot use hooks. */
export function WeatherWidget({ content, colorScheme, widthDp }: WeatherWidgetProps): ReactElement {
  const palette = createWidgetPalette(content, colorScheme);
  const iconSvg = createConditionSvg(content.iconName, colorScheme, palette.iconOpacity);
  const isSmall = widthDp < MEDIUM_MIN_WIDTH_DP;
  const Weather = isSmall ? SmallWeather : MediumWeather;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: MAP_DEEP_LINK }}
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: isSmall ? SPACING.md : SPACING.lg,
        borderRadius: RADII.card,
        backgroundGradient: {
          from: palette.backgroundTop,
          to: palette.backgroundBottom,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {content.kind === 'weather' ? (
        <Weather content={content} palette={palette} iconSvg={iconSvg} />
      ) : (
        <Message content={content} palette={palette} iconSvg={iconSvg} />
      )}
    </FlexWidget>
  );
}
