import { describe, expect, test } from 'vitest';
import type { RainState } from '../../../core/bookmarks/bookmark';
import { type RainCycle, simulateRainAlerts, STARTED, STOPPED } from './simulateRainAlerts';

const RAIN: RainCycle = { observedState: 'raining', isQuiet: false };
const DRY: RainCycle = { observedState: 'dry', isQuiet: false };
const UNKNOWN: RainCycle = { observedState: 'unknown', isQuiet: false };
const QUIET_RAIN: RainCycle = { observedState: 'raining', isQuiet: true };
const QUIET_DRY: RainCycle = { observedState: 'dry', isQuiet: true };

/** Sends the start at minute 0 and the stop at minute 30. */
const SHOWER = [RAIN, DRY, DRY, DRY, DRY, DRY, DRY];

function getTitlesByMinute(cycles: RainCycle[], initialState?: RainState) {
  const { pushes } = simulateRainAlerts(cycles, initialState);
  return Object.fromEntries(pushes.map(({ minute, title }) => [minute, title]));
}

describe('start', () => {
  test('sends a push in the first raining cycle', () => {
    expect(getTitlesByMinute([DRY, RAIN])).toEqual({ 5: STARTED });
  });

  test('sends nothing more while the rain continues', () => {
    expect(getTitlesByMinute(Array(20).fill(RAIN))).toEqual({ 0: STARTED });
  });

  test('takes the first known observation without a push', () => {
    const result = simulateRainAlerts([UNKNOWN, RAIN, RAIN], 'unknown');

    expect(result).toMatchObject({ state: { rainState: 'raining' }, pushes: [] });
  });

  test('sends a push for a change after the first known observation', () => {
    expect(getTitlesByMinute([DRY, RAIN], 'unknown')).toEqual({ 5: STARTED });
  });

  test('keeps the dry state through unknown cycles', () => {
    expect(getTitlesByMinute([UNKNOWN, UNKNOWN, RAIN])).toEqual({ 10: STARTED });
  });
});

describe('stop', () => {
  test('sends a push 15 minutes after the first dry cycle', () => {
    expect(getTitlesByMinute([DRY, DRY, DRY, DRY, DRY], 'raining')).toEqual({ 15: STOPPED });
  });

  test('stays raining until the 15 minutes have passed', () => {
    expect(simulateRainAlerts([DRY, DRY, DRY], 'raining').state.rainState).toBe('raining');
  });

  test('restarts the count after a raining cycle', () => {
    expect(getTitlesByMinute([DRY, DRY, RAIN, DRY, DRY, DRY, DRY], 'raining')).toEqual({ 30: STOPPED });
  });

  test('restarts the count after an unknown cycle', () => {
    expect(getTitlesByMinute([DRY, DRY, UNKNOWN, DRY, DRY, DRY, DRY], 'raining')).toEqual({ 30: STOPPED });
  });

  test('never treats unknown cycles as dry', () => {
    expect(getTitlesByMinute(Array(20).fill(UNKNOWN), 'raining')).toEqual({});
  });

  test('names the first dry cycle, also when the push was deferred', () => {
    expect(simulateRainAlerts(SHOWER).pushes[1].body).toBe('Dry since 12:05.');
  });
});

describe('30-minute limit', () => {
  test('defers a stop until 30 minutes after the start', () => {
    expect(getTitlesByMinute(SHOWER)).toEqual({ 0: STARTED, 30: STOPPED });
  });

  test('defers a start until 30 minutes after the stop', () => {
    expect(getTitlesByMinute([...SHOWER, ...Array(8).fill(RAIN)])).toEqual({
      0: STARTED,
      30: STOPPED,
      60: STARTED,
    });
  });

  test('cancels a deferred stop when the rain returns', () => {
    expect(getTitlesByMinute([RAIN, DRY, DRY, DRY, DRY, RAIN, RAIN, RAIN])).toEqual({ 0: STARTED });
  });

  test('cancels a deferred start when the state is dry again', () => {
    expect(getTitlesByMinute([...SHOWER, ...SHOWER])).toEqual({ 0: STARTED, 30: STOPPED });
  });

  test('sends a deferred start while the state is still raining', () => {
    const { pushes } = simulateRainAlerts([...SHOWER, RAIN, RAIN, RAIN, RAIN, RAIN, DRY]);

    expect(pushes[2]).toMatchObject({ minute: 60, title: STARTED, body: 'Rain easing as of 13:00.' });
  });

  test('sends no deferred push in an unknown cycle', () => {
    expect(getTitlesByMinute([RAIN, DRY, DRY, DRY, DRY, DRY, UNKNOWN, DRY])).toEqual({
      0: STARTED,
      35: STOPPED,
    });
  });
});

describe('quiet hours', () => {
  test('drops a start instead of sending it later', () => {
    expect(getTitlesByMinute([QUIET_RAIN, RAIN, RAIN])).toEqual({});
  });

  test('drops a stop instead of sending it later', () => {
    expect(getTitlesByMinute([DRY, DRY, DRY, QUIET_DRY, DRY], 'raining')).toEqual({});
  });

  test('does not count a dropped push toward the 30-minute limit', () => {
    expect(getTitlesByMinute([QUIET_RAIN, DRY, DRY, DRY, DRY])).toEqual({ 20: STOPPED });
  });
});
