import { getStepSampleCount, SAMPLE_RATE_HZ, STEPS, type Step } from '../../src/analysis/steps';
import { FakePcmSource } from './FakePcmSource';
import { createTakePlayer } from './takePlayer';

/** Every sample of a step holds that step's index in STEPS. */
const steps = Object.fromEntries(
  STEPS.map((step, index) => [step, new Int16Array(getStepSampleCount(step)).fill(index)]),
);

/** Simulates an app that records `recordedSteps`, and whose screen lags one turn behind. */
async function startRecording(recordedSteps: Step[]) {
  const pcmSource = new FakePcmSource();
  const sampleCounts: Partial<Record<Step, number>> = {};
  const remainingSteps = [...recordedSteps];
  let position = 0;
  let displayedStep: Step | undefined;

  await pcmSource.start(samples => {
    const playedStep = STEPS[samples[0]];
    sampleCounts[playedStep] = (sampleCounts[playedStep] ?? 0) + samples.length;
    position += samples.length;
    if (position >= getStepSampleCount(remainingSteps[0])) {
      position = 0;
      remainingSteps.shift();
    }
    if (remainingSteps.length === 0) {
      pcmSource.stop();
    }
  });
  const player = createTakePlayer(pcmSource, {
    hasTestId: testId => testId === `intake-step-${displayedStep}`,
    async runTurn(work) {
      const [currentStep] = remainingSteps;
      await work();
      displayedStep = currentStep;
    },
  });
  return { player, sampleCounts };
}

test('a retry of non-adjacent steps gets exactly their audio', async () => {
  const { player, sampleCounts } = await startRecording(['vowel', 'phrase']);

  await player.playTake({ steps });

  expect(sampleCounts).toEqual({
    vowel: getStepSampleCount('vowel'),
    phrase: getStepSampleCount('phrase'),
  });
});

test('`until` stops at the exact sample', async () => {
  const { player, sampleCounts } = await startRecording([...STEPS]);

  await player.playTake({ steps, until: { step: 'vowel', timeS: 2.5 } });

  expect(sampleCounts.vowel).toBe(2.5 * SAMPLE_RATE_HZ);
});

test('playTake rejects when capture ends before `until`', async () => {
  const { player } = await startRecording(['vowel']);

  const playback = player.playTake({ steps, until: { step: 'phrase', timeS: 1 } });

  await expect(playback).rejects.toThrow('Capture stopped before until');
});
