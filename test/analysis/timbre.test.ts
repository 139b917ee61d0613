import { createContour } from '../../dev/voice/contour';
import { createTone } from '../../dev/voice/disturbances';
import type { Voice } from '../../dev/voice/synthesizeVoice';
import { addToSounds, getError, singStep, summarizeSounds, VOICE_LEVEL_DB } from './takes';

const HELD_NOTE = createContour([
  [0.6, 57],
  [5.5, 57],
]);

const VOICES: [string, Partial<Voice>][] = [
  ['dark', { vowel: 'u', tiltHz: 100 }],
  ['balanced', { vowel: 'e', tiltHz: 5000 }],
  ['bright', { vowel: 'i', tiltHz: 8000, breathDb: -12 }],
];

describe.each(VOICES)('a %s voice', (label, voice) => {
  const vowel = singStep('vowel', HELD_NOTE, voice);

  test('gets that label', () => {
    expect(summarizeSounds({ vowel }).measurements.timbreLabel).toBe(label);
  });

  test('keeps its centroid within 5% under white noise 30 dB below it', () => {
    const quietHz = summarizeSounds({ vowel }).measurements.centroidHz;
    const noisy = summarizeSounds({ vowel }, { roomNoiseDb: VOICE_LEVEL_DB - 30 });

    expect(getError(noisy.measurements.centroidHz, quietHz)).toBeLessThan(0.05 * (quietHz ?? 0));
  });
});

test('the centroid weights partials by magnitude', () => {
  const vowel = createTone(6, 400, -20, [1, 0, 0, 0, 0.25]);

  const { centroidHz } = summarizeSounds({ vowel }).measurements;

  expect(getError(centroidHz, (400 + 0.25 * 2000) / 1.25)).toBeLessThan(15);
});

test('a whine that is in the room during the silence step is left out of the centroid', () => {
  const sounds = addToSounds({ vowel: createTone(6, 400, -20) }, createTone(10, 8000, -40));

  expect(getError(summarizeSounds(sounds).measurements.centroidHz, 400)).toBeLessThan(10);
});
