import type { Position } from './geoJsonSchemas';

const SMOOTHING_ITERATION_COUNT = 3;
/** About 450 m. It limits how far smoothing moves a corner between long edges. */
const MAX_CORNER_CUT_DEGREES = 0.004;
const CURVE_STEP_COUNT = 16;

function getDistanceDegrees([startX, startY]: Position, [endX, endY]: Position): number {
  return Math.hypot(endX - startX, endY - startY);
}

function interpolatePosition([startX, startY]: Position, [endX, endY]: Position, ratio: number): Position {
  return [startX * (1 - ratio) + endX * ratio, startY * (1 - ratio) + endY * ratio];
}

function cutCorners(ring: Position[]): Position[] {
  const positions = ring.flatMap((start, index) => {
    const end = ring[index + 1];
    if (end === undefined) {
      return [];
    }
    const cutRatio = Math.min(0.25, MAX_CORNER_CUT_DEGREES / getDistanceDegrees(start, end));
    return [interpolatePosition(start, end, cutRatio), interpolatePosition(start, end, 1 - cutRatio)];
  });
  return [...positions, ...positions.slice(0, 1)];
}

/** Rounds the corners of a closed ring with Chaikin's algorithm. */
export function smoothRing(ring: Position[]): Position[] {
  let smoothedRing = ring;
  for (let iteration = 0; iteration < SMOOTHING_ITERATION_COUNT; iteration++) {
    smoothedRing = cutCorners(smoothedRing);
  }
  return smoothedRing;
}

export interface CurveEndpoint {
  position: Position;
  /** The positions that the line continues to beyond this endpoint: none at a terminus, two at a junction. */
  continuations: Position[];
}

function getDirectionRadians([startX, startY]: Position, [endX, endY]: Position): number {
  return Math.atan2(endY - startY, endX - startX);
}

/** Returns the signed change of direction at `corner`, in [-π, π]. */
function getTurnRadians(previous: Position, corner: Position, next: Position): number {
  const difference = getDirectionRadians(corner, next) - getDirectionRadians(previous, corner);
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

/** The curves on both sides of an endpoint each take half of the turn, so they share a tangent. */
function getControlPoint({ position, continuations }: CurveEndpoint, target: Position): Position {
  const [smallestTurnRadians = 0] = continuations
    .map((continuation) => getTurnRadians(continuation, position, target))
    .sort((first, second) => Math.abs(first) - Math.abs(second));
  const tangentRadians = getDirectionRadians(position, target) - smallestTurnRadians / 2;
  const lengthDegrees = getDistanceDegrees(position, target) / 3;
  const [x, y] = position;
  return [x + lengthDegrees * Math.cos(tangentRadians), y + lengthDegrees * Math.sin(tangentRadians)];
}

function evaluateQuadraticBezier(start: Position, control: Position, end: Position, ratio: number): Position {
  const first = interpolatePosition(start, control, ratio);
  const second = interpolatePosition(control, end, ratio);
  return interpolatePosition(first, second, ratio);
}

/** Samples a cubic Bézier curve from `start` to `end` that joins its continuations without a corner. */
export function createCurve(start: CurveEndpoint, end: CurveEndpoint): Position[] {
  const startControl = getControlPoint(start, end.position);
  const endControl = getControlPoint(end, start.position);
  return Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, step) => {
    const ratio = step / CURVE_STEP_COUNT;
    const first = evaluateQuadraticBezier(start.position, startControl, endControl, ratio);
    const second = evaluateQuadraticBezier(startControl, endControl, end.position, ratio);
    return interpolatePosition(first, second, ratio);
  });
}
