export default {
  tabs: { home: 'Home', assistant: 'Assistant', contacts: 'Contacts', me: 'Me' },
  notFound: { title: 'This page doesn’t exist', message: 'The link may be old or incomplete.', action: 'Go to Home' },
  crash: { title: 'Something went wrong', message: 'Everything you saved is still there.' },
  storageError: {
    title: 'Your notes couldn’t be opened',
    message: 'Nothing was changed or deleted. Try again, or restart your phone.',
  },
} as const;
