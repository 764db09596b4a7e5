// Implemented by phoneWidget.ios.ts and phoneWidget.android.ts, whose libraries each support one platform.
import type { StoreServices } from '../platform/services';
import type { WidgetService } from '../platform/widget';

export const widget: WidgetService;

/** Call it while the entry point loads: the system starts a background run without mounting the app. */
export function registerWidgetRefresh(services: StoreServices): void;
