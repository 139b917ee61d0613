import { MAX_NOISE_FLOOR_DB } from '../analysis/roomAnalyzer';
import { getStepSampleCount, SAMPLE_RATE_HZ, type Step } from '../analysis/steps';
import type { LiveMeter } from './liveReadings';
import type { CaptureFailure, MicrophoneCapture } from './microphoneCapture';
import { createStepRecorder, type RecordedSteps, type StepRecorder } from './recordedSteps';
import type { WavWriter } from './wavWriter';

export type RecordingFailure = CaptureFailure | 'writeFailed';

export interface RecordingOptions {
  /** The steps to record, in order. */
  steps: readonly Step[];
  /** What an earlier recording of the same take left. */
  earlierSteps: RecordedSteps;
  a4Hz: number;
  capture: MicrophoneCapture;
  wavWriter: WavWriter;
  liveMeter: LiveMeter;
  /** Gives the haptic cue of a step change or of the end. */
  tap(): void;
  onStepStart(step: Step): void;
  /** The recording is paused until `resume` or `stop`. */
  onNoisyRoom(noiseFloorDb: number): void;
  onFinish(recorded: RecordedSteps): void;
  onFailure(failure: RecordingFailure): void;
}

export interface Recording {
  /** Continues after `onNoisyRoom` with the next step. */
  resume(): void;
  /** No callback is called afterwards. */
  stop(): void;
}

/** Records `steps` one after another. A step ends on its sample count, never on a timer. */
export function startRecording(options: RecordingOptions): Recording {
  const { steps, capture, wavWriter, liveMeter } = options;
  let recorded = options.earlierSteps;
  let status: 'capturing' | 'paused' | 'ended' = 'capturing';
  let stepIndex = 0;
  let stepSampleCount = 0;
  let stepRecorder = startStep();

  function startStep(): StepRecorder {
    stepSampleCount = 0;
    liveMeter.reset(options.a4Hz);
    options.onStepStart(steps[stepIndex]);
    return createStepRecorder(steps[stepIndex], recorded, liveMeter.addFrame);
  }

  function startNextStep() {
    options.tap();
    stepIndex++;
    stepRecorder = startStep();
  }

  function stop() {
    if (status === 'capturing') {
      capture.stop();
    }
    status = 'ended';
  }

  function fail(failure: RecordingFailure) {
    if (status !== 'ended') {
      stop();
      options.onFailure(failure);
    }
  }

  function finishStep() {
    recorded = stepRecorder.finish({
      startIndex: wavWriter.getSampleCount() - stepSampleCount,
      sampleCount: stepSampleCount,
    });
    const noiseFloorDb = recorded.room?.noiseFloorDb ?? -Infinity;
    if (steps[stepIndex] === 'silence' && noiseFloorDb > MAX_NOISE_FLOOR_DB) {
      status = 'paused';
      capture.stop();
      options.onNoisyRoom(noiseFloorDb);
    } else if (stepIndex === steps.length - 1) {
      // The tap comes first, so that the end of the audio session cannot cut it off.
      options.tap();
      stop();
      options.onFinish(recorded);
    } else {
      startNextStep();
    }
  }

  function receiveSamples(samples: Int16Array) {
    for (let offset = 0; offset < samples.length && status === 'capturing';) {
      const missingCount = getStepSampleCount(steps[stepIndex]) - stepSampleCount;
      const part = samples.subarray(offset, offset + missingCount);
      offset += part.length;
      stepSampleCount += part.length;
      wavWriter.append(part).catch(() => fail('writeFailed'));
      stepRecorder.push(part);
      if (part.length === missingCount) {
        finishStep();
      }
    }
    liveMeter.publish(stepSampleCount / SAMPLE_RATE_HZ);
  }

  function startCapture() {
    capture.start({ onSamples: receiveSamples, onFailure: fail });
  }

  startCapture();

  return {
    resume() {
      if (status === 'paused') {
        status = 'capturing';
        startNextStep();
        startCapture();
      }
    },
    stop,
  };
}
