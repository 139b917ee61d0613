/** The sung pitch at a time, as MIDI against A4 = 440 Hz; null while the singer is silent. */
export type Contour = (timeS: number) => number | null;

export type ContourPoint = readonly [timeS: number, midi: number];

export interface VibratoShape {
  rateHz: number;
  /** The swing to either side of the centre. */
  extentCents: number;
}

/** Straight lines between `points`, which are in time order; silent before and after them. */
export function createContour(points: readonly ContourPoint[]): Contour {
  return timeS => {
    const endIndex = points.findIndex(point => point[0] > timeS);
    if (endIndex < 1) {
      return null;
    }
    const start = points[endIndex - 1];
    const end = points[endIndex];
    return start[1] + ((end[1] - start[1]) * (timeS - start[0])) / (end[0] - start[0]);
  };
}

/** Adds `getOffset(timeS)` semitones wherever `contour` is sung. */
export function bendContour(contour: Contour, getOffset: (timeS: number) => number): Contour {
  return timeS => {
    const midi = contour(timeS);
    return midi === null ? null : midi + getOffset(timeS);
  };
}

/** Adds a vibrato from `startS` on. */
export function addVibrato(contour: Contour, vibrato: VibratoShape, startS = 0): Contour {
  return bendContour(contour, timeS => {
    const phase = 2 * Math.PI * vibrato.rateHz * Math.max(0, timeS - startS);
    return (vibrato.extentCents / 100) * Math.sin(phase);
  });
}

export function addPause(contour: Contour, startS: number, durationS: number): Contour {
  return timeS => (timeS >= startS && timeS < startS + durationS ? null : contour(timeS));
}
