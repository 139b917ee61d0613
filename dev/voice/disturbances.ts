import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import { createRandom } from './random';
import {
  convertDbToGain,
  convertSecondsToSamples,
  createNoise,
  createSilence,
  getRms,
  type Signal,
} from './signal';

/** Amplitudes of the first harmonics of mains hum. */
const HUM_HARMONICS = [1, 0.5, 0.4, 0.15, 0.1];
const REFLECTION_COUNT = 48;

/** A steady tone with an RMS level of `levelDb` dBFS; a sine unless `harmonics` says otherwise. */
export function createTone(
  durationS: number,
  frequencyHz: number,
  levelDb: number,
  harmonics = [1],
): Signal {
  const tone = createSilence(durationS);
  harmonics.forEach((amplitude, harmonicIndex) => {
    const phaseStep = (2 * Math.PI * frequencyHz * (harmonicIndex + 1)) / SAMPLE_RATE_HZ;
    for (let index = 0; index < tone.length; index++) {
      tone[index] += amplitude * Math.sin(phaseStep * index);
    }
  });
  return applyGain(tone, convertDbToGain(levelDb) / getRms(tone));
}

export function createHum(durationS: number, mainsHz: number, levelDb: number): Signal {
  return createTone(durationS, mainsHz, levelDb, HUM_HARMONICS);
}

export function createMotorBuzz(levelDb: number): Signal {
  return createTone(0.28, 165, levelDb, [1, 0.3, 0.2]);
}

/** A struck table or door, which rings at `frequencyHz` and fades with time constant `decayS`. */
export function createKnock(frequencyHz: number, decayS: number, levelDb: number): Signal {
  return applyDecay(createTone(8 * decayS, frequencyHz, levelDb), decayS);
}

export function createCough(levelDb: number, seed: number): Signal {
  return applyDecay(createNoise(0.8, levelDb, seed), 0.2);
}

export function applyGain(signal: Signal, gain: number): Signal {
  return signal.map(sample => sample * gain);
}

function applyDecay(signal: Signal, decayS: number): Signal {
  return signal.map((sample, index) => sample * Math.exp(-index / (decayS * SAMPLE_RATE_HZ)));
}

/** A fourth-order Butterworth high-pass filter, as in a small microphone. */
export function applyHighPass(signal: Signal, cutoffHz: number): Signal {
  return [0.5412, 1.3066].reduce(
    (input, qFactor) => applyHighPassSection(input, cutoffHz, qFactor),
    signal,
  );
}

/** A state-variable filter. */
function applyHighPassSection(signal: Signal, cutoffHz: number, qFactor: number): Signal {
  const coefficient = 2 * Math.sin((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const output = new Float32Array(signal.length);
  let lowPass = 0;
  let bandPass = 0;
  for (let index = 0; index < signal.length; index++) {
    lowPass += coefficient * bandPass;
    output[index] = signal[index] - lowPass - bandPass / qFactor;
    bandPass += coefficient * output[index];
  }
  return output;
}

/** Adds random reflections that fall by 60 dB in `reverbTimeS` and sum to `wetDb` of the input. */
export function applyReverb(signal: Signal, reverbTimeS: number, wetDb: number, seed: number) {
  const random = createRandom(seed);
  const reflections = Array.from({ length: REFLECTION_COUNT }, () => {
    const delayS = 0.005 + 0.6 * reverbTimeS * random.getUniform();
    const gain = random.getNormal() * convertDbToGain((-60 * delayS) / reverbTimeS);
    return { delay: convertSecondsToSamples(delayS), gain };
  });
  const scale = convertDbToGain(wetDb) / Math.hypot(...reflections.map(({ gain }) => gain));
  const output = signal.slice();
  for (const { delay, gain } of reflections) {
    for (let index = delay; index < signal.length; index++) {
      output[index] += scale * gain * signal[index - delay];
    }
  }
  return output;
}
