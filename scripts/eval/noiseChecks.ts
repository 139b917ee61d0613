import { getStepSampleCount, STEPS } from '../../src/analysis/steps';
import { hasAnyFigure, summarizeTake } from '../../src/analysis/summarizeTake';
import { STANDARD_A4_HZ } from '../../src/music/notes';
import { analyzeSteps, splitTake, type StepSamples } from '../analyze/analyzeRecording';
import { getClipName, type Check } from './checks';
import type { Clip } from './corpus';

/** Each clip is looped as a whole take, and again as a noise that starts after the silence step. */
export function checkNoises(noises: Clip[]): Check[] {
  const sampleCount = STEPS.reduce((count, step) => count + getStepSampleCount(step), 0);
  return noises.flatMap(clip => {
    const { samples } = clip;
    const steps = splitTake(
      new Int16Array(sampleCount).map((_, index) => samples[index % samples.length]),
    );
    const silence = new Int16Array(steps.silence.length);
    return [
      checkNoFigure(`Whole take, ${getClipName(clip)}`, steps),
      checkNoFigure(`After a silent room, ${getClipName(clip)}`, { ...steps, silence }),
    ];
  });
}

function checkNoFigure(name: string, steps: StepSamples): Check {
  const { measurements } = summarizeTake(analyzeSteps(steps), STANDARD_A4_HZ);
  const isMet = !hasAnyFigure(measurements);
  const measured = isMet ? 'no figure' : `valid: ${measurements.validSteps.join(', ')}`;
  return { name, measured, required: 'no figure', isMet };
}
