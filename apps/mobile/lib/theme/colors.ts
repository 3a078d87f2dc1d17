export type ColorScheme = 'light' | 'dark';

export interface AvatarTint {
  background: string;
  foreground: string;
}

const schemeIndependentColors = {
  transparent: 'transparent',
  logoAmber: '#F2A93B',
  /** The logo's second shape on `ownCardGradient`. */
  logoMint: '#BFE8E0',
  ownCardForeground: '#FFFFFF',
  ownCardMutedForeground: '#EAF7F4',
  qrBackground: '#FFFFFF',
  qrForeground: '#10201E',
  switchThumb: '#FFFFFF',
  /** On a dimmed photo. */
  cropHandle: '#6FD6C6',
};

const lightColors = {
  ...schemeIndependentColors,
  background: '#F3F5F4',
  cardBackground: '#FFFFFF',
  controlBackground: '#E7EBE9',
  selectedSegmentBackground: '#FFFFFF',
  /** Translucent, so that it darkens any surface. */
  pressedOverlay: 'rgba(16, 32, 30, 0.06)',
  divider: '#E1E6E4',
  /** Input borders, the sheet's grabber and the rule beside a quote. */
  border: '#BFC9C6',
  /** Outline of an unselected control; at least 3:1 on `cardBackground`. */
  controlOutline: '#7B8886',
  foreground: '#10201E',
  mutedForeground: '#566361',
  brand: '#0B6B62',
  brandBackground: '#DDF1ED',
  brandForeground: '#FFFFFF',
  seek: '#8F4A05',
  seekBackground: '#FDEED8',
  destructive: '#C2281D',
  destructiveBackground: '#FDECEA',
  destructiveForeground: '#FFFFFF',
  toastBackground: '#10201E',
  toastForeground: '#FFFFFF',
  toastAction: '#6FD6C6',
  /** Apple allows only black and white on its sign-in button. */
  appleButtonBackground: '#000000',
  appleButtonForeground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(16, 32, 30, 0.08)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...schemeIndependentColors,
  background: '#0D1211',
  cardBackground: '#1B2322',
  controlBackground: '#2C3634',
  selectedSegmentBackground: '#4A5754',
  pressedOverlay: 'rgba(241, 245, 244, 0.08)',
  divider: '#2C3634',
  border: '#4A5754',
  controlOutline: '#7B8886',
  foreground: '#F1F5F4',
  mutedForeground: '#A0AEAB',
  brand: '#6FD6C6',
  brandBackground: '#123C37',
  brandForeground: '#06211E',
  seek: '#F6BE6E',
  seekBackground: '#402C10',
  destructive: '#FF7A70',
  destructiveBackground: '#3F1714',
  destructiveForeground: '#2B0704',
  toastBackground: '#F1F5F4',
  toastForeground: '#10201E',
  toastAction: '#0B6B62',
  appleButtonBackground: '#FFFFFF',
  appleButtonForeground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const ownCardGradient = ['#0E7D72', '#08403B'] as const;

export const avatarTintsByScheme: Record<ColorScheme, [AvatarTint, ...AvatarTint[]]> = {
  light: [
    { background: '#DEE7FB', foreground: '#27479B' },
    { background: '#F8DFEB', foreground: '#8E2457' },
    { background: '#E7E0F9', foreground: '#50349B' },
    { background: '#E2EFD6', foreground: '#3C6114' },
    { background: '#D9EEF6', foreground: '#135B78' },
    { background: '#F9E2D8', foreground: '#933A16' },
  ],
  dark: [
    { background: '#22325C', foreground: '#B9CBFA' },
    { background: '#4F1F37', foreground: '#F5B8D4' },
    { background: '#352A5C', foreground: '#D0C2F8' },
    { background: '#2A3D18', foreground: '#C0E09F' },
    { background: '#163B4A', foreground: '#A5DAEE' },
    { background: '#4D2818', foreground: '#F6BFA6' },
  ],
};
