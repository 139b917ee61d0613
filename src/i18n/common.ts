export const commonText = {
  appName: 'Ambitus',
  appSubtitle: 'Vocal range test',
  openMenu: 'Open menu',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  delete: 'Delete',
  tryAgain: 'Try again',
  startIntake: 'Start intake',
  practiceNotice: 'A practice tool, not a medical device. Not for diagnosis or treatment.',
  drawer: {
    Home: 'Home',
    History: 'History',
    Songs: 'Songs',
    Settings: 'Settings',
    Account: 'Account',
  },
  drawerNote: 'Audio is never uploaded.',
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved intakes are safe.',
  },
  loadFailed: {
    title: 'Your records did not open',
    message: 'The phone’s storage could not be read. Nothing was changed or deleted.',
  },
  writeFailed: {
    title: 'That could not be saved',
    message: 'Your phone may be out of space. Free some, then try again.',
  },
} as const;
