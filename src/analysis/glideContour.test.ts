import { convertSecondsToFrames } from './frames';
import { findGlideContour } from './glideContour';

type Line = [durationS: number, startMidi: number, endMidi: number];

/** The indices of the consecutive `lines` that count as the glide. */
function findCountedIndices(lines: Line[]): number[] {
  let startFrame = 0;
  const runs = lines.map(([durationS, startMidi, endMidi]) => {
    const frameCount = convertSecondsToFrames(durationS);
    const midis = Array.from(
      { length: frameCount },
      (_, index) => startMidi + ((endMidi - startMidi) * index) / frameCount,
    );
    startFrame += frameCount;
    return { startFrame: startFrame - frameCount, midis, voicedFrameCount: frameCount };
  });
  return findGlideContour(runs).map(run => runs.findIndex(r => r.startFrame === run.startFrame));
}

// prettier-ignore
test.each<[string, Line[], number[]]>([
  ['drops a subharmonic that the glide returns from', [[3, 60, 54], [2, 42, 38], [2, 50, 46]], [0, 2]],
  ['drops long fry after the last note', [[6, 60, 48], [2.5, 36, 35]], [0]],
  ['drops fry that outlasts the glide', [[3, 60, 48], [5, 36, 35]], [0]],
  ['keeps a short glide between two stretches of fry', [[1, 38, 38], [1.8, 56, 48], [1, 36, 35]], [1]],
  ['drops fry before the first note', [[0.5, 38, 38], [7, 50, 70]], [1]],
  ['drops a squeak after the top note', [[7, 50, 70], [0.5, 84, 84]], [0]],
  ['drops both a subharmonic and later fry', [[3, 60, 54], [1, 42, 40], [3, 52, 46], [1, 34, 33]], [0, 2]],
  ['keeps a short note after a register break', [[7, 50, 66], [0.5, 72, 72]], [0, 1]],
  ['keeps a long note an octave up', [[6, 50, 64], [2, 76, 76]], [0, 1]],
  ['keeps a glide that continues an octave down', [[5, 80, 70], [3, 58, 50]], [0, 1]],
  ['keeps a long first note an octave down', [[2, 60, 60], [5, 72, 77]], [0, 1]],
])('%s', (_, lines, expectedIndices) => {
  expect(findCountedIndices(lines)).toEqual(expectedIndices);
});
