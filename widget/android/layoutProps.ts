import type { WidgetContent } from '../../core/widget/widgetContent';
import type { WidgetPalette } from '../widgetPalette';

/** `narrow` is two cells of a dense launcher grid. */
export type WidgetSize = 'narrow' | 'small' | 'medium';

export interface LayoutProps<Content extends WidgetContent> {
  content: Content;
  palette: WidgetPalette;
  iconSvg: string;
  size: WidgetSize;
}
