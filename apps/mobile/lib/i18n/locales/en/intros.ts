export default {
  title: 'Worth introducing',
  showAll: 'Show all',
  postponedCount: '{{count}} for later',
  section: { current: 'Suggestions', postponed: 'For later' },
  empty: {
    title: 'Nobody to introduce right now',
    message: 'When one of your contacts is looking for what another offers, the two appear here.',
  },
  introduce: 'Introduce',
  later: 'Later',
  dismiss: 'Dismiss',
  returnDate: 'Back on Home: {{day}}',
  postponed: 'Back on Home in {{dayCount}} days',
  dismissed: 'Suggestion dismissed',
  introduced: 'Marked as introduced',
  composer: {
    title: 'Introduce {{seeker}} and {{offerer}}',
    recipients: 'Who gets the message',
    mode: { both: 'To both', askSeeker: 'Ask {{seeker}} first', askOfferer: 'Ask {{offerer}} first' },
    message: 'Message',
    hint: 'Nothing is sent until you choose an app and send it yourself.',
    share: 'Share…',
    shareFailed: 'Sharing isn’t working right now. You can copy the message instead.',
  },
  sentQuestion: {
    title: 'Did you send it?',
    message: 'If you did, these two won’t be suggested again.',
    yes: 'Yes, I sent it',
    no: 'Not yet',
  },
  draft: {
    both: 'Hi {{seeker}}, hi {{offerer}},\n\nI think you two should talk about {{topic}}: {{seeker}} is looking, and {{offerer}} can help.\n\nI’ll leave you to it.\n{{owner}}',
    askSeeker:
      'Hi {{seeker}},\n\nI know someone you should talk to about {{topic}}: {{offererFullName}}. Shall I introduce you?\n\n{{owner}}',
    askOfferer:
      'Hi {{offerer}},\n\nSomeone I know is looking for help with {{topic}}, and I thought of you. May I introduce you?\n\n{{owner}}',
  },
} as const;
