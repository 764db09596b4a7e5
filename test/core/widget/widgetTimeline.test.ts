import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { createWidgetContent } from '../../../core/widget/createWidgetContent';
import { createWidgetTimeline } from '../../../core/widget/widgetTimeline';
import { NOON_MS } from '../../factories/weather';
import { createWidgetSources, OFFICE_LOCATION } from '../../factories/widget';

const TIMELINE = createWidgetTimeline(createWidgetSources(), OFFICE_LOCATION, NOON_MS);

test('starts with the current content', () => {
  expect(TIMELINE[0]).toMatchObject({ timeMs: NOON_MS, content: { updateTime: { text: '12:00' } } });
});

test('turns stale an hour after the observation', () => {
  expect(TIMELINE[1]).toMatchObject({
    timeMs: Date.parse('2027-01-18T13:00:01+08:00'),
    content: { temperature: { isStale: true } },
  });
});

test('ends with the expired message a day after the observation', () => {
  expect(TIMELINE.at(-1)).toMatchObject({
    timeMs: Date.parse('2027-01-19T12:00:01+08:00'),
    content: { title: 'Out of date' },
  });
});

test('changes to the night icon at 19:00', () => {
  const timeMs = Date.parse('2027-01-18T18:35:00+08:00');

  const timeline = createWidgetTimeline(
    createWidgetSources({ forecast: 'Fair', timeMs }),
    OFFICE_LOCATION,
    timeMs,
  );

  expect(timeline[1]).toMatchObject({
    timeMs: Date.parse('2027-01-18T19:00:01+08:00'),
    content: { iconName: 'fairNight' },
  });
});

test('has one entry when there is no data to age', () => {
  expect(createWidgetTimeline({}, OFFICE_LOCATION, NOON_MS)).toHaveLength(1);
});

test('agrees with a redraw at every minute when the sources have different ages', () => {
  const sources = {
    temperature: createWidgetSources({ timeMs: NOON_MS - 7 * MINUTE_MS }).temperature,
    regions: createWidgetSources({ timeMs: NOON_MS - 45 * MINUTE_MS }).regions,
    nowcast: createWidgetSources({ timeMs: NOON_MS - 18 * MINUTE_MS }).nowcast,
  };

  const timeline = createWidgetTimeline(sources, OFFICE_LOCATION, NOON_MS);

  for (let nowMs = NOON_MS + SECOND_MS; nowMs < NOON_MS + 26 * HOUR_MS; nowMs += MINUTE_MS) {
    const entry = timeline.findLast(({ timeMs }) => timeMs <= nowMs);
    expect(entry?.content).toEqual(createWidgetContent(sources, OFFICE_LOCATION, nowMs));
  }
});
