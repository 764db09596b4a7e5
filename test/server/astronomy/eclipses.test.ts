import { expect, test } from 'vitest';
import { formatEventTime } from '../../../core/astronomy/eventTime';
import { getDateInterval } from '../../../server/astronomy/interval';
import { listLunarEclipses } from '../../../server/astronomy/lunarEclipses';
import { listSolarEclipses } from '../../../server/astronomy/solarEclipses';

/** Returns the eclipses of `date` and the next date, with their times as displayed. */
function listEclipses(date: string) {
  const interval = getDateInterval(date, 2);
  return [...listSolarEclipses(interval), ...listLunarEclipses(interval)].map((eclipse) => ({
    ...eclipse,
    startPeakEnd: [eclipse.visiblePeriod.start, eclipse.time, eclipse.visiblePeriod.end].map(formatEventTime),
    centralTimes: Object.values(eclipse.centralPeriod ?? {}).map(formatEventTime),
  }));
}

test('ends a penumbral lunar eclipse at moonset', () => {
  expect(listEclipses('2027-02-21')).toMatchObject([
    {
      type: 'lunarEclipse',
      kind: 'penumbral',
      startPeakEnd: ['05:12', '07:13', '07:17'],
      isInProgressAtSet: true,
    },
  ]);
});

test('starts a lunar eclipse at moonrise', () => {
  expect(listEclipses('2026-03-03')).toMatchObject([
    { kind: 'total', startPeakEnd: ['19:15', '19:34', '21:18'], isInProgressAtRise: true },
  ]);
});

test('reports a lunar eclipse as penumbral when its partial phase ends before moonrise', () => {
  expect(listEclipses('2021-11-19')).toMatchObject([{ kind: 'penumbral', obscuration: 0 }]);
});

test('omits an imperceptible penumbral eclipse', () => {
  expect(listEclipses('2027-07-18')).toEqual([]);
});

test.each(['2027-08-17', '2028-01-12'])(
  'omits the lunar eclipse of %s, which is below the horizon',
  (date) => {
    expect(listEclipses(date)).toEqual([]);
  },
);

test('reports a solar eclipse as it is at sunset when its peak is later', () => {
  expect(listEclipses('2027-08-02')).toMatchObject([
    {
      type: 'solarEclipse',
      startPeakEnd: ['18:52', '19:16', '19:16'],
      obscuration: expect.closeTo(0.25),
      isInProgressAtSet: true,
    },
  ]);
});

test('times a partial lunar eclipse by its umbral phase', () => {
  expect(listEclipses('2028-07-07')).toMatchObject([
    {
      type: 'lunarEclipse',
      kind: 'partial',
      startPeakEnd: ['01:08', '02:20', '03:31'],
      obscuration: expect.closeTo(0.33),
    },
  ]);
});

test('reports all of a solar eclipse that stays above the horizon', () => {
  expect(listEclipses('2028-07-22')).toMatchObject([
    {
      kind: 'partial',
      startPeakEnd: ['08:35', '09:44', '11:03'],
      obscuration: expect.closeTo(0.6),
      isInProgressAtRise: false,
      isInProgressAtSet: false,
    },
  ]);
});

test('gives the annular phase of a solar eclipse', () => {
  expect(listEclipses('2019-12-26')).toMatchObject([{ kind: 'annular', centralTimes: ['13:23', '13:24'] }]);
});

test.each(['2028-12-31', '2029-01-01'])('lists a total lunar eclipse that spans midnight from %s', (date) => {
  expect(listEclipses(date)).toMatchObject([
    {
      kind: 'total',
      startPeakEnd: ['23:07', '00:52', '02:37'],
      centralTimes: ['00:16', '01:28'],
      obscuration: 1,
    },
  ]);
});

test('omits an eclipse that ended on the previous date', () => {
  expect(listEclipses('2028-07-08')).toEqual([]);
});
