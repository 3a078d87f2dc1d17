import { definePhrases, PhraseTable } from '../text/PhraseTable';

const SEEK_CUES = `
  looking|searching|hunting|asking|shopping|scouting for, looks|searches|asks|asked for, looking to|4|at, lf, iso
  looking around for, seeks, seeking, seek, needs, need, needing, requires, wants, want, wanting, wanted to|a|an|some, in need|search of
  is|are|'s|'re after, on the lookout|hunt for, in the market for, could use, could really use, could do with
  would|'d love|like|appreciate|welcome, would|'d really|also love|like|appreciate, hoping to|for, hopes to|for
  trying to, tries to, keen to|on, eager to, desperate for|to, interested in, open to|for, struggling to|with
  struggles to|with, cant|cannot find, cant seem to find, hiring, recruiting, raising, fundraising, 
  exploring, sourcing, short of|on, does|do need|want, taking on, has no idea how, doesnt know how, 's|is ready for, is|'s dying to, is|'s itching to, would|'d be grateful for
  has|having trouble, asked if|whether i know|knew, asked me for, is|'s missing, plans|planning to hire|buy|raise|rent
  sucht, suchen, suche, su., braucht, brauchen, brauche, bräuchte, bräuchten, benötigt, benötigen, auf der suche
  möchte, möchten, will gern|gerne, wünscht sich, hätte gern|gerne, würde gern|gerne, interessiert sich für
  hat interesse an, interesse an, offen für, findet kein|keine|keinen, hält ausschau nach, ihm|ihr|ihnen fehlt|fehlen
  würde sich über, nimmt noch, hat bedarf an, bedarf, freut sich über, fragt|fragte nach`;

const OFFER_CUES = `
  offers, offer, offering, offered, can|could help, provides, providing, can, could, happy|glad|willing|able|ready to, available for|as|to
  does, sells, selling, they back|build|make|sell|run|provide|produce|supply|help|fund|invest|design|do
  builds, makes, designs, develops, teaches, trains, coaches, mentors, advises, consults, helps, writes
  invests, investing in, angel invests, organises, organizes, hosts, produces, manufactures, supplies, imports
  exports, repairs, fixes, restores, installs, translates, edits, shoots, films, bakes, cooks, caters, paints, creates
  rents out, renting out, lets out, subletting, sublets, lends, gives, giving away, delivers, handles, plans
  tutors, reviews, audits, prints, grows, brews, roasts, renovates, finances, funds, places, connects, sets up, supports
  specialises|specializes|specialising|specializing|specialised|specialized in, expert in|on|for, expertise in
  experienced in|with, good|great at|with, knows, has experience|contacts|connections|access|capacity|space|room
  has|got a spare|free, has|got spare, 's|has got, volunteered to, is|'s offering, well connected, well-connected
  bietet, bieten, biete, kann, könnte, macht, gibt, baut, verkauft, vermietet, verleiht, entwickelt, berät, hilft, unterstützt
  unterrichtet, investiert, organisiert, produziert, liefert, repariert, übersetzt, schreibt, gestaltet, programmiert
  fotografiert, coacht, vermittelt, erstellt, betreut, plant, installiert, restauriert, fertigt, dreht, backt, kocht
  veranstaltet, importiert, finanziert, schult, trainiert, saniert, übernimmt, prüft, druckt, anbietet, kennt
  kennt sich, spezialisiert auf, experte|expertin für|in, hat erfahrung|kontakte|kapazitäten|platz, hat gute kontakte
  hat angeboten`;

