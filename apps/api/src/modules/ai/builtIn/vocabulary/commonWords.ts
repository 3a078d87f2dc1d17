import { definePhrases } from '../text/PhraseTable';

/** Frequent nouns of notes and their modifiers. They are never part of a name, but can be sought or offered. */
export const COMMON_NOUNS = definePhrases(`
  accounts, address, advice, agenda, agency, article, boss, brief, brochure, budget, business, car, card, catalogue
  client, clients, company, contract, couple, customer, customers, cv, deck, demo, details, document, documents
  draft, feedback, file, files, firm, flat, flowers, form, funding, gift, help, house, idea, info, intro, investors
  invite, invoice, job, link, list, money, notes, number, office, partner, partners, payment, people, photo, photos
  pitch, place, podcast, portfolio, present, presentation, price, prices, pricing, project, proposal, quote, recipe
  report, resume, sample, samples, slides, space, staff, startup, stuff, summary, table, team, thing, things, ticket
  tickets, video, website, freelance, independent, self-employed, senior, junior, retired, managing, general
  part-time, full-time, big, small, adresse, agentur, angebot, antrag, artikel, bericht, büro, entwurf, folien
  fotos, geschenk, hilfe, idee, kanzlei, kunde, kunden, kundin, laden, leute, muster, nummer, praxis, präsentation
  preisliste, projekt, rechnung, termin, tisch, unterlagen, unternehmen, vertrag, wohnung, selbstständig
  selbständig, selbstständige, selbstständiger, freiberuflich, freiberufliche, freiberuflicher, freie, freier`);

/** Other frequent words of notes that are never part of a name, beyond those of the cue and grammar tables. */
export const COMMON_WORDS = definePhrases(`
  let, here, what, when, where, which, how, why, if, than, whose, whom, lot, lots, more, most, many, much, few
  other, same, such, each, every, someone, somebody, something, anyone, everyone, yesterday, earlier, later, ago
  morning, afternoon, evening, soon, asap, time, finally, briefly, randomly, chat, chatted, chatting, talk, talked
  talking, spoke, speaking, conversation, coffee, tea, beer, quick, caught, ran, bumped, sat, seated, stood, went
  got, came, shared, visited, hung, grabbed, heard, learned, enjoyed, turns, out, up, back, off, down, long, short
  little, best, name, names, note, self, guy, woman, man, lady, girl, bloke, chap, person, stranger, works, worked
  working, looking, searching, trying, hoping, going, getting, having, doing, thinking, starting, building, leaving
  started, sold, left, told, asked, gave, knew, keen, happy, open, interested, hello, hi, hey, thanks, sorry, wait
  remember, save, record, fyi, promised, should, must, might, did, follow, sent, birthday, bday, born, forget, tel
  mobile, pleasure, possible, potential, important, urgent, hot, dir, wer, wie, wo, wann, dass, ob, wenn, da, hier
  mehr, sehr, viel, viele, ganz, gestern, vorgestern, vorhin, neulich, letzte, letzten, abend, mittag, früh, später
  bald, zufällig, gespräch, telefonat, kaffee, bier, essen, typ, typen, mann, dame, freund, freundin, kollege
  kollegin, nachbar, nachbarin, namen, notiz, kommt, soll, muss, stellt, findet, saß, geredet, gequatscht
  unterhalten, nettes, tolles, gutes, kurzes, spannendes, langes, hallo, danke, merk, merke, notiere, speichere, phd
  mba, msc, zwar, nb, mtg, update, denk, denke, dran, daran, deadline, frist, geburtstag, geboren, vergessen
  versprochen, erinnere, endlich, zusammen, weiß`);
