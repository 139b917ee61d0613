import { convertToReference } from '../records/figures';
import type { IntakeDraft } from '../records/types';

/** More points than this cannot be told apart, or touched, on a phone. */
export const MAX_POINT_COUNT = 50;

export type HistoryFigure = 'highestMidi' | 'lowestMidi' | 'accuracyCents';

/** One intake, or the mean of consecutive intakes. A figure is null when none of them has it. */
export interface HistoryPoint extends Record<HistoryFigure, number | null> {
  firstCreatedAt: string;
  lastCreatedAt: string;
  intakeCount: number;
}

function averageFigure(intakes: IntakeDraft[], figure: HistoryFigure): number | null {
  const values = intakes.map(intake => intake[figure]).filter(value => value !== null);
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

function createPoint(intakes: IntakeDraft[]): HistoryPoint {
  return {
    firstCreatedAt: intakes[intakes.length - 1].createdAt,
    lastCreatedAt: intakes[0].createdAt,
    intakeCount: intakes.length,
    highestMidi: averageFigure(intakes, 'highestMidi'),
    lowestMidi: averageFigure(intakes, 'lowestMidi'),
    accuracyCents: averageFigure(intakes, 'accuracyCents'),
  };
}

/**
 * Turns `intakes`, newest first, into at most MAX_POINT_COUNT points, oldest first, with pitches
 * expressed against `a4Hz`. Only the oldest point may hold fewer intakes than the others.
 */
export function createHistoryPoints(intakes: IntakeDraft[], a4Hz: number): HistoryPoint[] {
  const groupSize = Math.ceil(intakes.length / MAX_POINT_COUNT);
  const points: HistoryPoint[] = [];
  for (let start = 0; start < intakes.length; start += groupSize) {
    const group = intakes.slice(start, start + groupSize);
    points.push(createPoint(group.map(intake => convertToReference(intake, a4Hz))));
  }
  return points.reverse();
}

/** The values of `figure` that were measured, oldest first. */
export function listFigureValues(points: HistoryPoint[], figure: HistoryFigure): number[] {
  return points.map(point => point[figure]).filter(value => value !== null);
}
