import { addMinutes } from 'date-fns';

import { HttpError } from '../../core/errors';
import type { Locale } from '../../core/fields';
import { generateToken, hashToken } from '../../core/tokens';
import type { Dependencies } from '../../dependencies';
import type { PassContent } from '../../gateways/passSigner';
import { getAccount } from '../auth/users';
import { CARD_MESSAGES } from './messages';
import { getCardPath } from './pages';
import { findPassTokenOwner } from './repository';
import type { OwnCard } from './schemas';
import { getOwnCard } from './service';
import { walletPassTokens } from './tables';

export const PASS_PATH = '/own-card/wellmet.pkpass';

const TOKEN_LIFETIME_MINUTES = 5;

function buildPassContent(card: OwnCard, locale: Locale, cardUrl: string): PassContent {
  const { labels } = CARD_MESSAGES[locale];
  const buildFields = (keys: (keyof typeof labels & keyof OwnCard)[]): PassContent['backFields'] =>
    keys.flatMap((key) => (card[key] ? [{ key, label: labels[key], value: card[key] }] : []));

  return {
    serialNumber: card.passSerial,
    description: CARD_MESSAGES[locale].passDescription,
    barcodeUrl: cardUrl,
    primaryFields: [{ key: 'name', value: card.name }],
    secondaryFields: buildFields(['role', 'company']),
    backFields: [...buildFields(['phone', 'email', 'website']), { key: 'link', label: labels.link, value: cardUrl }],
  };
}

/** The browser that opens the pass sends no Bearer header, so the URL carries its own token. */
export async function createPassUrl(
  { config, database, passSigner, getCurrentTime }: Dependencies,
  ownerId: string,
): Promise<string> {
  if (!passSigner) throw new HttpError('not_found', 'No wallet certificate is configured');
  await getOwnCard(database, ownerId);

  const token = generateToken();
  const expiresAt = addMinutes(getCurrentTime(), TOKEN_LIFETIME_MINUTES);
  await database.insert(walletPassTokens).values({ tokenHash: hashToken(token), ownerId, expiresAt });
  return `${config.publicUrl}${PASS_PATH}?token=${token}`;
}

/**
 * Resolves to undefined for an unknown or expired token.
 * A token is reusable until it expires, because a browser can hand the URL to a download manager that fetches it again.
 */
export async function buildPass(
  { config, database, passSigner, getCurrentTime }: Dependencies,
  token: string,
): Promise<Buffer | undefined> {
  const ownerId = await findPassTokenOwner(database, hashToken(token), getCurrentTime());
  if (!ownerId) return undefined;

  const card = await getOwnCard(database, ownerId);
  const { locale } = await getAccount(database, ownerId);
  return passSigner?.signPass(buildPassContent(card, locale, config.publicUrl + getCardPath(card)));
}
