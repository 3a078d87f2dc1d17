export default {
  title: 'Settings',
  appSection: 'App',
  dataSection: 'Your data',
  language: { title: 'Language', system: 'Automatic', en: 'English', de: 'Deutsch' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  dictation: {
    title: 'Dictation',
    pickerTitle: 'Dictation language',
    appLanguage: 'Same as the app',
    unsupported:
      'The microphone is hidden: this phone can’t recognise this language without sending your voice to a server.',
    download: 'Download language',
    notInstalled: 'The microphone appears once this language is on your phone.',
    downloadStarted: 'Your phone is downloading the language.',
  },
  feedback: 'Send feedback',
  reminders: {
    title: 'Reminders',
    tasks: 'Due tasks',
    birthdays: 'Birthdays',
    undetermined: 'Reminders need notifications.',
    allow: 'Allow',
    denied: 'Notifications are off for Wellmet.',
  },
  export: {
    title: 'Export my data',
    contacts: 'Contacts',
    contactsDetail: 'A vCard file for any address book',
    archive: 'Everything',
    archiveDetail: 'A ZIP file with contacts, notes, tasks and card photos',
    preparing: 'Preparing your file…',
  },
  privacy:
    'No ads, and your data is never sold. Your contacts, notes and card photos sync with the Wellmet server. AI requests include the notes they need. Speech and card text are recognised on this phone, and your voice never leaves it.',
  needsConnection: 'Needs a connection',
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This deletes {{email}} with all contacts, notes, tasks and card photos. Your card link stops working. It can’t be undone, so export first if you want a copy.\n\nOther phones keep their offline copy until you sign out there.',
    confirm: 'Delete everything',
    done: 'Your account was deleted',
  },
  version: 'Wellmet {{version}}',
} as const;
