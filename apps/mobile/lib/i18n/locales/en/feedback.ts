export default {
  question: 'What should work better?',
  invitation: 'Tell us',
} as const;
