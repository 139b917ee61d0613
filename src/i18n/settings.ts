import { formatCount } from './format';

export const settingsText = {
  title: 'Settings',
  intakeSection: 'Notes and intakes',
  recordsSection: 'Your records',
  privacySection: 'What stays on your phone',
  aboutSection: 'About',
  licensesSection: 'Fonts and icons',

  noteNames: 'Note names',
  sharps: 'Sharps',
  flats: 'Flats',
  haptics: 'Haptics',
  hapticsDetail: 'A tap at each step of an intake',

  stored: 'Saved',
  recordCounts: (intakeCount: number, songCount: number) =>
    `${formatCount(intakeCount, 'intake')} · ${formatCount(songCount, 'song')}`,
  version: 'Version',
  privacy: [
    {
      icon: 'mic',
      title: 'Your voice',
      detail: 'Measured here and never uploaded. It is deleted when you leave the result.',
    },
    {
      icon: 'chart-line',
      title: 'Your figures and songs',
      detail: 'Kept here, with your tags. They sync only if you sign in.',
    },
    {
      icon: 'share',
      title: 'Cards and clips',
      detail: 'They leave only when you tap, and only to the place you pick.',
    },
  ],
  licenseLabel: (name: string) => `${name} licence`,
} as const;

export const referencePitchText = {
  title: 'Reference pitch',
  detail: 'A4, for new intakes',
  value: (a4Hz: number) => `${a4Hz} Hz`,
  lower: 'Lower the reference pitch',
  raise: 'Raise the reference pitch',
  edit: (a4Hz: number) => `Reference pitch: ${a4Hz} Hz`,
  editHint: 'Lets you type a value',
  reset: (a4Hz: number) => `Back to ${a4Hz} Hz`,
  fieldLabel: 'A4 in Hz',
  hint: (minHz: number, maxHz: number) =>
    `From ${minHz} to ${maxHz}. Saved intakes keep their own.`,
  notWholeNumber: 'Type a whole number, such as 442.',
  outOfRange: (minHz: number, maxHz: number) => `Choose a pitch from ${minHz} to ${maxHz} Hz.`,
  confirm: 'Set pitch',
} as const;

export const deleteAllText = {
  action: 'Delete all records',
  title: 'Delete all records?',
  message: 'Every intake and song on this phone is deleted. This cannot be undone.',
  signedIn: (email: string) =>
    `The copies in your account (${email}) and on your other devices are deleted too, as soon as this phone is online.`,
  signedOut:
    'You are signed out, so any copies in an account remain. Sign in first to delete them too.',
  word: 'DELETE',
  fieldLabel: 'Type DELETE to confirm',
  mismatch: 'That is not the word DELETE.',
  confirm: 'Delete all',
  deleted: { title: 'All records deleted' },
  failed: {
    title: 'Your records were not deleted',
    message: 'The phone’s storage did not respond. Try again.',
  },
} as const;

export const licenseText = {
  Inter: { name: 'Inter', license: 'SIL Open Font License 1.1' },
  DejaVu: { name: 'DejaVu Sans', license: 'Bitstream Vera and Arev licences' },
  Lucide: { name: 'Lucide', license: 'ISC and MIT licences' },
} as const;
