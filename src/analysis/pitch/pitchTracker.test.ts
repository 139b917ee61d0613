import { createTone } from '../../../dev/voice/disturbances';
import {
  convertSignalToPcm,
  createNoise,
  mixSignals,
  type Signal,
} from '../../../dev/voice/signal';
import { synthesizeVoice } from '../../../dev/voice/synthesizeVoice';
import { convertHzToMidi } from '../../music/notes';
import { getFrameTimeS } from '../frames';
import { createPitchTracker } from './pitchTracker';

/** The first frames include the filters' start-up. */
const SETTLING_FRAME_COUNT = 3;

function trackPitch(signal: Signal, noiseFloorDb = -80): number[] {
  const tracker = createPitchTracker({ sampleCapacity: signal.length, noiseFloorDb });
  tracker.push(convertSignalToPcm(signal));
  return Array.from(tracker.getF0sHz().subarray(SETTLING_FRAME_COUNT));
}

function getMaxErrorCents(f0sHz: number[], getExpectedMidi: (timeS: number) => number): number {
  const errors = f0sHz.map((f0Hz, index) => {
    const timeS = getFrameTimeS(index + SETTLING_FRAME_COUNT);
    return Math.abs(convertHzToMidi(f0Hz, 440) - getExpectedMidi(timeS));
  });
  return 100 * Math.max(...errors);
}

function getToneErrorCents(f0Hz: number, harmonics: number[]): number {
  const f0sHz = trackPitch(createTone(0.3, f0Hz, -20, harmonics));
  return getMaxErrorCents(f0sHz, () => convertHzToMidi(f0Hz, 440));
}

test.each([55.5, 69.3, 110, 261.6, 587.3, 1046.5, 1567, 2190])(
  'finds a %d Hz tone within 5 cents in every frame',
  f0Hz => {
    expect(getToneErrorCents(f0Hz, [1, 0.5, 0.25])).toBeLessThan(5);
  },
);

test.each([
  ['a missing fundamental', [0, 1, 1, 1]],
  ['a second harmonic 14 dB above the rest', [0.2, 1, 0.1]],
])('keeps the octave of a tone with %s', (_, harmonics) => {
  expect(getToneErrorCents(196, harmonics)).toBeLessThan(5);
});

test.each([816, 1156, 1465, 1992])('keeps the octave of a bright %d Hz tone', f0Hz => {
  expect(getToneErrorCents(f0Hz, [0.5, 1, 1, 1])).toBeLessThan(5);
});

test.each([45, 2500, 3000, 4000])(
  'reports no pitch for a %d Hz tone, which is out of range',
  f0Hz => {
    expect(new Set(trackPitch(createTone(0.3, f0Hz, -20)))).toEqual(new Set([0]));
  },
);

test('needs a level 12 dB above the noise floor', () => {
  expect(trackPitch(createTone(0.3, 440, -47.5), -60)).not.toContain(0);
  expect(new Set(trackPitch(createTone(0.3, 440, -48.5), -60))).toEqual(new Set([0]));
});

test('reports no pitch for a tone that is buried in noise', () => {
  const signal = mixSignals(createNoise(1, -15, 1), createTone(1, 440, -25));

  expect(new Set(trackPitch(signal))).toEqual(new Set([0]));
});

test.each([40, 70])('times each frame of a fast glide from note %d at its centre', startMidi => {
  const getMidi = (timeS: number) => startMidi + 12 * timeS;

  const f0sHz = trackPitch(synthesizeVoice(1, getMidi, { jitter: 0, shimmer: 0 }));

  // 10 cents are 8 ms of this glide.
  expect(getMaxErrorCents(f0sHz, getMidi)).toBeLessThan(10);
});

test('follows a leap of an octave at once', () => {
  const f0sHz = trackPitch(synthesizeVoice(1, timeS => (timeS < 0.5 ? 57 : 69)));

  expect(getMaxErrorCents(f0sHz.slice(0, 34), () => 57)).toBeLessThan(20);
  expect(getMaxErrorCents(f0sHz.slice(42), () => 69)).toBeLessThan(20);
});
