import { avatarTintsByScheme, colorsByScheme, ownCardGradient } from '../colors';

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ['background', 'cardBackground', 'controlBackground'];
const TEXT_PAIRS = [
  ...['foreground', 'mutedForeground', 'brand', 'seek', 'destructive'].flatMap((text) =>
    SURFACES.map((surface) => [text, surface]),
  ),
  ['foreground', 'brandBackground'],
  ['foreground', 'seekBackground'],
  ['foreground', 'selectedSegmentBackground'],
  ['brand', 'brandBackground'],
  ['seek', 'seekBackground'],
  ['destructive', 'destructiveBackground'],
  ['brandForeground', 'brand'],
  ['destructiveForeground', 'destructive'],
  ['toastForeground', 'toastBackground'],
  ['toastAction', 'toastBackground'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('WCAG AA contrast in the %s scheme', (colorScheme) => {
  const colors = colorsByScheme[colorScheme];

  it.each(TEXT_PAIRS)('holds for %s on %s', (text, surface) => {
    expect(getContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  it.each(avatarTintsByScheme[colorScheme])('holds for initials on $background', (tint) => {
    expect(getContrast(tint.foreground, tint.background)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });

  it.each(ownCardGradient)('holds for muted text on the card gradient stop %s', (stop) => {
    expect(getContrast(colors.ownCardMutedForeground, stop)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
