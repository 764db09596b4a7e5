import { formatEventTime } from '../../../core/astronomy/eventTime';
import { type Eclipse, isEclipse, type SeasonalEvent, type SkyEvent } from '../../../core/astronomy/skyEvent';
import { formatPeriod } from '../astronomyTexts';

interface SkyEventDescription {
  title: string;
  /** The timestamp that dates the event. */
  start: string;
  timeText: string;
  detail: string;
}

const SEASONAL_TEXTS: Record<SeasonalEvent['type'], Pick<SkyEventDescription, 'title' | 'detail'>> = {
  marchEquinox: { title: 'March equinox', detail: 'The sun crosses the equator, going north.' },
  juneSolstice: { title: 'June solstice', detail: 'The sun is at its farthest north.' },
  septemberEquinox: { title: 'September equinox', detail: 'The sun crosses the equator, going south.' },
  decemberSolstice: { title: 'December solstice', detail: 'The sun is at its farthest south.' },
  zeroShadowDay: { title: 'Zero-shadow day', detail: 'The sun passes straight overhead.' },
};

const ECLIPSE_KIND_LABELS: Record<Eclipse['kind'], string> = {
  penumbral: 'Penumbral',
  partial: 'Partial',
  annular: 'Annular',
  total: 'Total',
};

function describeEclipsePeak({ kind, time, centralPeriod, obscuration }: Eclipse): string {
  if (centralPeriod !== null) {
    return `${ECLIPSE_KIND_LABELS[kind]} ${formatPeriod(centralPeriod)}.`;
  }
  const depthText =
    kind === 'penumbral' ? 'A slight dimming, deepest' : `${Math.round(obscuration * 100)}% covered`;
  return `${depthText} at ${formatEventTime(time)}.`;
}

function describeEclipse(eclipse: Eclipse): SkyEventDescription {
  const isSolar = eclipse.type === 'solarEclipse';
  const bodyName = isSolar ? 'sun' : 'moon';
  const sentences = [
    describeEclipsePeak(eclipse),
    eclipse.isInProgressAtRise && `The ${bodyName} rises eclipsed.`,
    eclipse.isInProgressAtSet && `The ${bodyName} sets before it ends.`,
  ];
  return {
    title: `${ECLIPSE_KIND_LABELS[eclipse.kind]} ${isSolar ? 'solar' : 'lunar'} eclipse`,
    start: eclipse.visiblePeriod.start,
    timeText: formatPeriod(eclipse.visiblePeriod),
    detail: sentences.filter(Boolean).join(' '),
  };
}

export function describeSkyEvent(event: SkyEvent): SkyEventDescription {
  if (isEclipse(event)) {
    return describeEclipse(event);
  }
  return { ...SEASONAL_TEXTS[event.type], start: event.time, timeText: formatEventTime(event.time) };
}
