export default {
  title: 'Import contacts',
  loading: 'Opening your address book…',
  search: 'Search address book',
  noResultsHint: 'Nobody in your address book matches “{{query}}”.',
  hint: 'Only the people you tick are copied.',
  selectAll: 'Tick all',
  deselectAll: 'Untick all',
  alreadyAdded: 'Already added · will be updated',
  submitNone: 'Import',
  submit_one: 'Import {{count, number}} person',
  submit_other: 'Import {{count, number}} people',
  progress: {
    title: 'Importing…',
    reading: 'Reading their details',
    saving: '{{completedCount, number}} of {{totalCount, number}} saved',
    waitingTitle: 'Import paused',
    waiting:
      '{{completedCount, number}} of {{totalCount, number}} saved. The rest follow as soon as this phone can sync again. Keep this screen open.',
    stop: 'Stop',
  },
  result: {
    created_one: '{{count, number}} person added',
    created_other: '{{count, number}} people added',
    updated_one: '{{count, number}} person updated',
    updated_other: '{{count, number}} people updated',
    cancelled: 'Stopped. {{completedCount, number}} of {{totalCount, number}} imported.',
    failed:
      '{{completedCount, number}} of {{totalCount, number}} imported. The rest couldn’t be saved and are still ticked. Try again.',
  },
  denied: {
    title: 'No access to your contacts',
    message: 'Allow access to contacts in Settings. Only the people you tick are copied.',
  },
  limited: {
    emptyTitle: 'No contacts shared yet',
    message: 'Wellmet sees only the contacts you share with it.',
    action: 'Choose more',
  },
  empty: {
    title: 'Your address book is empty',
    message: 'There is nobody to import from this phone.',
    scan: 'Scan a card',
    manual: 'Enter manually',
  },
  failed: { title: 'Your address book couldn’t be opened', message: 'Nothing was changed.' },
  firstSync: {
    title: 'Your contacts are still loading',
    message: 'You can import as soon as they are here, so that nobody is added twice.',
  },
} as const;
