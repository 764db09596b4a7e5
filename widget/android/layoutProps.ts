import type { WidgetContent } from '../../core/widget/widgetContent';
import type { WidgetPalette } from '../widgetPalette';

export interface LayoutProps<Content extends WidgetContent> {
  content: Content;
  palette: WidgetPalette;
  iconSvg: string;
}
