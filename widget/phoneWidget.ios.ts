import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createWidget, type WidgetTimelineEntry } from 'expo-widgets';
import { WIDGET_ICONS } from '../assets/widget/widgetIcons';
import { MAP_DEEP_LINK } from '../core/deepLinks';
import type { WidgetContent } from '../core/widget/widgetContent';
import { IOS_WIDGET_NAME, WIDGET_REFRESH_INTERVAL_MINUTES } from '../core/widget/widgetRegistration';
import type { StoreServices } from '../platform/services';
import type { WidgetService } from '../platform/widget';
import { refreshWidgets } from '../state/widget/backgroundRefresh';
import type { ColorScheme } from '../theme/colors';
import { shareIcon } from './ios/shareIcon';
import { WeatherWidget, type WeatherWidgetProps, type WidgetAppearance } from './ios/WeatherWidget';
import { createWidgetPalette } from './widgetPalette';

const REFRESH_TASK_NAME = 'refreshWidgets';

const weatherWidget = createWidget<WeatherWidgetProps>(IOS_WIDGET_NAME, WeatherWidget);

async function createAppearance(content: WidgetContent, colorScheme: ColorScheme): Promise<WidgetAppearance> {
  const iconUri = await shareIcon(WIDGET_ICONS[content.iconName][colorScheme]);
  return { ...createWidgetPalette(content, colorScheme), iconUri };
}

export const widget: WidgetService = {
  async showTimeline(timeline) {
    const entries: WidgetTimelineEntry<WeatherWidgetProps>[] = [];
    // In sequence, because entries share icon files.
    for (const { timeMs, content } of timeline) {
      const appearances = {
        light: await createAppearance(content, 'light'),
        dark: await createAppearance(content, 'dark'),
      };
      entries.push({ date: new Date(timeMs), props: { content, appearances, deepLink: MAP_DEEP_LINK } });
    }
    weatherWidget.updateTimeline(entries);
  },
};

export function registerWidgetRefresh(services: StoreServices): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    await refreshWidgets(services);
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: WIDGET_REFRESH_INTERVAL_MINUTES });
}
