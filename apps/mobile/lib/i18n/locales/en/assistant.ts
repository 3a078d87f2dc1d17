export default {
  empty: {
    title: 'Who do you know?',
    message: 'Ask by need, city or any detail you remember. You don’t need the name.',
  },
  example: {
    offer: 'Who can help with bookkeeping?',
    seek: 'Who is looking for a designer?',
    city: 'Who do I know in Berlin?',
    notePrefix: 'Remember that',
  },
  composer: { label: 'Message to the assistant', placeholder: 'Ask, or tell me something', send: 'Send' },
  progress: {
    interpreting: 'Reading your message…',
    searching: 'Looking through your contacts…',
    confirming: 'Check the details before saving…',
  },
  summary: {
    none: 'Nobody in your contacts matches that.',
    offer_one: 'One person you know could help.',
    offer_other: '{{count}} people you know could help.',
    seek_one: 'One person you know is looking for that.',
    seek_other: '{{count}} people you know are looking for that.',
    other_one: 'One person you know matches that.',
    other_other: '{{count}} people you know match that.',
  },
  reason: {
    work: '{{role}} at {{company}}',
    homeCity: 'Lives in {{homeCity}}',
    familyLocation: 'Family in {{familyLocation}}',
    offer: 'Offers something that fits',
    seek: 'Is looking for something like this',
    note: 'From one of your notes',
    contact: 'In your contacts',
  },
  showMore: 'Show {{count}} more',
  saved: 'Saved. I’ll remember that.',
  searchContacts: 'Search contacts',
  clear: {
    action: 'Clear history',
    title: 'Clear the chat history?',
    message: 'It is removed from all your phones. Your contacts and notes stay.',
  },
} as const;
