import type { InvalidReason } from '../analysis/summaryTypes';
import type { ClipSlot } from '../export/clips';

export const exportText = {
  title: 'Export clips',
  headline: 'Three clips of your take',
  format: 'Unprocessed WAV, 10 seconds each.',
  tracesLabel: 'The pitch of each clip',
  destinationTitle: 'Where they go',
  destination:
    'In the companion desktop app, open “Vocal Range intake” and give each file its slot.',
  transfer: 'Move the files to your computer any way you like.',
  invalidClip: (reason: string) => `Not measured: ${reason}`,
  invalidTitle: (count: number) =>
    count === 1 ? 'One clip may not be usable' : `${count} clips may not be usable`,
  invalidMessage: 'Clips are exported as they were recorded.',
  retryAdvice: 'To sing a step again, go back and tap Retry before you export.',
  deletion: 'Ambitus deletes its own copy after the export.',
  save: 'Save to folder',
  share: 'Share',
  unknownTitle: 'Check that the clips arrived',
  unknownMessage:
    'Your phone does not tell Ambitus whether a share went through. You can export again until you leave your result.',
  finished: { saved: 'Clips saved', shared: 'Clips shared' },
  finishedMessage: 'Ambitus has deleted its own copy.',
  backToResult: 'Back to result',
  notKeptMessage: 'The audio of this take has been deleted. A new intake gives you new clips.',
} as const;

export const clipSlotText: Record<ClipSlot, { name: string; shortName: string }> = {
  low: { name: 'Low sweep', shortName: 'Low' },
  high: { name: 'High sweep', shortName: 'High' },
  phrase: { name: 'Comfortable phrase', shortName: 'Phrase' },
};

export const clipProblemText: Record<InvalidReason, string> = {
  tooQuiet: 'too quiet',
  tooShort: 'too short',
  tooNoisy: 'too noisy',
  clipped: 'too loud',
  rangeTooNarrow: 'the slides were too narrow',
};

/** For the clips and the share card alike. */
export const exportFailureText = {
  write: {
    title: 'The export could not be prepared',
    message: 'Your phone may be out of space. Nothing was lost: free about 5 MB, then try again.',
  },
  save: {
    title: 'Saving did not finish',
    message: 'That folder may be full or read-only. Nothing was lost: try another one.',
  },
  share: {
    title: 'Sharing did not finish',
    message: 'Nothing was lost. Try again, or save to a folder instead.',
  },
} as const;
