export default {
  channelName: 'Reminders',
  birthday: {
    title: '{{name}}’s birthday is today',
    body: 'A good day to get in touch.',
    bodyWithAge: 'Turning {{age}}. A good day to get in touch.',
  },
} as const;
