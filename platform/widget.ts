import type { WidgetTimeline } from '../core/widget/widgetTimeline';

export interface WidgetService {
  /** Replaces the content of every widget on the home screen. */
  showTimeline(timeline: WidgetTimeline): Promise<void>;
}
