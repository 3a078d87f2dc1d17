import { definePhrases, PhraseTable } from '../text/PhraseTable';

export const HONORIFICS = definePhrases(`
  mr, mrs, ms, mx, miss, mister, dr, doctor, prof, professor, sir, dame, rev, herr, herrn, frau, hr., fr., doktor
  professorin, med., dipl., ing., dipl.-ing., mag.`);

export const NAME_PARTICLES = definePhrases(`
  van, von, der, den, de, del, della, di, da, dos, das, do, du, la, le, ten, ter, zu, al, el, bin, bint, ibn, abu, st.`);

/** Particles that are also German prepositions or articles: "Jana von Deichlicht" may name her company. */
export const AMBIGUOUS_PARTICLES = definePhrases('von, zu, der, den, das, da, do, du, bin');

export const NAME_SUFFIXES = definePhrases('jr., sr., ii, iii');

/** What the words before a name say about it. */
export const CUES_BEFORE_NAME = new PhraseTable({
  contact: `
    met, meet, saw, with, w/, ran|bumped into, spoke|talked|talking|speaking|chatted|chatting to, next to, beside, called
    named, name is|'s|was, introduced|intro me to, intro 'd me to, introduced to, got to know, contact, remember that
    mit, neben, traf, namens, heißt, kontakt, treffen, habe|hab ich, hat mir|mich`,
  referrer: `
    via, through, by, thanks to, friend|colleague|boss|cousin of, husband, wife, über, durch, dank, empfehlung von
    freund|freundin|kollege|kollegin von, empfohlen von`,
  organization: `
    at, @, in, from, of, for, near, works|working with, bei, beim, aus, von, vom, im, am, nach, auf, zum, zur, für
    at|in|from|of|on the, auf|in|bei|von|an der|dem, company|startup|firm|agency called`,
});

/** What the words after a name say about it. */
export const CUES_AFTER_NAME = new PhraseTable({
  contact: 'getroffen, kennengelernt, kennen gelernt, gesprochen, telefoniert, vorgestellt, wiedergesehen, begegnet',
  referrer: `
    introduced, intro 'd, connected me|us, put me, referred, recommended, brought, hat mir|mich|uns
    's friend|colleague|boss|party|wedding|dinner|cousin|neighbour|neighbor|place|event|office|co-founder|cofounder`,
});

/** Words that open a note before its content. */
export const NOTE_OPENERS = definePhrases(`
  note to self, quick one|note, note, new contact, so, okay, ok, right, yeah, well, alright, oh, just, and, today
  kurze notiz, notiz, notiz an mich, neuer kontakt, also, ja, na, genau, heute, gestern, gerade, eben`);
