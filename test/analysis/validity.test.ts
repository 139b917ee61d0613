import { createContour } from '../../dev/voice/contour';
import { createCough, createHum, createKnock, createMotorBuzz } from '../../dev/voice/disturbances';
import { createSampleStep, createSampleTake } from '../../dev/voice/sampleTake';
import { convertPcmToSignal, createNoise, createSilence, mixSignals } from '../../dev/voice/signal';
import { measureTake } from '../../scripts/analyze/analyzeRecording';
import { STEPS } from '../../src/analysis/steps';
import { hasAnyFigure } from '../../src/analysis/summarizeTake';
import { addToSounds, QUIET_ROOM_DB, singStep, summarizeSounds, type Sounds } from './takes';

function createKnocks(): Sounds {
  const knock = createKnock(140, 0.06, -15);
  const startsS = Array.from({ length: 14 }, (_, index) => 0.5 + 0.65 * index);
  const knocks = startsS.reduce((mix, startS) => mixSignals(mix, knock, startS), createSilence(10));
  return { vowel: knocks, glideUp: knocks, glideDown: knocks, phrase: knocks };
}

function startAfterSilence(sounds: Sounds): Sounds {
  return { ...sounds, silence: undefined };
}

describe('a take with no singing', () => {
  test.each<[string, () => Sounds]>([
    ['a quiet room', () => ({})],
    ['noise', () => addToSounds({}, createNoise(10, -30, 1))],
    ['noise that starts late', () => startAfterSilence(addToSounds({}, createNoise(10, -30, 1)))],
    ['hum', () => addToSounds({}, createHum(10, 60, -30))],
    [
      '50 Hz hum that starts late',
      () => startAfterSilence(addToSounds({}, createHum(10, 50, -30))),
    ],
    [
      '60 Hz hum that starts late',
      () => startAfterSilence(addToSounds({}, createHum(10, 60, -30))),
    ],
    ['ringing knocks', createKnocks],
    ['the haptic motor', () => addToSounds({}, createMotorBuzz(-20))],
  ])('has no figure in %s', (_, createSounds) => {
    const { measurements } = summarizeSounds(createSounds());

    expect(measurements.validSteps).toEqual(['silence']);
    expect(hasAnyFigure(measurements)).toBe(false);
  });

  test('of digital silence has a noise floor of -100 dBFS and nothing else', () => {
    const { noiseFloorDb, validSteps, ...figures } = measureTake(
      new Int16Array(40 * 44100),
    ).measurements;

    expect(noiseFloorDb).toBe(-100);
    expect(validSteps).toEqual(['silence']);
    expect(new Set(Object.values(figures))).toEqual(new Set([null]));
  });
});

test('a cough in the silence step changes neither the noise floor nor the figures', () => {
  const vowel = convertPcmToSignal(createSampleStep('vowel', { roomNoiseDb: -100 }));
  const silence = mixSignals(createSilence(4), createCough(-12, 1), 1.5);

  const withCough = summarizeSounds({ silence, vowel }).measurements;

  expect(withCough.noiseFloorDb).toBeCloseTo(QUIET_ROOM_DB, 0);
  expect(withCough).toEqual({
    ...summarizeSounds({ vowel }).measurements,
    noiseFloorDb: withCough.noiseFloorDb,
  });
});

describe('an invalid step', () => {
  const holdNote = (durationS: number, levelDb: number) =>
    singStep(
      'vowel',
      createContour([
        [1, 57],
        [1 + durationS, 57],
      ]),
      { levelDb },
    );

  test.each([
    ['tooQuiet', () => holdNote(4, QUIET_ROOM_DB + 8), QUIET_ROOM_DB],
    ['tooShort', () => holdNote(0.8, -20), QUIET_ROOM_DB],
    ['tooNoisy', () => holdNote(4, -25), -30],
    ['tooNoisy', () => createNoise(6, -25, 1), QUIET_ROOM_DB],
    ['clipped', () => createNoise(6, 0, 1), QUIET_ROOM_DB],
  ])('is reported as %s (case %#)', (reason, createVowel, roomNoiseDb) => {
    const { invalidReasons } = summarizeSounds({ vowel: createVowel() }, { roomNoiseDb });

    expect(invalidReasons.vowel).toBe(reason);
  });

  test('becomes valid with just over 1 s of voice', () => {
    expect(summarizeSounds({ vowel: holdNote(1.1, -20) }).invalidReasons.vowel).toBeUndefined();
  });

  test.each([
    [
      'vowel',
      ['vowelMidi', 'accuracyCents', 'stabilityCents', 'vibratoRateHz', 'vibratoExtentCents'],
    ],
    ['glideUp', ['lowestMidi', 'highestMidi', 'rangeSemitones', 'comfortableKey']],
    ['phrase', ['tessituraLowMidi', 'tessituraHighMidi', 'comfortableKey']],
  ] as const)('%s nulls its own figures and no other', (step, expectedNullFields) => {
    const { measurements } = measureTake(createSampleTake({ silentSteps: [step] }));

    const nullFields = Object.entries(measurements).filter(([, value]) => value === null);
    expect(nullFields.map(([field]) => field)).toEqual(expectedNullFields);
    expect(measurements.validSteps).toEqual(STEPS.filter(other => other !== step));
  });

  test('is either glide when the range is under 5 semitones', () => {
    const summary = measureTake(createSampleTake({ lowMidi: 55, highMidi: 59 }));

    expect(summary.invalidReasons).toEqual({
      glideUp: 'rangeTooNarrow',
      glideDown: 'rangeTooNarrow',
    });
    expect(summary.measurements.lowestMidi).toBeNull();
    expect(summary.trace.extremes).toBeNull();
  });
});
