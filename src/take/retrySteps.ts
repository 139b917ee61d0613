import { SUNG_STEPS, type Step } from '../analysis/steps';
import type { TakeSummary } from '../analysis/summaryTypes';

/**
 * The steps that a retry records: the invalid ones. When noise was the cause, the room is
 * measured again first, since the old noise floor would reject the same singing in a quiet room.
 */
export function getRetrySteps(invalidReasons: TakeSummary['invalidReasons']): Step[] {
  const invalidSteps = SUNG_STEPS.filter(step => invalidReasons[step]);
  const wasTooNoisy = invalidSteps.some(step => invalidReasons[step] === 'tooNoisy');
  return wasTooNoisy ? ['silence', ...invalidSteps] : invalidSteps;
}
