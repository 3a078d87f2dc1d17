import type { TextInputProps } from 'react-native';

/** For an input that takes one line but wraps it, so that the whole value can be checked before saving. */
export const WRAPPING_LINE_PROPS = {
  multiline: true,
  scrollEnabled: false,
  submitBehavior: 'blurAndSubmit',
  returnKeyType: 'done',
} as const satisfies TextInputProps;
