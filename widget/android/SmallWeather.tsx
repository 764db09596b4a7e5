import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { WeatherContent } from '../../core/widget/widgetContent';
import type { LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

export function SmallWeather({ content, palette, iconSvg, size }: LayoutProps<WeatherContent>): ReactElement {
  const { locationName, temperature, nowcast, psi, updateTime } = content;
  const isNarrow = size === 'narrow';
  const iconSize = isNarrow ? 34 : 46;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <WidgetText text={locationName} size={14} weight="bold" color={palette.heading} />
      <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <WidgetText
            text={temperature.text}
            size={isNarrow ? 34 : 42}
            weight="extrabold"
            color={palette.temperature}
          />
        </FlexWidget>
        <SvgWidget svg={iconSvg} style={{ width: iconSize, height: iconSize }} />
      </FlexWidget>
      <FlexWidget style={{ height: 0, flex: 1 }}>
        <WidgetText text={nowcast.text} size={13} weight="semibold" color={palette.nowcast} maxLines={2} />
      </FlexWidget>
      <WidgetText text={`PSI ${psi.text}`} size={13} weight="bold" color={palette.psi} />
      <WidgetText text={updateTime.dateTimeText} size={11} weight="regular" color={palette.updateTime} />
    </FlexWidget>
  );
}
