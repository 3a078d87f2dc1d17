import type { LocalImage } from '@/lib/device/imagePicker';
import type { TextLine } from '@/lib/device/textRecognizer';

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1600;
const CARD = { left: 100, top: 500, width: 1000, height: 600 };
const MIN_BOLD_HEIGHT = 48;

/** Frames are relative to the card, as after an exact crop. */
export const SAMPLE_CARD_LINES: Required<TextLine>[] = [
  { text: 'KRAUS & PARTNER', frame: { left: 70, top: 66, width: 570, height: 50 } },
  { text: 'Steuerberatung', frame: { left: 70, top: 136, width: 230, height: 36 } },
  { text: 'Lena Kraus', frame: { left: 70, top: 318, width: 280, height: 56 } },
  { text: 'Tax Advisor', frame: { left: 70, top: 386, width: 180, height: 36 } },
  { text: '+49 341 555 0142 · lena@kraus.example', frame: { left: 70, top: 456, width: 610, height: 36 } },
  { text: 'Lindenhof 12, 04109 Leipzig', frame: { left: 70, top: 504, width: 440, height: 36 } },
];

function drawLine({ text, frame }: Required<TextLine>): string {
  const fontWeight = frame.height >= MIN_BOLD_HEIGHT ? 'bold' : 'normal';
  return `<text x="${frame.left}" y="${frame.top + frame.height * 0.8}" textLength="${frame.width}"
    font-size="${frame.height}" font-weight="${fontWeight}">${text.replace('&', '&amp;').replace('·', '&#183;')}</text>`;
}

const PHOTO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_WIDTH}" height="${PHOTO_HEIGHT}"
  viewBox="0 0 ${PHOTO_WIDTH} ${PHOTO_HEIGHT}">
  <radialGradient id="table" r="0.75"><stop stop-color="#4A3B32"/><stop offset="1" stop-color="#1A1411"/></radialGradient>
  <linearGradient id="paper" y2="1"><stop stop-color="#FDFAF2"/><stop offset="1" stop-color="#ECE4D4"/></linearGradient>
  <filter id="shadow"><feDropShadow dy="10" stdDeviation="14" flood-opacity="0.5"/></filter>
  <rect width="100%" height="100%" fill="url(#table)"/>
  <g transform="translate(${CARD.left} ${CARD.top})" font-family="Times New Roman, serif" fill="#26221C">
    <rect width="${CARD.width}" height="${CARD.height}" rx="24" fill="url(#paper)" filter="url(#shadow)"/>
    ${SAMPLE_CARD_LINES.map(drawLine).join('')}
  </g>
</svg>`;

export const SAMPLE_CARD_PHOTO: LocalImage = {
  uri: `data:image/svg+xml;base64,${btoa(PHOTO_SVG)}`,
  width: PHOTO_WIDTH,
  height: PHOTO_HEIGHT,
};
