import { createLiveMeter } from './liveReadings';

const FRAMES_PER_SECOND = 44100 / 512;

/** Each segment is a frequency in Hz (0 for unvoiced) and a duration in seconds. */
function readAfter(segments: [number, number][], a4Hz = 440) {
  const meter = createLiveMeter(a4Hz);
  for (const [f0Hz, durationS] of segments) {
    for (let frame = 0; frame < durationS * FRAMES_PER_SECOND; frame++) {
      meter.addFrame(f0Hz > 0 ? -20 : -100, f0Hz);
    }
  }
  meter.publish(0);
  return meter.store.getState();
}

test('the pitch is shown against the reference pitch', () => {
  expect(readAfter([[415, 0.5]], 415).midi).toBeCloseTo(69);
});

test('the pitch is held for 280 ms after the voice stops', () => {
  expect(
    readAfter([
      [440, 0.5],
      [0, 0.25],
    ]).midi,
  ).toBeCloseTo(69);
});

test('the pitch is hidden after the hold', () => {
  expect(
    readAfter([
      [440, 0.5],
      [0, 0.3],
    ]).midi,
  ).toBeNull();
});

test('a note under 150 ms does not extend the range so far', () => {
  expect(
    readAfter([
      [220, 0.5],
      [330, 0.1],
    ]).heldRange?.highMidi,
  ).toBeCloseTo(57);
});

test('fry an octave below does not extend the range so far', () => {
  expect(
    readAfter([
      [220, 0.5],
      [110, 0.5],
    ]).heldRange?.lowMidi,
  ).toBeCloseTo(57);
});

test('the level falls slowly after the voice stops', () => {
  expect(
    readAfter([
      [440, 0.1],
      [0, 0.5],
    ]).levelDb,
  ).toBeCloseTo(-35, 0);
});
