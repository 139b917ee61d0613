export const SAMPLE_RATE_HZ = 44100;

export const SUNG_STEPS = ['vowel', 'glideUp', 'glideDown', 'phrase'] as const;
export type SungStep = (typeof SUNG_STEPS)[number];

/** The steps of a take, in recording order. */
export const STEPS = ['silence', ...SUNG_STEPS] as const;
export type Step = (typeof STEPS)[number];

export const STEP_DURATION_S: Record<Step, number> = {
  silence: 4,
  vowel: 6,
  glideUp: 10,
  glideDown: 10,
  phrase: 10,
};

export function getStepSampleCount(step: Step): number {
  return STEP_DURATION_S[step] * SAMPLE_RATE_HZ;
}

export function getTotalDurationS(steps: readonly Step[]): number {
  return steps.reduce((sum, step) => sum + STEP_DURATION_S[step], 0);
}
