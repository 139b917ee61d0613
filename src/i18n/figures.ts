import type { Measurements } from '../analysis/summaryTypes';
import { formatNote, type Accidentals } from '../music/notes';
import { formatCents, MISSING_FIGURE } from './format';
import { resultText, timbreText } from './result';

/** The words of one figure card, on Result and on the share card. */
export interface FigureText {
  title: string;
  /** MISSING_FIGURE when the figure was not measured; `caption` then gives the reason. */
  value: string;
  caption: string;
}

function describeMissing(title: string, reason: string): FigureText {
  return { title, value: MISSING_FIGURE, caption: reason };
}

export function describeAccuracy(
  { accuracyCents, vowelMidi }: Measurements,
  accidentals: Accidentals,
): FigureText {
  if (accuracyCents === null || vowelMidi === null) {
    return describeMissing(resultText.accuracy, resultText.needsVowel);
  }
  return {
    title: resultText.accuracy,
    value: formatCents(accuracyCents),
    caption: resultText.accuracyCaption(formatNote(vowelMidi, accidentals)),
  };
}

export function describeStability({ stabilityCents }: Measurements): FigureText {
  if (stabilityCents === null) {
    return describeMissing(resultText.stability, resultText.needsVowel);
  }
  return {
    title: resultText.stability,
    value: formatCents(stabilityCents),
    caption: resultText.stabilityCaption,
  };
}

export function describeTimbre({ timbreLabel, centroidHz }: Measurements): FigureText {
  if (timbreLabel === null || centroidHz === null) {
    return describeMissing(resultText.timbre, resultText.needsSinging);
  }
  return {
    title: resultText.timbre,
    value: timbreText[timbreLabel],
    caption: resultText.centroid(centroidHz),
  };
}

export function describeVibrato(measurements: Measurements): FigureText {
  const { vibratoRateHz, vibratoExtentCents, validSteps } = measurements;
  if (!validSteps.includes('vowel')) {
    return describeMissing(resultText.vibrato, resultText.needsVowel);
  }
  if (vibratoRateHz === null || vibratoExtentCents === null) {
    return {
      title: resultText.vibrato,
      value: resultText.straightTone,
      caption: resultText.noVibrato,
    };
  }
  return {
    title: resultText.vibrato,
    value: resultText.vibratoRate(vibratoRateHz),
    caption: resultText.vibratoExtent(vibratoExtentCents),
  };
}

/** Why an intake has no comfortable key. */
export function describeMissingKey({ lowestMidi }: Measurements): string {
  return lowestMidi === null ? resultText.needsGlides : resultText.needsPhrase;
}
