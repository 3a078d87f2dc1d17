import { definePhrases, PhraseTable } from '../text/PhraseTable';

export const HONORIFICS = definePhrases(`
  mr, mrs, ms, mx, miss, mister, dr, doctor, prof, professor, sir, dame, lady, lord, rev, herr, herrn, frau, hr.
  fr., doktor, professorin, med., dipl., ing., dipl.-ing., mag.`);

export const NAME_PARTICLES = definePhrases(`
  van, von, der, den, de, del, della, di, da, dos, das, do, du, la, le, ten, ter, zu, al, el, bin, bint, ibn, abu
  st., v., ó, mac, af, av, los, las, ap, ní, nic, binti, binte, dal, dei, delle, op, te`);

/** Particles that are also German prepositions or articles: "Jana von Deichlicht" may name her company. */
export const AMBIGUOUS_PARTICLES = definePhrases('von, zu, der, den, das, da, do, du, bin');

/** In dictated text, a surname follows these as it follows a second given name: "jaspreet kaur dhillon". */
export const MIDDLE_NAMES = definePhrases(`
  kaur, singh, kumar, devi, thi, ho, woo, jin, min, hee, soo, yeon, hyun, jae, hoon, wei, ming, xin, hui, jie, yi
  lin`);

export const NAME_SUFFIXES = definePhrases('jr., sr., ii, iii');

/** What the words before a name say about it. */
export const CUES_BEFORE_NAME = new PhraseTable({
  contact: `
    interviewed, visited, phoned, rang, emailed, texted, messaged, thanked, hosted, helped, met, meet, meeting, saw
    see, seeing, talk|speak to, friend, colleague, boss, neighbour, neighbor, cousin, re, about, with, w/
    ran|bumped into, spoke|talked|talking|speaking|chatted|chatting to, next to, beside, called
    this woman|guy|lady|man|girl|bloke|chap, named, note that, contact is, kontakt zu, that|this|it was|is
    das war|ist, name is|'s|was, introduced|intro me to, intro 'd me to, introduced to, got to know, contact
    remember that, mit, neben, nachbar, nachbarin, kollege, kollegin, freund, freundin, traf, namens, heißt, kontakt
    treffen, habe|hab ich, hat mir|mich`,
  referrer: `
    via, through, introduced|referred|recommended|connected by, intro 'd by, to meet, thanks to
    friend|colleague|boss|cousin of, husband, wife, über, durch, dank, empfehlung von
    freund|freundin|kollege|kollegin von, empfohlen von`,
  organization: `
    at, @, in, from, of, for, near, works|working with, bei, beim, aus, von, vom, im, am, nach, auf, zum, zur, für
    at|in|from|of|on the, auf|in|bei|von|an der|dem, company|startup|firm|agency called`,
});

/** What the words after a name say about it. */
export const CUES_AFTER_NAME = new PhraseTable({
  contact: 'getroffen, kennengelernt, kennen gelernt, gesprochen, telefoniert, vorgestellt, wiedergesehen, begegnet',
  referrer: `
    introduced, intro 'd, connected me|us, put me, referred, said i should, meinte ich soll`,
  /** These are as often followed by a thing as by another person. */
  possibleReferrer: 'recommended, brought, suggested, told me about, mentioned her|his|a, hat mir|mich|uns',
});

/** Words that open a note before its content. */
export const NOTE_OPENERS = definePhrases(`
  note to self, voice note, let 's see, er, quick one|note, nb, fyi, update, kurz notiert, und zwar, note
  new contact, and, today, yesterday, :, notiert, notiz, neuer kontakt, heute, gestern, und`);

/** An unknown word with one of these endings is a verb or a common noun, not a given name. */
export const NON_NAME_ENDINGS =
  'ing ted ked ned ped sed wed red led ied ded hed ced ged tion ment ness ally ers ors ists ics ung ungen keit heit iert lich isch'.split(
    ' ',
  );
