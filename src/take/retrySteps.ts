import { SUNG_STEPS, type Step } from '../analysis/steps';
import { summarizeTake } from '../analysis/summarizeTake';
import type { TakeSummary } from '../analysis/summaryTypes';
import { getCompleteTake, type RecordedSteps } from './recordedSteps';

/**
 * The steps that a retry records: the invalid ones. When noise was the cause, the room is
 * measured again first, since the old noise floor would reject the same singing in a quiet room.
 */
export function getRetrySteps(invalidReasons: TakeSummary['invalidReasons']): Step[] {
  const invalidSteps = SUNG_STEPS.filter(step => invalidReasons[step]);
  const wasTooNoisy = invalidSteps.some(step => invalidReasons[step] === 'tooNoisy');
  return wasTooNoisy ? ['silence', ...invalidSteps] : invalidSteps;
}

/**
 * Summarises the take after a retry. A step that failed again keeps its `earlier` recording, but
 * reports the reason of the retry, which is the one that the singer can act on.
 */
export function summarizeRetry(
  retried: RecordedSteps,
  earlier: RecordedSteps,
  a4Hz: number,
): TakeSummary & { recorded: RecordedSteps } {
  const retriedSummary = summarizeTake(getCompleteTake(retried), a4Hz);
  const retriedReasons = retriedSummary.invalidReasons;
  // `rangeTooNarrow` concerns the pair of glides; each of them was recorded successfully.
  const failedSteps = SUNG_STEPS.filter(
    step => retriedReasons[step] && retriedReasons[step] !== 'rangeTooNarrow',
  );
  if (failedSteps.length === 0) {
    return { ...retriedSummary, recorded: retried };
  }

  const analyses = { ...retried.analyses };
  const sampleRanges = { ...retried.sampleRanges };
  for (const step of failedSteps) {
    analyses[step] = earlier.analyses[step];
    sampleRanges[step] = earlier.sampleRanges[step];
  }
  const recorded = { ...retried, analyses, sampleRanges };
  const summary = summarizeTake(getCompleteTake(recorded), a4Hz);
  for (const step of failedSteps) {
    if (summary.invalidReasons[step]) {
      summary.invalidReasons[step] = retriedReasons[step];
    }
  }
  return { ...summary, recorded };
}
