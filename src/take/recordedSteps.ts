import { createRoomAnalyzer, type RoomProfile } from '../analysis/roomAnalyzer';
import {
  createStepAnalyzer,
  type ReadingListener,
  type StepAnalysis,
} from '../analysis/stepAnalyzer';
import type { Step, SungStep } from '../analysis/steps';
import type { SampleRange } from './wavFormat';

/** Everything that is kept of the steps recorded so far. It holds no audio. */
export interface RecordedSteps {
  room: RoomProfile | null;
  analyses: Partial<Record<SungStep, StepAnalysis>>;
  /** Where each step's samples are in the take's WAV file. */
  sampleRanges: Partial<Record<Step, SampleRange>>;
}

export const NO_RECORDED_STEPS: RecordedSteps = { room: null, analyses: {}, sampleRanges: {} };

export interface StepRecorder {
  push(samples: Int16Array): void;
  /** Returns the earlier steps with this step added or replaced. */
  finish(sampleRange: SampleRange): RecordedSteps;
}

export function createStepRecorder(
  step: Step,
  recorded: RecordedSteps,
  onReading: ReadingListener,
): StepRecorder {
  const addRange = (sampleRange: SampleRange) => ({
    ...recorded,
    sampleRanges: { ...recorded.sampleRanges, [step]: sampleRange },
  });

  if (step === 'silence') {
    const analyzer = createRoomAnalyzer(onReading);
    return {
      push: samples => analyzer.push(samples),
      finish: sampleRange => ({ ...addRange(sampleRange), room: analyzer.finish() }),
    };
  }
  if (!recorded.room) {
    throw new Error(`Step "${step}" cannot be recorded before the silence step.`);
  }
  const analyzer = createStepAnalyzer(step, recorded.room, onReading);
  return {
    push: samples => analyzer.push(samples),
    finish: sampleRange => ({
      ...addRange(sampleRange),
      analyses: { ...recorded.analyses, [step]: analyzer.finish() },
    }),
  };
}

/** The argument of `summarizeTake`. Throws when a step is missing. */
export function getCompleteTake({ room, analyses }: RecordedSteps) {
  const { vowel, glideUp, glideDown, phrase } = analyses;
  if (!room || !vowel || !glideUp || !glideDown || !phrase) {
    throw new Error(`The take is incomplete: it has only [${Object.keys(analyses)}].`);
  }
  return { room, steps: { vowel, glideUp, glideDown, phrase } };
}
