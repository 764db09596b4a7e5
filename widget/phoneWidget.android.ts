import { createElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { ANDROID_WIDGET_NAMES } from '../core/widget/widgetRegistration';
import type { StoreServices } from '../platform/services';
import type { WidgetService } from '../platform/widget';
import { redrawWidgets, refreshWidgets } from '../state/widget/backgroundRefresh';
import { WeatherWidget } from './android/WeatherWidget';

export const widget: WidgetService = {
  // Android has no timeline: it keeps one bitmap per colour scheme until the next update.
  async showTimeline([{ content }]) {
    const renderWidget = ({ width }: WidgetInfo): WidgetRepresentation => ({
      light: createElement(WeatherWidget, { content, colorScheme: 'light', widthDp: width }),
      dark: createElement(WeatherWidget, { content, colorScheme: 'dark', widthDp: width }),
    });
    await Promise.all(
      Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
        requestWidgetUpdate({ widgetName, renderWidget }),
      ),
    );
  },
};

export function registerWidgetRefresh(services: StoreServices): void {
  registerWidgetTaskHandler(async ({ widgetAction }) => {
    // A new widget is blank, and a resized one is cropped, so neither waits for the network.
    if (widgetAction === 'WIDGET_ADDED' || widgetAction === 'WIDGET_RESIZED') {
      await redrawWidgets(services);
    }
    if (widgetAction === 'WIDGET_ADDED' || widgetAction === 'WIDGET_UPDATE') {
      await refreshWidgets(services);
    }
  });
}
