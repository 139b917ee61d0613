import { getStepSampleCount, SAMPLE_RATE_HZ, STEPS } from '../../../src/analysis/steps';
import type { TakeAudio } from '../../fakes/takePlayer';

/** Decodes an audio file of any rate, takes its first channel and cuts it at the step boundaries. */
export async function decodeTake(file: File): Promise<TakeAudio['steps']> {
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  const buffer = await context.decodeAudioData(await file.arrayBuffer());
  const samples = Int16Array.from(buffer.getChannelData(0), sample =>
    Math.round(Math.max(-1, Math.min(1, sample)) * 32767),
  );
  const steps: TakeAudio['steps'] = {};
  let position = 0;
  for (const step of STEPS) {
    steps[step] = samples.subarray(position, position + getStepSampleCount(step));
    position += getStepSampleCount(step);
  }
  return steps;
}
