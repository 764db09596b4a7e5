import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { AlertInput, AlertResult } from '../../../core/alerts/cycle';
import { evaluateHotspotAlert, INITIAL_HOTSPOT_ALERT_STATE } from '../../../core/alerts/hotspotAlert';
import { evaluatePsiAlert, INITIAL_PSI_ALERT_STATE } from '../../../core/alerts/psiAlert';
import { DAY_MS, HOUR_MS } from '../../../core/time/durations';
import { getSingaporeDate } from '../../../core/time/singaporeTime';
import { createRegions, NOON_MS } from '../../factories/weather';

fc.configureGlobal({ seed: 20270118, numRuns: 150 });

interface Step {
  /** Undefined is a gap in the data. */
  value: number | undefined;
  isQuiet: boolean;
}

function generateSteps(min: number, max: number): fc.Arbitrary<Step[]> {
  const value = fc.option(fc.integer({ min, max }), { nil: undefined });
  return fc.array(fc.record({ value, isQuiet: fc.boolean() }), { minLength: 72, maxLength: 120 });
}

/** Runs `steps` one hour apart, and returns those that sent a push. */
function simulatePushes<State>(
  steps: Step[],
  initialState: State,
  evaluateRule: (value: number | undefined, input: AlertInput<State>) => AlertResult<State>,
) {
  let state = initialState;
  return steps.flatMap(({ value, isQuiet }, hour) => {
    const nowMs = NOON_MS + hour * HOUR_MS;
    const result = evaluateRule(value, { state, nowMs, isQuiet });
    state = result.state;
    return result.notification === null ? [] : [{ value, isQuiet, hour, nowMs, state }];
  });
}

describe('PSI', () => {
  const psiSteps = generateSteps(88, 100);

  function simulatePsiPushes(steps: Step[]) {
    return simulatePushes(steps, INITIAL_PSI_ALERT_STATE, (east, input) =>
      evaluatePsiAlert({ ...input, regions: east === undefined ? [] : createRegions({ east }, input.nowMs) }),
    );
  }

  test('a push needs a PSI above 90 outside quiet hours', () => {
    fc.assert(
      fc.property(psiSteps, (steps) => {
        expect(simulatePsiPushes(steps).filter(({ value = 0, isQuiet }) => value <= 90 || isQuiet)).toEqual(
          [],
        );
      }),
    );
  });

  test('two pushes are separated by 6 hours or by a PSI of 90 or below', () => {
    fc.assert(
      fc.property(psiSteps, (steps) => {
        const pushes = simulatePsiPushes(steps);

        const gaps = pushes.slice(1).map(({ hour }, index) => steps.slice(pushes[index].hour, hour));
        const gapsWithoutDrop = gaps.filter((gap) =>
          gap.every(({ value }) => value === undefined || value > 90),
        );
        expect(gapsWithoutDrop.filter((gap) => gap.length < 6)).toEqual([]);
      }),
    );
  });
});

describe('hotspots', () => {
  const hotspotSteps = generateSteps(112, 123);

  function simulateHotspotPushes(steps: Step[]) {
    return simulatePushes(steps, INITIAL_HOTSPOT_ALERT_STATE, (count, input) => {
      // The count date changes at noon, so each Singapore day sees two dates.
      const date = getSingaporeDate(input.nowMs - DAY_MS / 2);
      return evaluateHotspotAlert({
        ...input,
        hotspots: count === undefined ? undefined : { date, region: 'Sumatra', count },
      });
    });
  }

  test('each Singapore day has at most one push', () => {
    fc.assert(
      fc.property(hotspotSteps, (steps) => {
        const pushDates = simulateHotspotPushes(steps).map(({ nowMs }) => getSingaporeDate(nowMs));

        expect(pushDates).toEqual([...new Set(pushDates)]);
      }),
    );
  });

  test('each count date has at most one push', () => {
    fc.assert(
      fc.property(hotspotSteps, (steps) => {
        const countDates = simulateHotspotPushes(steps).map(({ state }) => state.lastCountDate);

        expect(countDates).toEqual([...new Set(countDates)]);
      }),
    );
  });

  test('no push is sent in quiet hours', () => {
    fc.assert(
      fc.property(hotspotSteps, (steps) => {
        expect(simulateHotspotPushes(steps).filter(({ isQuiet }) => isQuiet)).toEqual([]);
      }),
    );
  });
});
