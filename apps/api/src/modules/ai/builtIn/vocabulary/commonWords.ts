import { definePhrases } from '../text/PhraseTable';

/** Frequent words of notes that are never part of a name, beyond those of the other tables. */
export const COMMON_WORDS = definePhrases(`
  me, my, you, us, it, that, there, here, what, when, where, which, how, why, if, than, whose, whom, myself, one, lot
  lots, more, most, many, much, few, other, same, such, each, every, someone, somebody, something, anyone, everyone
  yesterday, earlier, later, ago, morning, afternoon, evening, soon, asap, time, finally, briefly, randomly, today
  meeting, chat, chatted, chatting, talk, talked, talking, spoke, speaking, conversation, coffee, tea, beer, video, quick
  caught, ran, bumped, sat, seated, stood, went, got, came, shared, visited, introduced, hung, grabbed, heard, learned
  turns, out, up, back, off, down, next, long, short, big, small, little, best, name, names, number, card, note, self
  guy, woman, man, lady, girl, bloke, chap, person, people, couple, friend, colleague, neighbour, neighbor, boss, client
  customer, stranger, team, company, firm, startup, business, agency, office, job, idea, thing, things, stuff, place
  freelance, freelancing, independent, self-employed, senior, junior, retired, managing, general, part-time, full-time
  works, worked, working, looking, searching, trying, hoping, going, getting, having, doing, thinking, selling, moving
  starting, building, started, sold, left, told, asked, gave, knew, thinks, seems, keen, happy, open, interested, hello
  hi, hey, thanks, sorry, wait, remember, save, record, update, fyi, promised, should, must, might, did, follow, remind
  sent, birthday, bday, born, deck, slides, proposal, contract, invoice, link, price, quote, report, details, info
  mir, mich, dir, uns, es, sich, man, wer, was, wie, wo, wann, dass, ob, wenn, da, dort, hier, mehr, sehr, viel, viele
  ganz, etwas, gestern, vorgestern, vorhin, neulich, letzte, letzten, abend, mittag, früh, später, bald, zufällig
  gespräch, telefonat, termin, kaffee, bier, essen, typ, typen, mann, dame, leute, freund, freundin, kollege, kollegin
  nachbar, nachbarin, kunde, kundin, namen, nummer, notiz, büro, unternehmen, agentur, kanzlei, praxis, laden, idee
  selbstständig, selbständig, selbstständige, selbstständiger, freiberuflich, freiberufliche, freiberuflicher, freie
  freier, kommt, will, soll, muss, stellt, findet, saß, geredet, gequatscht, unterhalten, nettes, tolles, gutes
  kurzes, spannendes, langes, hallo, danke, merk, merke, notiere, speichere, geburtstag, geboren, angebot, vertrag
  unterlagen, rechnung, präsentation, folien, tisch, vergessen, versprochen, erinnere, endlich, zusammen`);