/** The phrase that opens a clause decides the clause's kind. */
export const CLAUSE_CUES = new PhraseTable({
  seek: SEEK_CUES,
  trailingSeek: 'needed, required, hunting, gesucht, interessiert, wanted',
  offer: OFFER_CUES,
  residence: `
    lives, live, living, resides, based, located, settled, home is|in, home town, hometown, home city, city :
    wohnt, wohnen, lebt, leben, wohnhaft, wohnort, sitzt, ansässig, zu hause, zuhause, daheim`,
  relocation: 'moved, moving, moves, relocated, relocating, zieht, zog, gezogen, umgezogen',
  origin: 'originally, grew up, born in, raised in, ursprünglich, aufgewachsen, geboren in, stammt, gebürtig',
  family: `
    family, fam, folks, parents, mother, mum, mom, father, dad, kids, children, son, sons, daughter, daughters, wife
    husband, sister, sisters, brother, brothers, siblings, relatives, grandparents, in-laws, girlfriend, boyfriend
    his|her partner, familie, eltern, mutter, vater, kinder, sohn, tochter, schwester, bruder, geschwister, verwandte
    verwandtschaft, großeltern, schwiegereltern, seine frau|freundin, ihr mann|freund`,
  employer: `
    works|working|work at|for|with|@, teaches|lectures at, employed at|by, joined, founded, co-founded, cofounded
    company|firm|startup|agency is called, company|firm|startup|agency called, his|her company|firm|startup|agency
    arbeitet bei|beim|für|an|am|im, angestellt bei, lehrt an, gründete, firma, seine|ihre firma|agentur
    company :, 's company|firm|startup|agency, his|her team|job at, sein|ihr startup|unternehmen`,
  identity: 'works|working|work as|in, arbeitet, tätig als, von beruf',
  past: `
    used to, former, formerly, previously, ex, already found|has|hired|got, found|hired a|an|one, was looking for
    früher, ehemals, ehemalige, ehemaliger, vorher, hat schon|bereits`,
  contactSubject: 'he, she, they, who, hes, shes, theyre, er, sie, der|die ist|hat|war|will',
  ownerSubject: 'i, we, ich, wir',
  contrast: 'sondern, but rather, instead',
  aside: `
    but, because, since, although, didnt catch|get, forgot, so that's, said, says
    mentioned, loves, likes, enjoys, plays, hiring freeze, business partner, happy|glad to have|meet|see|hear, kein bedarf, nice|great|lovely|good guy|chat|conversation|person|woman
    speaks, thinks, seems, remembers, misses, hates, prefers, wears, drinks, eats, collects, travels, goes, comes, gets
    takes, keeps, starts, leaves, spends, feels, sounds, looks, reads, watches, follows, visits, flies, drives, cycles
    aber, weil, obwohl, mag, liebt, spielt, meinte, sagte, erzählte`,
});

export const AVAILABILITY_WORDS = definePhrases(`
  spare, free, available, vacant, empty, unused, extra, to sublet|rent|let|lend|sell|share|give, for rent|sale|hire
  contacts, connections, network, experience, capacity, he|she rents|lends|lets
  frei, freie, freien, freies, übrig, abzugeben, zu vermieten|verkaufen|vergeben|verleihen, kontakte, erfahrung
  netzwerk, kapazität, kapazitäten`);

/** Verbs that state a need only together with a later marker: "has desks to sublet", "stellt Fahrer ein". */
export const SPLIT_CUES = [
  { kind: 'offer', verbs: definePhrases('has, have, hat, hätte'), markers: AVAILABILITY_WORDS },
  { kind: 'seek', verbs: definePhrases('stellt, stellen'), markers: definePhrases('ein') },
  {
    kind: 'seek',
    verbs: definePhrases('will, wollen'),
    markers: definePhrases(
      'kennenlernen, finden, einstellen, kaufen, mieten, lernen, gründen, expandieren, wechseln, exportieren, eröffnen, aufbauen, wachsen, umziehen',
    ),
  },
] as const;

/** These take a company ("runs Palmline"), a department ("runs sales at Palmline") or a trade ("runs a bakery"). */
export const MANAGEMENT_VERBS = definePhrases('runs, leads, heads, heads up, manages, owns, leitet, führt, betreibt');

/** Someone who seeks these in a city works there. */
export const CUSTOMER_WORDS = definePhrases(`
  clients, customers, bookings, patients, students, pupils, gigs, projects, commissions, work, jobs, orders, assignments
  kunden, kundinnen, kundschaft, neukunden, firmenkunden, mandanten, mandate, aufträge, patienten, schüler, projekte
  klienten, buchungen`);
