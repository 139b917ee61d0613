import { formatCents } from '../i18n/format';
import { SEMITONES_PER_OCTAVE, type NoteRange } from '../music/notes';
import { listFigureValues, type HistoryFigure, type HistoryPoint } from './historyPoints';
import { buildLinePath, createScale, joinPaths, type Point, type Size } from './paths';
import { createPitchAxis } from './pitchAxis';

export type HistoryMetric = 'range' | 'accuracy';

/** The figures that each chart draws, the upper line first. */
export const METRIC_FIGURES: Record<HistoryMetric, HistoryFigure[]> = {
  range: ['highestMidi', 'lowestMidi'],
  accuracy: ['accuracyCents'],
};

/** Keeps the marker of an outermost point inside the canvas. */
const PLOT_INSET = 9;
const MIN_DOT_DISTANCE = 12;
const BAR_WIDTH = 7;
const MAX_EXTENSION_SEMITONES = 4;
const CENTS_AXIS_STEP = 10;

export interface SeriesGeometry {
  figure: HistoryFigure;
  /** One for each history point; null where the figure is missing. */
  positions: (Point | null)[];
  linePath: string;
  dots: Point[];
}

export interface HistoryGeometry {
  pointXs: number[];
  marks: { label: string; y: number }[];
  series: SeriesGeometry[];
  /** The area between the two lines, or between the only line and zero. */
  areaPath: string;
}

function createCentsAxis(maxCents: number, height: number) {
  const topCents = Math.max(1, Math.ceil(maxCents / CENTS_AXIS_STEP)) * CENTS_AXIS_STEP;
  const getY = createScale([0, topCents], [height - PLOT_INSET, PLOT_INSET]);
  const marks = [0, topCents / 2, topCents].map(cents => ({
    label: formatCents(cents),
    y: getY(cents),
  }));
  return { getY, marks };
}

/** Includes a C just outside `range`, whose grid line then bounds the nearer series. */
function extendToGrid({ lowMidi, highMidi }: NoteRange): NoteRange {
  const lowC = Math.floor(lowMidi / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE;
  const highC = Math.ceil(highMidi / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE;
  return {
    lowMidi: lowMidi - lowC <= MAX_EXTENSION_SEMITONES ? lowC : lowMidi,
    highMidi: highC - highMidi <= MAX_EXTENSION_SEMITONES ? highC : highMidi,
  };
}

function createAxis(metric: HistoryMetric, values: number[], height: number) {
  if (metric === 'accuracy') {
    return createCentsAxis(Math.max(...values), height);
  }
  const range = extendToGrid({ lowMidi: Math.min(...values), highMidi: Math.max(...values) });
  const axis = createPitchAxis(range, height - PLOT_INSET);
  const offset = PLOT_INSET / 2;
  return {
    getY: (midi: number) => axis.getY(midi) + offset,
    marks: axis.marks.map(({ label, y }) => ({ label, y: y + offset })),
  };
}

/** Points are evenly spaced: on a time scale, the intakes around one practice would coincide. */
function spacePoints(pointCount: number, width: number): number[] {
  if (pointCount === 1) {
    return [width / 2];
  }
  const getX = createScale([0, pointCount - 1], [PLOT_INSET, width - PLOT_INSET]);
  return Array.from({ length: pointCount }, (_, index) => getX(index));
}

/** The runs of consecutive positions between the gaps. */
function splitAtGaps(positions: (Point | null)[]): Point[][] {
  const runs: Point[][] = [[]];
  for (const position of positions) {
    if (position) {
      runs[runs.length - 1].push(position);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
}

function layOutSeries(figure: HistoryFigure, positions: (Point | null)[], width: number) {
  const runs = splitAtGaps(positions);
  const hasRoomForDots = width / positions.length >= MIN_DOT_DISTANCE;
  return {
    figure,
    positions,
    linePath: joinPaths(runs.filter(run => run.length > 1).map(buildLinePath)),
    // A point between two gaps has no line, so it always keeps its dot.
    dots: runs.filter(run => hasRoomForDots || run.length === 1).flat(),
  };
}

/** A run of one point has no area, so it is widened to a narrow bar. */
function widenRun(run: Point[]): Point[] {
  if (run.length > 1) {
    return run;
  }
  const [{ x, y }] = run;
  return [-BAR_WIDTH / 2, BAR_WIDTH / 2].map(offset => ({ x: x + offset, y }));
}

/** The area between two edges, which have one entry for each history point. */
function buildBandPath(upperEdge: (Point | null)[], lowerEdge: (Point | null)[]): string {
  const upperRuns = splitAtGaps(upperEdge.map((point, index) => lowerEdge[index] && point));
  const lowerRuns = splitAtGaps(lowerEdge.map((point, index) => upperEdge[index] && point));
  const outlines = upperRuns.map((upperRun, index) => [
    ...widenRun(upperRun),
    ...widenRun(lowerRuns[index]).reverse(),
  ]);
  return joinPaths(outlines.map(outline => `${buildLinePath(outline)}Z`));
}

/** Lays `points` out in a plot of `size`. Returns null when no point has a figure of `metric`. */
export function layOutHistory(
  points: HistoryPoint[],
  metric: HistoryMetric,
  { width, height }: Size,
): HistoryGeometry | null {
  const figures = METRIC_FIGURES[metric];
  const values = figures.flatMap(figure => listFigureValues(points, figure));
  if (values.length === 0) {
    return null;
  }
  const { getY, marks } = createAxis(metric, values, height);
  const pointXs = spacePoints(points.length, width);
  const series = figures.map(figure => {
    const positions = points.map(({ [figure]: value }, index) =>
      value === null ? null : { x: pointXs[index], y: getY(value) },
    );
    return layOutSeries(figure, positions, width);
  });
  const upper = series[0].positions;
  const lower =
    metric === 'range'
      ? series[1].positions
      : upper.map(position => position && { x: position.x, y: getY(0) });
  return { pointXs, marks, series, areaPath: buildBandPath(upper, lower) };
}

export function findNearestIndex(pointXs: number[], x: number): number {
  const distances = pointXs.map(pointX => Math.abs(pointX - x));
  return distances.indexOf(Math.min(...distances));
}
