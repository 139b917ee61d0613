/** Builders of SVG path strings. Unlike SkPath objects, strings need no release. */

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** A path that draws nothing. Skia rejects the empty string. */
const EMPTY_PATH = 'M0 0';

export function joinPaths(paths: string[]): string {
  return paths.join('') || EMPTY_PATH;
}

/** A line through `points`, which must not be empty. */
export function buildLinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** The area between the line through `points` and the horizontal at `baselineY`. */
export function buildAreaPath(points: Point[], baselineY: number): string {
  const first = { x: points[0].x, y: baselineY };
  const last = { x: points[points.length - 1].x, y: baselineY };
  return `${buildLinePath([first, ...points, last])}Z`;
}

/** `pointCount` values of `getPoint`, whose argument runs from 0 to 1. */
export function buildCurvePoints(pointCount: number, getPoint: (fraction: number) => Point) {
  return Array.from({ length: pointCount }, (_, index) => getPoint(index / (pointCount - 1)));
}

/** Returns the linear function that maps `domain` onto `range`. */
export function createScale(domain: [number, number], range: [number, number]) {
  const slope = (range[1] - range[0]) / (domain[1] - domain[0]);
  return (value: number) => range[0] + (value - domain[0]) * slope;
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
