export default {
  channelName: 'Reminders',
  birthday: {
    title: '{{name}} has a birthday today',
    body: 'A good day to get in touch.',
    bodyWithAge: 'Turning {{age}}. A good day to get in touch.',
  },
} as const;
