import {
  addPause,
  addVibrato,
  bendContour,
  createContour,
  type Contour,
} from '../../dev/voice/contour';
import {
  applyGain,
  applyHighPass,
  applyReverb,
  createHum,
  createKnock,
  createMotorBuzz,
  createTone,
} from '../../dev/voice/disturbances';
import { convertDbToGain, createNoise, mixSignals } from '../../dev/voice/signal';
import { convertMidiToHz, STANDARD_A4_HZ } from '../../src/music/notes';
import {
  addToSounds,
  createGlide,
  createGlideContours,
  GLIDE_END_S,
  GLIDE_START_S,
  HOLD_START_S,
  mapSounds,
  singGlides,
  singStep,
  VOICE_LEVEL_DB,
  type Singer,
  type Sounds,
} from './takes';

/** Produces a take of `singer`, whose undisturbed glides are `clean`. */
export type Scenario = (singer: Singer, clean: ReturnType<typeof singGlides>) => Sounds;

function singWith(singer: Singer, voice: Singer['voice']): Sounds {
  return singGlides(createGlideContours(singer), { ...singer.voice, ...voice });
}

function singReshaped(singer: Singer, reshape: (contour: Contour) => Contour): Sounds {
  const { glideUp, glideDown } = createGlideContours(singer);
  return singGlides({ glideUp: reshape(glideUp), glideDown: reshape(glideDown) }, singer.voice);
}

function addPeriodDoubling(singer: Singer, startS: number, depth: number): Sounds {
  return singWith(singer, {
    getSubharmonicDepth: timeS => (timeS >= startS && timeS < startS + 0.6 ? depth : 0),
  });
}

function addFry(pauseS: number, jitter: number): Scenario {
  return ({ lowMidi, voice }, clean) => {
    const startS = GLIDE_END_S + pauseS;
    const contour = createContour([
      [startS, lowMidi - 12],
      [startS + 1, lowMidi - 12],
    ]);
    const fryVoice = { ...voice, jitter, shimmer: 0.15, levelDb: VOICE_LEVEL_DB - 6 };
    const fry = singStep('glideDown', contour, fryVoice);
    return { ...clean, glideDown: mixSignals(clean.glideDown, fry) };
  };
}

function addBeep(frequencyHz: number, startS: number): Scenario {
  return (_, { glideUp, glideDown }) => {
    const beep = createTone(0.3, frequencyHz, VOICE_LEVEL_DB + 6);
    return {
      glideUp: mixSignals(glideUp, beep, startS),
      glideDown: mixSignals(glideDown, beep, startS),
    };
  };
}

/** A glide that jumps `breakSemitones` towards `endMidi` at `breakS`. */
function createBrokenGlide(
  startMidi: number,
  endMidi: number,
  breakSemitones: number,
  breakS: number,
) {
  const jump = Math.sign(endMidi - startMidi) * breakSemitones;
  return bendContour(createGlide(startMidi, endMidi - jump), timeS => (timeS < breakS ? 0 : jump));
}

function addRegisterBreak(breakSemitones: number, breakS: number): Scenario {
  return ({ lowMidi, highMidi, voice }) => {
    const glideUp = createBrokenGlide(lowMidi + 2, highMidi, breakSemitones, breakS);
    const glideDown = createBrokenGlide(highMidi - 2, lowMidi, breakSemitones, breakS);
    return singGlides({ glideUp, glideDown }, voice);
  };
}

/** The room, the microphone or the voice differs throughout the take. */
export const RECORDING_CONDITIONS: Record<string, Scenario> = {
  'a 250 Hz high-pass': (_, clean) => mapSounds(clean, sound => applyHighPass(sound, 250)),
  '50 Hz hum': (_, clean) => addToSounds(clean, createHum(10, 50, VOICE_LEVEL_DB - 15)),
  '60 Hz hum': (_, clean) => addToSounds(clean, createHum(10, 60, VOICE_LEVEL_DB - 15)),
  'noise 18 dB below the voice': (_, clean) =>
    addToSounds(clean, createNoise(10, VOICE_LEVEL_DB - 18, 7)),
  'a singer at -48 dBFS in a -66 dBFS room': (_, clean) =>
    addToSounds(
      mapSounds(clean, sound => applyGain(sound, convertDbToGain(-48 - VOICE_LEVEL_DB))),
      // Sums to -66 dBFS with the quiet room.
      createNoise(10, -68.2, 8),
    ),
  clipping: (_, clean) => mapSounds(clean, sound => applyGain(sound, 30)),
  reverberation: ({ voice }, clean) =>
    mapSounds(clean, sound => applyReverb(sound, 0.7, -3, voice.seed ?? 0)),
  'a breathy voice': singer => singWith(singer, { breathDb: -8, jitter: 0.008, shimmer: 0.08 }),
  'a DC offset': (_, clean) => mapSounds(clean, sound => sound.map(sample => sample + 0.2)),
};

/** A sound that is not part of the glide. */
export const INTRUSIONS: Record<string, Scenario> = {
  'light period doubling': singer => addPeriodDoubling(singer, 3, 0.35),
  'deep period doubling near the extreme': singer => addPeriodDoubling(singer, 7.2, 0.8),
  'period doubling over the whole top note': (singer, clean) => ({
    ...addPeriodDoubling(singer, 7.9, 0.6),
    glideDown: clean.glideDown,
  }),
  'fry straight after the last note': addFry(0, 0.01),
  'rough fry after a pause': addFry(0.3, 0.04),
  'a 1 kHz beep in mid-glide': addBeep(1000, 4),
  'a 2 kHz beep after the glide': addBeep(2000, 9),
  'a long beep just above the top note': (singer, clean) => {
    const beep = createTone(0.6, convertMidiToHz(singer.highMidi + 4, STANDARD_A4_HZ), -20);
    return { ...clean, glideUp: mixSignals(clean.glideUp, beep, 9) };
  },
  knocks: (_, clean) =>
    [1.5, 5, 8.9].reduce<Sounds>(
      (sounds, startS, index) =>
        addToSounds(sounds, createKnock(80 + 70 * index, 0.04, -12), startS),
      clean,
    ),
  'a motor buzz at each step start': (_, clean) => addToSounds(clean, createMotorBuzz(-20)),
};

export const WIDE_VIBRATOS: Record<string, Scenario> = Object.fromEntries(
  [4.5, 5.5, 7].map(rateHz => [
    `${rateHz} Hz`,
    (singer: Singer) =>
      singReshaped(singer, glide => addVibrato(glide, { rateHz, extentCents: 100 }, HOLD_START_S)),
  ]),
);

/** Ways of singing the glide that still reach both extremes. */
export const GLIDE_STYLES: Record<string, Scenario> = {
  'a 6-semitone register break': addRegisterBreak(6, 7),
  'an octave register break': addRegisterBreak(12, 4),
  'a glide sung in steps': singer =>
    singReshaped(singer, glide => timeS => {
      const isSung = timeS >= GLIDE_START_S && timeS < GLIDE_END_S;
      return isSung ? glide(Math.max(GLIDE_START_S, Math.floor(timeS * 2) / 2)) : null;
    }),
  'a breath in mid-glide': singer => singReshaped(singer, glide => addPause(glide, 5.5, 0.8)),
  'a glide that starts by dipping': singer =>
    singReshaped(singer, glide =>
      bendContour(glide, timeS => -4 * Math.max(0, 1 - Math.abs(timeS - 1.2) / 0.6)),
    ),
};
