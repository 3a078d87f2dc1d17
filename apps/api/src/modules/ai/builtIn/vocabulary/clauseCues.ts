import { definePhrases, PhraseTable } from '../text/PhraseTable';

const SEEK_CUES = `
  looking|searching|hunting|asking|shopping|scouting for, looks|searches|asks|asked for, looking to|4|at, lf, iso
  looking around for, seeks, seeking, seek, needs, need, needing, requires, wants, want, wanting, wanted, in need|search of
  is|are|'s|'re after, on the lookout|hunt for, in the market for, could use, could really use, could do with
  would|'d love|like|appreciate|welcome, would|'d really|also love|like|appreciate, hoping to|for, hopes to|for
  trying to, tries to, keen to|on, eager to, desperate for|to, interested in, open to|for, struggling to|with
  struggles to|with, cant|cannot find, cant seem to find, hiring, recruiting, raising, fundraising, is|'s short of|on
  has|having trouble, asked if|whether i know|knew, asked me for, is|'s missing, plans|planning to hire|buy|raise|rent
  sucht, suchen, suche, su., braucht, brauchen, brauche, bräuchte, bräuchten, benötigt, benötigen, auf der suche
  möchte, möchten, will gern|gerne, wünscht sich, hätte gern|gerne, würde gern|gerne, interessiert sich für
  hat interesse an, interesse an, offen für, findet kein|keine|keinen, hält ausschau nach, ihm|ihr|ihnen fehlt|fehlen
  hat bedarf an, bedarf, freut sich über, fragt|fragte nach`;

const OFFER_CUES = `
  offers, offer, offering, offered, provides, providing, can, could, happy|glad|willing|able|ready to, available for|as|to
  does, sells, builds, makes, designs, develops, teaches, trains, coaches, mentors, advises, consults, helps, writes
  invests, investing in, angel invests, runs, organises, organizes, hosts, leads, produces, manufactures, supplies, imports
  exports, repairs, fixes, restores, installs, translates, edits, shoots, films, bakes, cooks, caters, paints, creates
  rents out, renting out, lets out, subletting, sublets, lends, gives, giving away, delivers, handles, manages, plans
  tutors, reviews, audits, prints, grows, brews, roasts, renovates, finances, funds, places, connects, sets up, supports
  specialises|specializes|specialising|specializing|specialised|specialized in, expert in|on|for, expertise in
  experienced in|with, good|great at|with, knows, has experience|contacts|connections|access|capacity|space|room
  has|got a spare|free, has|got spare, 's|has got, volunteered to, is|'s offering, well connected, well-connected
  bietet, bieten, kann, könnte, macht, gibt, baut, verkauft, vermietet, verleiht, entwickelt, berät, hilft, unterstützt
  unterrichtet, investiert, organisiert, produziert, liefert, repariert, übersetzt, schreibt, gestaltet, programmiert
  fotografiert, coacht, vermittelt, erstellt, betreut, plant, installiert, restauriert, fertigt, dreht, backt, kocht
  veranstaltet, betreibt, importiert, finanziert, schult, trainiert, saniert, übernimmt, prüft, druckt, anbietet, kennt
  kennt sich, spezialisiert auf, experte|expertin für|in, hat erfahrung|kontakte|kapazitäten|platz, hat gute kontakte
  hat angeboten`;

/** The phrase that opens a clause decides the clause's kind. */
export const CLAUSE_CUES = new PhraseTable({
  seek: SEEK_CUES,
  offer: OFFER_CUES,
  residence: `
    lives, live, living, resides, based, located, settled, home is|in, home town, hometown, home city, city
    wohnt, wohnen, lebt, leben, wohnhaft, wohnort, sitzt, ansässig, zu hause, zuhause, daheim`,
  relocation: 'moved, moving, moves, relocated, relocating, zieht, zog, gezogen, umgezogen',
  origin: 'originally, grew up, born in, raised in, ursprünglich, aufgewachsen, geboren in, stammt, gebürtig',
  family: `
    family, fam, folks, parents, mother, mum, mom, father, dad, kids, children, son, sons, daughter, daughters, wife
    husband, sister, sisters, brother, brothers, siblings, relatives, grandparents, in-laws, girlfriend, boyfriend
    his|her partner, familie, eltern, mutter, vater, kinder, sohn, tochter, schwester, bruder, geschwister, verwandte
    verwandtschaft, großeltern, schwiegereltern, seine frau|freundin, ihr mann|freund`,
  employer: `
    works|working|work at|for|with|@, teaches|lectures at, employed at|by, joined, founded, co-founded, cofounded, owns
    company|firm|startup|agency is called, company|firm|startup|agency called, his|her company|firm|startup|agency
    arbeitet bei|beim|für|an|am|im, angestellt bei, lehrt an, leitet, führt, gründete, firma`,
  identity: 'works|working|work as|in, arbeitet, tätig als, von beruf',
  formerIdentity: 'used to, former, formerly, previously, ex, früher, ehemals, ehemalige, ehemaliger, vorher',
  contactSubject: 'he, she, they, who, hes, shes, theyre, er, sie, der|die ist|hat|war|will',
  ownerSubject: 'i, we, ich, wir',
  contrast: 'sondern, but rather, instead',
  aside: `
    but, because, since, although, didnt catch|get, forgot, already found|has|hired, found a|an|one, so that's, said, says
    mentioned, loves, likes, enjoys, plays, hiring freeze, nice|great|lovely|good guy|chat|conversation|person|woman
    aber, weil, obwohl, mag, liebt, spielt, meinte, sagte, erzählte`,
});

/** Between a subject and its verb, "will" is German for "wants" only before one of these infinitives. */
export const GERMAN_WISH_INFINITIVES = definePhrases(`
  kennenlernen, finden, einstellen, kaufen, mieten, lernen, gründen, expandieren, gewinnen, treffen, verkaufen, wechseln`);

/** "has …" or "hat …" with one of these words states an offer. */
export const AVAILABILITY_WORDS = definePhrases(`
  spare, free, available, vacant, empty, unused, extra, to sublet|rent|let|lend|sell|share|give, for rent|sale|hire
  contacts, connections, network, experience, capacity
  frei, freie, freien, freies, übrig, abzugeben, zu vermieten|verkaufen|vergeben|verleihen, kontakte, erfahrung
  netzwerk, kapazität, kapazitäten`);

export const POSSESSION_VERBS = definePhrases('has, have, hat, hätte');

/** Someone who seeks these in a city works there. */
export const CUSTOMER_WORDS = definePhrases(`
  clients, customers, bookings, patients, students, pupils, gigs, projects, commissions, work, jobs, orders, assignments
  kunden, kundinnen, kundschaft, neukunden, firmenkunden, mandanten, mandate, aufträge, patienten, schüler, projekte
  klienten, buchungen`);
