const EXTENSION = /(?:ext\.?|x|dw\.?|durchwahl)\s*(\d+)\s*$/i;

/** Keeps digits, a leading plus and pauses. `*` and `#` are dropped, because they form carrier commands. */
export function buildPhoneUrl(phone: string): string {
  const dialString = phone.replace(EXTENSION, ',$1').replace(/(\d)\s*\(0\)/, '$1');
  const prefix = /^\D*\+/.test(dialString) ? '+' : '';
  return `tel:${prefix}${dialString.replace(/[^\d,]/g, '')}`;
}

/** Encodes the address, so that it cannot add a recipient, a subject or a body. */
export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}
