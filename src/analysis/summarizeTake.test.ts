import { createSampleStep, createSampleTake } from '../../dev/voice/sampleTake';
import { analyzeSteps, splitTake } from '../../scripts/analyze/analyzeRecording';
import { createStepAnalyzer } from './stepAnalyzer';
import { hasAnyFigure, summarizeTake } from './summarizeTake';

const take = analyzeSteps(splitTake(createSampleTake()));
const { measurements, invalidReasons, trace } = summarizeTake(take, 440);

test('measures every figure of the sample singer', () => {
  expect(measurements).toEqual({
    noiseFloorDb: expect.closeTo(-64, 0),
    lowestMidi: expect.closeTo(45, 0),
    highestMidi: expect.closeTo(72, 0),
    rangeSemitones: 27,
    vowelMidi: expect.closeTo(55.07, 1),
    accuracyCents: expect.closeTo(7.3, 0),
    stabilityCents: expect.closeTo(3.8, 0),
    vibratoRateHz: expect.closeTo(5.6, 1),
    vibratoExtentCents: 42,
    centroidHz: expect.any(Number),
    timbreLabel: 'balanced',
    tessituraLowMidi: expect.closeTo(52, 0),
    tessituraHighMidi: expect.closeTo(57, 0),
    comfortableKey: 'G major',
    validSteps: ['silence', 'vowel', 'glideUp', 'glideDown', 'phrase'],
  });
  expect(invalidReasons).toEqual({});
  expect(hasAnyFigure(measurements)).toBe(true);
});

test('expresses the same analysis against another A4', () => {
  const baroque = summarizeTake(take, 415.3).measurements;

  expect(baroque.lowestMidi).toBeCloseTo(Number(measurements.lowestMidi) + 1, 1);
  expect(baroque.comfortableKey).toBe('Ab major');
});

test('takes a step that was recorded again', () => {
  const analyzer = createStepAnalyzer('glideUp', take.room);
  analyzer.push(createSampleStep('glideUp', { highMidi: 76 }));

  const retried = summarizeTake(
    { ...take, steps: { ...take.steps, glideUp: analyzer.finish() } },
    440,
  );

  expect(retried.measurements.highestMidi).toBeCloseTo(76, 0);
  expect(retried.measurements.lowestMidi).toBeCloseTo(45, 0);
});

test('marks the two counted notes on their holds', () => {
  expect(trace.extremes).toEqual({
    highest: { step: 'glideUp', midi: measurements.highestMidi, timeS: expect.closeTo(8.5, 0) },
    lowest: { step: 'glideDown', midi: measurements.lowestMidi, timeS: expect.closeTo(8.5, 0) },
  });
});

test('traces a held note as one run of about 30 points a second', () => {
  const [run, ...otherRuns] = trace.runs.vowel;

  expect(otherRuns).toEqual([]);
  expect(run[0].timeS).toBeCloseTo(0.6, 1);
  expect(run[29].timeS - run[0].timeS).toBeCloseTo(1, 1);
});
