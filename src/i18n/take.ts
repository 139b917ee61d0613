import type { Step } from '../analysis/steps';
import type { TakeFailure } from '../take/types';
import { formatCents, formatCount, formatSigned } from './format';

interface StepText {
  /** In the progress pills and under the pitch trace. */
  shortName: string;
  /** In lists of steps. */
  name: string;
  /** On Get ready. */
  summary: string;
  headline: string;
  instruction: string;
}

export const stepText: Record<Step, StepText> = {
  silence: {
    shortName: 'Room',
    name: 'Stay quiet',
    summary: 'We listen to the room',
    headline: 'Stay quiet',
    instruction: 'We are listening to the room for a moment.',
  },
  vowel: {
    shortName: 'Hold',
    name: 'Hold an easy “ah”',
    summary: 'One comfortable note',
    headline: 'Hold an easy “ah”',
    instruction: 'One comfortable note, nice and steady.',
  },
  glideUp: {
    shortName: 'Up',
    name: 'Slide up',
    summary: 'Hold your highest note',
    headline: 'Slide up slowly',
    instruction: 'Like a siren. Hold the top for a moment.',
  },
  glideDown: {
    shortName: 'Down',
    name: 'Slide down',
    summary: 'Hold your lowest note',
    headline: 'Slide down low',
    instruction: 'Sink slowly. Hold the bottom for a moment.',
  },
  phrase: {
    shortName: 'Phrase',
    name: 'Sing a line you know',
    summary: '“Happy Birthday” works well',
    headline: 'Sing a line',
    instruction: 'Any song you know, wherever it feels easy.',
  },
};

export const permissionText = {
  title: 'Microphone',
  requestHeadline: 'Let Ambitus hear you',
  requestMessage: 'Your range is measured from your voice, so Ambitus needs the microphone.',
  allow: 'Continue',
  deniedHeadline: 'Microphone is off',
  deniedMessage:
    'Ambitus needs the microphone to measure your voice. Turn it on in Settings, then come back.',
  openSettings: 'Open Settings',
  openSettingsFailed: {
    title: 'Settings did not open',
    message: 'Open your phone’s Settings, find Ambitus and turn on the microphone.',
  },
  promises: [
    { icon: 'timer', title: 'Only during an intake', detail: 'Forty seconds, when you tap Begin' },
    { icon: 'smartphone', title: 'Measured on this phone', detail: 'Audio is never uploaded' },
    { icon: 'trash-2', title: 'Then deleted', detail: 'Only the figures are kept' },
  ],
} as const;

export const readyText = {
  title: 'Get ready',
  headline: 'Forty seconds,\nfive easy steps',
  distance: 'Hold the phone a hand’s length from your mouth.',
  hapticCue: 'A tap tells you when to move on.',
  visualCue: 'The screen tells you when to move on.',
  duration: (seconds: number) => `${seconds} s`,
  caution: 'Never push. Stop if anything hurts.',
  begin: 'Begin',
} as const;

export const intakeText = {
  title: 'Intake',
  position: (stepNumber: number, stepCount: number) => `${stepNumber} / ${stepCount}`,
  describePosition: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  describeCountdown: (seconds: number) => `${formatCount(seconds, 'second')} left`,
  next: 'Next',
  nextResult: 'Your result',
  roomHeading: 'Room level',
  roomLevel: (levelDb: number) => `${formatSigned(levelDb)} dB`,
  roomLevelBelow: (levelDb: number) => `under ${formatSigned(levelDb)} dB`,
  listening: 'Listening…',
  frequency: (frequencyHz: number) => `${frequencyHz} Hz`,
  flat: 'Flat',
  sharp: 'Sharp',
  band: '±10¢',
  describeOffset: (cents: number) =>
    cents === 0 ? 'In tune' : `${formatCents(Math.abs(cents))} ${cents < 0 ? 'flat' : 'sharp'}`,
  needleLabel: 'Pitch needle',
  traceLabel: 'Your pitch over time',
  soFar: { glideUp: 'Highest so far', glideDown: 'Lowest so far', phrase: 'Notes so far' },
  levels: { quiet: 'Too quiet', good: 'Good level', loud: 'Too loud' },
  roomLevels: { quiet: 'Quiet room', noisy: 'Noisy room' },
  analyzing: 'Analysing your voice…',
  analyzingDetail: 'Right here on your phone.',
  noisyTitle: 'Room too noisy',
  noisyMessage:
    'Background sound can hide your softest notes. Find a quieter spot, or go on and sing out.',
  retry: 'Retry',
  continue: 'Continue',
  backToResult: 'Back to result',
} as const;

export const failureText: Record<TakeFailure, { title: string; message: string }> = {
  microphoneUnavailable: {
    title: 'No sound from the microphone',
    message: 'Another app or a call may be using it. End that, then try again.',
  },
  audioStopped: {
    title: 'The take was interrupted',
    message: 'The microphone stopped, as it does for a call. Try again when you are free.',
  },
  movedToBackground: {
    title: 'The take was interrupted',
    message: 'Ambitus was moved to the background. Keep it on screen until the last step ends.',
  },
  writeFailed: {
    title: 'The take could not be written',
    message: 'Your phone may be out of space. Free about 5 MB, then try again.',
  },
  analysisFailed: {
    title: 'The take could not be analysed',
    message: 'The fault is in Ambitus, not in your singing. Try again.',
  },
};
