import type { WidgetTimeline } from '../../core/widget/widgetTimeline';
import type { WidgetService } from '../../platform/widget';

export class FakeWidget implements WidgetService {
  /** Every update, oldest first. */
  timelines: WidgetTimeline[] = [];

  async showTimeline(timeline: WidgetTimeline) {
    this.timelines.push(timeline);
  }

  /** Returns what the latest update put on the home screen. */
  getContent() {
    return this.timelines.at(-1)?.[0].content;
  }
}
