import { formatCount, formatInteger } from './format';

const SECONDS_PER_MINUTE = 60;

export const accountText = {
  title: 'Account',

  intro: {
    title: 'Your history,\non every device',
    message:
      'Back up your intakes and songs. An account is optional: everything works without one.',
    signIn: 'Sign in with email',
    hint: 'No password. We email you a code.',
  },
  expiry: {
    title: 'You were signed out',
    message: 'Your records are still on this phone. Sign in from Account to sync them again.',
    notice: (email: string) =>
      `The session for ${email} ended. Your records are still on this phone. Sign in to sync them again.`,
    dismiss: 'Dismiss',
  },

  email: {
    title: 'What’s your email?',
    label: 'Email address',
    hint: 'We send a six-digit code. A new address gets a new account.',
    required: 'Enter your email address.',
    invalid: 'Enter an address like singer@example.com.',
    submit: 'Send code',
    submitting: 'Sending…',
  },
  code: {
    title: 'Check your email',
    sentTo: (email: string) => `We sent a code to ${email}`,
    label: 'Six-digit code',
    placeholder: '••••••',
    hint: 'It works for 10 minutes. No email? Look in your spam folder.',
    incomplete: 'Enter all six digits.',
    submit: 'Sign in',
    submitting: 'Signing in…',
    resend: 'Send a new code',
    resendIn: (seconds: number) => `New code in ${seconds} s`,
    changeEmail: 'Use another email',
    resent: { title: 'New code sent', message: 'The earlier code no longer works.' },
    refused: 'The code was not accepted.',
    refusals: {
      code_incorrect: 'That code is not right. Check the newest email and try again.',
      code_expired: 'That code has expired. Send a new one.',
      too_many_attempts: 'Too many wrong tries for this code. Send a new one.',
    },
  },
  signedIn: { title: 'You’re signed in' },

  sync: {
    signedInAs: 'Signed in as',
    syncNow: 'Sync now',
    lastSync: 'Last sync',
    neverSynced: 'Not yet',
    pending: 'Waiting to sync',
    pendingCount: (count: number) => (count === 0 ? 'Nothing' : formatCount(count, 'change')),
    statuses: {
      idle: { title: 'Up to date', detail: 'Changes sync by themselves.' },
      partial: { title: 'Mostly up to date', detail: 'Some records are only on this phone.' },
      syncing: { title: 'Syncing…', detail: 'You can keep using the app.' },
      offline: { title: 'You’re offline', detail: 'Changes sync when you’re back online.' },
      failed: { title: 'Sync did not finish', detail: 'Nothing is lost. Try again in a moment.' },
    },
  },
  rejected: {
    title: (count: number) => `${formatCount(count, 'record')} not synced`,
    message:
      'The server refused, perhaps because your account is full. Nothing was removed from this phone. Sync now tries again.',
    intake: (time: string) => `Intake · ${time}`,
    song: (title: string) => `Song · ${title}`,
    more: (count: number) => `and ${formatInteger(count)} more`,
  },

  scope: {
    heading: 'What syncs',
    items: [
      { icon: 'chart-line', title: 'Your intakes', detail: 'Figures, dates, keys and tags' },
      { icon: 'music', title: 'Your songs', detail: 'Titles, artists, keys and notes' },
      { icon: 'shield-check', title: 'Never your voice', detail: 'Audio is not uploaded, ever' },
    ],
  },

  download: { title: 'Download my data', detail: 'Intakes and songs, as CSV files' },
  signOut: {
    title: 'Sign out',
    detail: 'Your records stay on this phone',
    confirmTitle: 'Sign out?',
    confirm: 'Yes, sign out',
    confirmMessage: 'Your records stay on this phone and in your account.',
    confirmPendingMessage: (count: number) =>
      `${formatCount(count, 'change')} will wait on this phone until you sign in to this account again.`,
  },
  deleteAccount: {
    title: 'Delete account',
    detail: 'Erases everything on the server',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your account and its synced records are erased from the server, and every device is signed out. The records on this phone stay. This cannot be undone.',
    confirm: 'Delete my account',
    done: { title: 'Account deleted', message: 'Your records are still on this phone.' },
  },

  failures: {
    sendCode: 'Could not send the code',
    signIn: 'Could not sign you in',
    download: 'Could not download your data',
    deleteAccount: 'Could not delete your account',
  },
  causes: {
    unreachable: 'The server could not be reached. Check your connection.',
    timeout: 'The server took too long to answer. Try again in a moment.',
    rateLimited: (retryAfterS: number) =>
      `Too many tries. Try again in ${formatCount(Math.ceil(retryAfterS / SECONDS_PER_MINUTE), 'minute')}.`,
    unauthorized: 'You were signed out. Sign in, then try again.',
    server: 'The server has a problem. Try again later.',
    device: 'Something failed on this phone. Check that it has free space, then try again.',
  },
} as const;
