import { definePhrases, PhraseTable } from '../text/PhraseTable';

/** Phrases that state a task wherever they occur. */
export const TASK_PHRASES = new PhraseTable({
  followUp: `
    follow up, follow-up, followup, f/u, f/up, fup, check in with|on, check back, touch base, circle back, try again, reach out
    get back to, get in touch, drop him|her|them a line|note|message, wv, wvl., wiedervorlage`,
  call: `
    give him|her|them a call|ring|buzz|bell, call|ring|phone back, callback, cb, schedule|book|arrange a call, set up a call
    rückruf`,
});

/** Verbs that state a task only as an instruction: "book a table", but not "a book about tables". */
export const TASK_VERBS = new PhraseTable({
  followUp:
    'ping, chase, nudge, contact, text, message, reconnect, check in, catch up, write to, chase up, revisit, remind, melde, meld, reply, respond, fu',
  call: 'call, ring, phone, ruf, rufe',
  send: 'send, email, e-mail, mail, forward, pass on|along, share, resend, post, ship, dm, schick, schicke, sende',
  other: `
    book, reserve, buy, get, order, invite, introduce, intro, connect, schedule, arrange, set up, prepare, bring, return
    ask, thank, congratulate, review, read, write, draft, check, look up|into, pick up, find, meet, visit, pay, sign, add
    organise, organize, owe, wish, give, lend, recommend, confirm, pick|drop|look|set it|them|him|her, talk|speak to, nominate, cancel, renew, submit, finish
    update, collect, plan, register, sign up, mention, show, offer to, let him|her|them know, sort out, research, try, make, put, take, tell, grab, drop, drop off, shoot, print`,
});

/** The object decides the kind of a general verb: "give Tom a call", "drop her an email". */
export const TASK_OBJECTS = new PhraseTable({
  followUp: 'a line|note|message|text|nudge, follow-up',
  call: 'a call|ring|buzz|bell, a phone|video call, telefonat, anruf',
  send: 'an email|e-mail, a mail, eine mail|e-mail',
});

/** In shorthand, one of these and a deadline are a task: "coffee next week", "Angebot bis Freitag". */
export const TASK_NOUNS = new PhraseTable({
  call: 'anruf, telefonat',
  send: 'proposal, quote, deck, invoice, contract, angebot, rechnung, vertrag, unterlagen',
  other: 'coffee, lunch, dinner, drinks, meeting, demo, kaffee, mittagessen, termin, treffen',
});

export const FUTURE_MARKERS = definePhrases(`
  by, before, due, next, nxt, in, tomorrow, tmrw, bis, nächste|nächsten, morgen, übermorgen`);

/** German infinitives, which end their instruction: "am Freitag anrufen". */
export const CLAUSE_FINAL_TASK_VERBS = new PhraseTable({
  followUp: `
    nachfassen, nachzufassen, nachhaken, nachzuhaken, nachfragen, nachzufragen, melden, kontaktieren, anschreiben
    anpingen, antworten, zurückmelden, kontakt aufnehmen`,
  call: 'anrufen, anzurufen, zurückrufen, zurückzurufen, telefonieren, durchklingeln, anklingeln',
  send: `
    schicken, zuschicken, zuzuschicken, senden, zusenden, zuzusenden, mailen, weiterleiten, weiterzuleiten, rüberschicken
    nachreichen, rausschicken, zumailen, übermitteln, weitergeben, durchgeben, nachsenden, zurückschicken, rübermailen
    verschicken, zukommen lassen, mail schreiben, e-mail schreiben`,
  other: `
    reservieren, buchen, absagen, zusagen, bestätigen, anmelden, danken, empfehlen, klären, bezahlen, besuchen
    einladen, einzuladen, besorgen, bestellen, vorbereiten, vorzubereiten, mitbringen, mitzubringen
    zurückgeben, gratulieren, vereinbaren, ausmachen, vorstellen, vorzustellen, raussuchen, abholen, bedanken, vernetzen
    kaufen, organisieren, unterschreiben, überweisen, prüfen, lesen, fragen, zurückbringen, eintragen, machen, schreiben`,
});

/** The owner's commitment: whatever follows is a task. */
export const COMMITMENTS = definePhrases(`
  remind me, reminder, todo, to-do, task, next step, action item, dont forget to, remember to, make sure to, note to self to
  i should|must|will|'ll|owe|gotta, i need|have|promised|want|ought|agreed|plan to, i 've got to, i promised, promised to
  i said i 'd|would|'ll|will, told him|her|them i 'd|would|'ll|will, i 'm|am going|supposed|meant|due to
  i 'm gonna, i 'd better, i 'd like to, i 'll have|need to, make a note to, set a reminder, said i 'd|would, owe him|her|them
  asked|wants|expects me to, would|'d like me to, bat mich, i need to remember to, i offered to
  erinnere|erinner mich, erinnerung, aufgabe, nicht vergessen, ich soll|muss|sollte|werde|wollte|will
  soll|muss|sollte|werde ich, ich habe|hab versprochen, habe|hab ihm|ihr versprochen`);

/** These make an instruction of a following verb unless the contact is their subject. */
export const OBLIGATIONS = definePhrases(`
  need|have|got|ought to, should, must, will, gotta, to do, let 's, muss, soll, sollte`);

/** "sich melden" and "sich bedanken" take "mich" although the owner acts. */
export const REFLEXIVE_TASK_VERBS = definePhrases('melden, melde, meld, zurückmelden, bedanken');
