import type { ReactElement } from 'react';
import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import type { MessageContent } from '../../core/widget/widgetContent';
import type { LayoutProps } from './layoutProps';
import { WidgetText } from './WidgetText';

export function Message({ content, palette, iconSvg }: LayoutProps<MessageContent>): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent' }}>
      <WidgetText text={content.locationName} size={14} weight="bold" color={palette.heading} />
      <FlexWidget style={{ height: 0, flex: 1 }} />
      <SvgWidget svg={iconSvg} style={{ width: 44, height: 44 }} />
      <WidgetText text={content.title} size={16} weight="bold" color={palette.heading} maxLines={2} />
      <WidgetText text={content.hint} size={12} weight="regular" color={palette.secondary} maxLines={2} />
    </FlexWidget>
  );
}
