import type { InvalidReason, TimbreLabel } from '../analysis/summaryTypes';
import type { VoiceType } from '../music/voiceTypes';
import { formatCount, formatInteger } from './format';

export const resultText = {
  title: 'Result',
  yourRange: 'Your range',
  semitones: (count: number) => formatCount(count, 'semitone'),
  fullRange: 'Full range',
  comfortable: (notes: string) => `Comfortable ${notes}`,
  comfortableKey: 'Comfortable key',
  comfortableKeyToday: 'Comfortable key today',
  closestTo: 'Closest to',
  underOctave: 'Your range is under an octave, so a full scale in this key will not fit in it.',
  accuracy: 'Accuracy',
  accuracyCaption: (note: string) => `off the note ${note}`,
  stability: 'Stability',
  stabilityCaption: 'of drift while holding',
  timbre: 'Timbre',
  centroid: (centroidHz: number) => `${formatInteger(centroidHz)} Hz`,
  vibrato: 'Vibrato',
  vibratoRate: (rateHz: number) => `${rateHz.toFixed(1)} Hz`,
  vibratoExtent: (extentCents: number) => `±${Math.round(extentCents)} cents`,
  straightTone: 'Straight',
  noVibrato: 'none detected',
  notMeasured: 'Not measured',
  needsGlides: 'Needs both slides',
  needsVowel: 'Needs the held note',
  needsPhrase: 'Needs the sung line',
  needsSinging: 'Needs a sung step',
  explainHint: 'Tap a figure to see what it means.',
  explainAction: 'Explains this figure',
  reference: (a4Hz: number) => `A4 = ${a4Hz} Hz`,
  gotIt: 'Got it',

  traceTitle: 'What we heard',
  traceLegend: (lowest: string, highest: string) =>
    `The notes that count: ${lowest} and ${highest}`,
  describeTrace: (lowest: string, highest: string) =>
    `Your pitch through the take. Counted: ${lowest} as the lowest and ${highest} as the highest note.`,
  describeTraceWithoutRange: 'Your pitch through the take. No notes were counted for the range.',

  partlyValidTitle: 'Part of the take needs another go',
  nothingValidTitle: 'Nothing to measure',
  nothingValidMessage: 'No step held enough singing, so there is nothing to save.',
  retry: 'Retry',
  retryHint: (seconds: number) => `Retry records only these steps: ${seconds} seconds.`,
  retryUnavailable: 'The recording is no longer open, so these steps cannot be added to it.',
  newTake: 'Start a new take',

  share: 'Share this result',
  shareCard: 'Share card',
  exportClips: 'Export clips',
  audioNotKept: 'Audio not kept',
  findSongs: 'Find songs',
  discard: 'Discard',
  discardTitle: 'Discard this intake?',
  discardMessage: 'Its figures and its audio are deleted. This cannot be undone.',
  confirmDiscard: 'Discard intake',
  keep: 'Keep it',
  saved: { title: 'Intake saved' },
  saveFailed: {
    title: 'The intake is not saved yet',
    message: 'Your phone may be out of space. Free some, then tap Save.',
  },
  discardFailed: {
    title: 'The intake could not be discarded',
    message: 'The phone’s storage did not respond. Try again.',
  },
  deleteIntake: 'Delete intake',
  deleteTitle: 'Delete this intake?',
  deleteMessage: 'It is removed from your history. This cannot be undone.',
  missingTitle: 'This intake is gone',
  missingMessage: 'It was deleted, here or on another device.',
} as const;

export const tagText = {
  presets: ['before practice', 'after practice'],
  add: '+ Tag',
  addLabel: 'Add a tag',
  fieldLabel: 'Tag',
  placeholder: 'morning, after choir…',
  hint: (maxLength: number) => `Up to ${maxLength} characters`,
  tooLong: (maxLength: number) => `A tag can have at most ${maxLength} characters.`,
  missing: 'Type a tag first.',
  confirm: 'Set tag',
} as const;

export const timbreText: Record<TimbreLabel, string> = {
  dark: 'Dark',
  balanced: 'Balanced',
  bright: 'Bright',
};

export const voiceTypeText: Record<VoiceType, string> = {
  bass: 'Bass',
  baritone: 'Baritone',
  tenor: 'Tenor',
  alto: 'Alto',
  mezzoSoprano: 'Mezzo-soprano',
  soprano: 'Soprano',
};

export const invalidReasonText: Record<InvalidReason, string> = {
  tooQuiet: 'Too quiet. Sing out, or come closer.',
  tooShort: 'Too short. Keep singing until the step ends.',
  tooNoisy: 'Too noisy to follow your voice. Find a quieter spot.',
  clipped: 'Too loud, so the sound was clipped. Hold the phone further away.',
  rangeTooNarrow: 'The slides covered under 5 semitones. Slide further.',
};

export const explanationText = {
  range: {
    title: 'Range',
    message:
      'The lowest and highest notes that you held in the two slides, leaving out cracks, creaks and stray sounds.',
  },
  key: {
    title: 'Comfortable key',
    message:
      'The major key that starts near the middle of the line you sang, moved so that its scale fits your range.',
  },
  voiceType: {
    title: 'Closest voice type',
    message:
      'The classical voice type whose usual range lies nearest to yours in this take: a pointer, not a verdict.',
  },
  accuracy: {
    title: 'Accuracy',
    message:
      'How far your held note sat from the nearest true note, where 100 cents (¢) make a semitone and lower is better.',
  },
  stability: {
    title: 'Stability',
    message:
      'How much your held note wandered, in cents (¢) and not counting vibrato, so lower is steadier.',
  },
  timbre: {
    title: 'Timbre',
    message:
      'Where the energy of your sound is centred: under 1,200 Hz is dark, over 2,200 Hz is bright, and neither is better.',
  },
  vibrato: {
    title: 'Vibrato',
    message:
      'A regular wave in your held note, 4 to 8 times a second and at least 20 cents to each side.',
  },
} as const;

export type FigureName = keyof typeof explanationText;
