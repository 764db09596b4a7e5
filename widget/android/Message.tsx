import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { MessageContent } from '../../core/widget/widgetContent';
import type { LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

export function Message({ content, palette, iconSvg, size }: LayoutProps<MessageContent>): ReactElement {
  const isMedium = size === 'medium';
  const iconSize = isMedium ? 64 : 48;
  const lines = (
    <FlexWidget>
      <WidgetText
        text={content.title}
        size={isMedium ? 22 : 16}
        weight="bold"
        color={palette.heading}
        maxLines={2}
      />
      <WidgetText
        text={content.hint}
        size={isMedium ? 14 : 12}
        weight="regular"
        color={palette.secondary}
        maxLines={2}
      />
    </FlexWidget>
  );
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <WidgetText
        text={content.locationName}
        size={isMedium ? 15 : 14}
        weight="bold"
        color={palette.heading}
      />
      <FlexWidget style={{ height: 0, flex: 1, flexDirection: 'row', alignItems: 'center', flexGap: 8 }}>
        <SvgWidget svg={iconSvg} style={{ width: iconSize, height: iconSize }} />
        {isMedium && lines}
      </FlexWidget>
      {!isMedium && lines}
    </FlexWidget>
  );
}
