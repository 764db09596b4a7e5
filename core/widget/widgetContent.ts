import type { ConditionIconName } from '../weather/conditions';

// iOS stores this content as a property list, so no field may be null or undefined.

export interface WidgetFigure {
  text: string;
  isStale: boolean;
}

export interface WidgetPsi extends WidgetFigure {
  label: string;
  bandLabel: string;
  isUnhealthy: boolean;
}

/** `text` is "16:35", or "2h ago" once stale. */
export interface WidgetUpdateTime extends WidgetFigure {
  /** "18 Jan, 16:35", which stays true however long the widget goes without a redraw. */
  dateTimeText: string;
}

interface SharedContent {
  locationName: string;
  iconName: ConditionIconName;
  accessibilityLabel: string;
}

export interface WeatherContent extends SharedContent {
  kind: 'weather';
  temperature: WidgetFigure;
  nowcast: WidgetFigure;
  psi: WidgetPsi;
  updateTime: WidgetUpdateTime;
}

/** Replaces the figures when none has been fetched, or all have expired. */
export interface MessageContent extends SharedContent {
  kind: 'message';
  title: string;
  hint: string;
}

export type WidgetContent = WeatherContent | MessageContent;
