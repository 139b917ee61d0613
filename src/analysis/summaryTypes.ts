import type { Step, SungStep } from './steps';

export type TimbreLabel = 'dark' | 'balanced' | 'bright';

/** The measured fields of an intake. A figure is null when a step that it needs is invalid. */
export interface Measurements {
  noiseFloorDb: number | null;
  lowestMidi: number | null;
  highestMidi: number | null;
  rangeSemitones: number | null;
  vowelMidi: number | null;
  accuracyCents: number | null;
  stabilityCents: number | null;
  centroidHz: number | null;
  timbreLabel: TimbreLabel | null;
  /** Also null when the vowel is valid and has no vibrato. */
  vibratoRateHz: number | null;
  vibratoExtentCents: number | null;
  tessituraLowMidi: number | null;
  tessituraHighMidi: number | null;
  /** ASCII spelling, such as "Bb major". */
  comfortableKey: string | null;
  validSteps: Step[];
}

export type InvalidReason = 'tooQuiet' | 'tooShort' | 'tooNoisy' | 'clipped' | 'rangeTooNarrow';

export interface TracePoint {
  /** Seconds from the start of the point's step. */
  timeS: number;
  midi: number;
}

/** The pitch that was heard, at about 30 points a second. */
export interface PitchTrace {
  /** Each step's continuous voiced runs. */
  runs: Record<SungStep, TracePoint[][]>;
  /** Where the two counted notes were sung; null without a valid range. */
  extremes: Record<'lowest' | 'highest', TracePoint & { step: SungStep }> | null;
}

export interface TakeSummary {
  measurements: Measurements;
  /** Has an entry for each invalid sung step and for no other. */
  invalidReasons: Partial<Record<SungStep, InvalidReason>>;
  trace: PitchTrace;
}
