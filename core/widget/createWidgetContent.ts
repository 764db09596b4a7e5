import { getLocationLabel, type NamedLocation } from '../location/currentLocation';
import { HOUR_MS } from '../time/durations';
import { formatDayAndMonth, formatTimeOfDay } from '../time/singaporeTime';
import { findBand, PSI_BANDS } from '../weather/bands';
import { type CurrentConditions, getCurrentConditions, type Measurement } from '../weather/currentConditions';
import { getFreshness } from '../weather/dataAge';
import { formatInteger, formatTemperature } from '../weather/formatValues';
import type { MessageContent, WidgetContent, WidgetPsi, WidgetUpdateTime } from './widgetContent';
import { WIDGET_SOURCE_KEYS, type WidgetSources } from './widgetSources';

const UNHEALTHY_PSI_SEVERITY = 2;
const REFRESH_HINT = 'Tap to refresh';

function createMessage(locationName: string, title: string, hint: string): MessageContent {
  const accessibilityLabel = `${locationName}. ${title}. ${hint}.`;
  return { kind: 'message', locationName, iconName: 'unknown', title, hint, accessibilityLabel };
}

function createPsi(psi24h: Measurement | undefined): WidgetPsi {
  const band = psi24h && findBand(PSI_BANDS, psi24h.value);
  return {
    text: formatInteger(psi24h?.value),
    isStale: psi24h?.isStale ?? false,
    label: psi24h?.isStale ? `PSI at ${formatTimeOfDay(psi24h.timeMs)}` : '24-hr PSI',
    bandLabel: band?.label ?? 'No data',
    isUnhealthy: band !== undefined && band.severity >= UNHEALTHY_PSI_SEVERITY,
  };
}

function createUpdateTime(timeMs: number, nowMs: number): WidgetUpdateTime {
  const isStale = getFreshness(timeMs, nowMs) !== 'fresh';
  return {
    text: isStale ? `${Math.floor((nowMs - timeMs) / HOUR_MS)}h ago` : formatTimeOfDay(timeMs),
    isStale,
    dateTimeText: `${formatDayAndMonth(timeMs)}, ${formatTimeOfDay(timeMs)}`,
  };
}

function describeConditions({ temperature, nowcast, psi24h }: CurrentConditions, psi: WidgetPsi): string {
  return [
    temperature && formatInteger(temperature.value, ' degrees'),
    nowcast?.text,
    psi24h && `${psi.label}: ${psi.text}, ${psi.bandLabel}`,
  ]
    .filter((sentence) => sentence !== undefined)
    .join('. ');
}

/** Returns what the iOS and Android widgets show for `location` at `nowMs`. */
export function createWidgetContent(
  sources: WidgetSources,
  location: NamedLocation,
  nowMs: number,
): WidgetContent {
  const conditions = getCurrentConditions(sources, location, nowMs);
  const { temperature, nowcast, psi24h } = conditions;
  const locationName = getLocationLabel(location, nowcast?.area);

  const updateTimeMs = temperature?.timeMs ?? psi24h?.timeMs ?? (nowcast && sources.nowcast?.fetchedAtMs);
  if (updateTimeMs === undefined) {
    return WIDGET_SOURCE_KEYS.some((key) => sources[key] !== undefined)
      ? createMessage(locationName, 'Out of date', REFRESH_HINT)
      : createMessage(locationName, 'No weather yet', 'Tap to open Raintree');
  }

  const updateTime = createUpdateTime(updateTimeMs, nowMs);
  const psi = createPsi(psi24h);
  return {
    kind: 'weather',
    locationName,
    iconName: nowcast?.iconName ?? 'unknown',
    temperature: { text: formatTemperature(temperature?.value), isStale: temperature?.isStale ?? false },
    nowcast: {
      text: nowcast?.text ?? (updateTime.isStale ? REFRESH_HINT : 'No forecast'),
      isStale: nowcast?.isStale ?? false,
    },
    psi,
    updateTime,
    accessibilityLabel: `${locationName}. ${describeConditions(conditions, psi)}. Updated ${updateTime.dateTimeText}.`,
  };
}
