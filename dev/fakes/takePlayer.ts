import { getStepSampleCount, SAMPLE_RATE_HZ, STEPS, type Step } from '../../src/analysis/steps';
import { createSampleStep, type SampleTakeOptions } from '../voice/sampleTake';
import type { FakePcmSource } from './FakePcmSource';

const STEP_TEST_ID_PREFIX = 'intake-step-';
const MAX_IDLE_TURN_COUNT = 200;

export interface TakeAudio {
  /** The generated singer, who sings each step that `steps` omits. */
  singer?: Partial<SampleTakeOptions>;
  /** Samples by step. They are cut, or padded with silence, to the step's length. */
  steps?: Partial<Record<Step, Int16Array>>;
}

export interface PlayTakeOptions extends TakeAudio {
  /** Stops playback `timeS` seconds into `step`. Without it, playback runs until capture stops. */
  until?: { step: Step; timeS: number };
}

/** How a player observes the app, in Jest or in a browser. */
export interface TakePlayerHost {
  hasTestId(testId: string): boolean;
  /** Runs `work`, then lets the app render and run its timers. */
  runTurn(work: () => Promise<unknown>): Promise<void>;
}

function renderStep(step: Step, audio: TakeAudio): Int16Array {
  const source = audio.steps?.[step] ?? createSampleStep(step, audio.singer);
  const samples = new Int16Array(getStepSampleCount(step));
  samples.set(source.subarray(0, samples.length));
  return samples;
}

/**
 * Sings as a person does, by following the step on the Intake screen. It waits at the end of a step
 * until the screen shows the next one, so a retry of some steps and a pause both stay aligned.
 */
export function createTakePlayer(pcmSource: FakePcmSource, host: TakePlayerHost) {
  let cursor: { startCount: number; step: Step; position: number } | null = null;
  let rendered: { step: Step; audio: TakeAudio; samples: Int16Array } | null = null;

  function updateCursor() {
    const { isCapturing, startCount } = pcmSource;
    const step = STEPS.find(candidate => host.hasTestId(STEP_TEST_ID_PREFIX + candidate));
    if (!isCapturing || !step) {
      return null;
    }
    if (cursor?.step !== step || cursor.startCount !== startCount) {
      cursor = { startCount, step, position: 0 };
    }
    return cursor;
  }

  /** Plays at most `sampleCount` samples of the displayed step and resolves to the number played. */
  async function playSamples(audio: TakeAudio, sampleCount: number): Promise<number> {
    const current = updateCursor();
    if (!current) {
      return 0;
    }
    if (rendered?.step !== current.step || rendered.audio !== audio) {
      rendered = { step: current.step, audio, samples: renderStep(current.step, audio) };
    }
    const samples = rendered.samples.subarray(current.position, current.position + sampleCount);
    current.position += samples.length;
    return pcmSource.play(samples);
  }

  function getRemainingSampleCount(until: PlayTakeOptions['until']): number {
    const current = updateCursor();
    return until && current?.step === until.step
      ? Math.round(until.timeS * SAMPLE_RATE_HZ) - current.position
      : Infinity;
  }

  /** Waits for capture to start, then plays as fast as the app accepts samples. */
  async function playTake(options: PlayTakeOptions = {}): Promise<void> {
    let hasPlayed = false;
    let idleTurnCount = 0;
    await host.runTurn(async () => {});
    while (!hasPlayed || pcmSource.isCapturing) {
      const remainingSampleCount = getRemainingSampleCount(options.until);
      if (remainingSampleCount <= 0) {
        return;
      }
      await host.runTurn(async () => {
        const playedCount = await playSamples(options, remainingSampleCount);
        hasPlayed ||= playedCount > 0;
        idleTurnCount = playedCount > 0 ? 0 : idleTurnCount + 1;
      });
      if (idleTurnCount > MAX_IDLE_TURN_COUNT) {
        throw new Error(
          `playTake found no step to play: isCapturing=${pcmSource.isCapturing}, last step=${cursor?.step}`,
        );
      }
    }
    if (options.until) {
      throw new Error(`Capture stopped before until=${JSON.stringify(options.until)}`);
    }
  }

  return { playSamples, playTake };
}
