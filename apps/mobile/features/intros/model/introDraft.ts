import { getShortName } from '@/features/contacts/model/names';
import { i18n, type Locale } from '@/lib/i18n/i18n';
import { getNameKey } from '@/lib/search/folding';
import { getTopicLabel } from '@/lib/search/topics';

import type { Intro } from './intros';

export const DRAFT_MODES = ['both', 'askSeeker', 'askOfferer'] as const;
export type DraftMode = (typeof DRAFT_MODES)[number];

/** First names, unless they cannot tell the two people apart. */
export function getShortNames({ seeker, offerer }: Intro): { seeker: string; offerer: string } {
  const shortNames = { seeker: getShortName(seeker.name), offerer: getShortName(offerer.name) };
  const isAmbiguous = getNameKey(shortNames.seeker) === getNameKey(shortNames.offerer);
  return isAmbiguous ? { seeker: seeker.name, offerer: offerer.name } : shortNames;
}

/** Names the topic and quotes nothing: the notes are private, and this text goes to the people they describe. */
export function buildIntroDraft(intro: Intro, mode: DraftMode, ownerName: string, locale: Locale): string {
  return i18n
    .t(`intros:draft.${mode}`, {
      lng: locale,
      ...getShortNames(intro),
      offererFullName: intro.offerer.name,
      topic: getTopicLabel(intro.seek, locale),
      owner: getShortName(ownerName),
    })
    .trim();
}
