import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type RainCycle, simulateRainAlerts, STARTED, STOPPED } from './simulateRainAlerts';

fc.configureGlobal({ seed: 20270118, numRuns: 300 });

/** Generates runs of equal cycles, because independent cycles rarely stay dry for 15 minutes. */
function generateCycles(isQuiet: fc.Arbitrary<boolean>): fc.Arbitrary<RainCycle[]> {
  const cycle = fc.record({ observedState: fc.constantFrom('raining', 'dry', 'unknown'), isQuiet });
  return fc
    .array(fc.tuple(cycle, fc.integer({ min: 1, max: 8 })), { minLength: 10, maxLength: 40 })
    .map((runs) => runs.flatMap(([value, length]) => Array(length).fill(value)));
}

const anyCycles = generateCycles(fc.boolean());
const cyclesWithoutQuietHours = generateCycles(fc.constant(false));

test('pushes are at least 30 minutes apart', () => {
  fc.assert(
    fc.property(anyCycles, (cycles) => {
      const { pushes } = simulateRainAlerts(cycles);

      const gapsMinutes = pushes.slice(1).map(({ minute }, index) => minute - pushes[index].minute);
      expect(Math.min(...gapsMinutes)).toBeGreaterThanOrEqual(30);
    }),
  );
});

test('starts and stops alternate without quiet hours', () => {
  fc.assert(
    fc.property(cyclesWithoutQuietHours, (cycles) => {
      const titles = simulateRainAlerts(cycles).pushes.map(({ title }) => title);

      expect(titles).toEqual(titles.map((_, index) => (index % 2 === 0 ? STARTED : STOPPED)));
    }),
  );
});

test('no push is sent in a quiet or unknown cycle', () => {
  fc.assert(
    fc.property(anyCycles, (cycles) => {
      const pushCycles = simulateRainAlerts(cycles).pushes.map(({ cycleIndex }) => cycles[cycleIndex]);

      expect(
        pushCycles.filter(({ isQuiet, observedState }) => isQuiet || observedState === 'unknown'),
      ).toEqual([]);
    }),
  );
});

test('every stop follows four consecutive dry cycles since the last rain', () => {
  fc.assert(
    fc.property(anyCycles, (cycles) => {
      const stops = simulateRainAlerts(cycles).pushes.filter(({ title }) => title === STOPPED);

      for (const { cycleIndex } of stops) {
        const states = cycles.slice(0, cycleIndex + 1).map(({ observedState }) => observedState);
        expect(states.slice(states.lastIndexOf('raining')).join()).toContain('dry,dry,dry,dry');
      }
    }),
  );
});

// The state stays raining for three dry cycles, and a start in the third defers the stop by 30 minutes.
test('the last push matches weather that has been steady for 40 minutes', () => {
  fc.assert(
    fc.property(cyclesWithoutQuietHours, fc.constantFrom('raining', 'dry'), (cycles, observedState) => {
      const { pushes } = simulateRainAlerts([...cycles, ...Array(9).fill({ observedState, isQuiet: false })]);

      expect(pushes.at(-1)?.title ?? STOPPED).toBe(observedState === 'raining' ? STARTED : STOPPED);
    }),
  );
});
