import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { WeatherContent } from '../../core/widget/widgetContent';
import type { LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: 8 } as const;

export function MediumWeather({ content, palette, iconSvg }: LayoutProps<WeatherContent>): ReactElement {
  const { locationName, temperature, nowcast, psi, updateTime } = content;
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <FlexWidget style={ROW_STYLE}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <WidgetText text={locationName} size={15} weight="bold" color={palette.heading} />
        </FlexWidget>
        <WidgetText
          text={`Updated ${updateTime.dateTimeText}`}
          size={12}
          weight="regular"
          color={palette.updateTime}
        />
      </FlexWidget>
      <FlexWidget style={{ ...ROW_STYLE, height: 0, flex: 1 }}>
        <SvgWidget svg={iconSvg} style={{ width: 64, height: 64 }} />
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <WidgetText text={temperature.text} size={44} weight="extrabold" color={palette.temperature} />
          <WidgetText text={nowcast.text} size={13} weight="semibold" color={palette.nowcast} maxLines={3} />
        </FlexWidget>
        <FlexWidget style={{ alignItems: 'flex-end' }}>
          <WidgetText text={psi.label} size={12} weight="regular" color={palette.secondary} />
          <WidgetText text={psi.text} size={28} weight="bold" color={palette.psi} />
          <WidgetText text={psi.bandLabel} size={12} weight="semibold" color={palette.secondary} />
        </FlexWidget>
      </FlexWidget>
    </FlexWidget>
  );
}
