import { definePhrases, PhraseTable } from '../text/PhraseTable';

/** Phrases that state a task wherever they occur. */
export const TASK_PHRASES = new PhraseTable({
  followUp: `
    follow up, follow-up, followup, f/u, f/up, fup, check in with|on, check back, touch base, circle back, try again
    try him|her|them again, chk in|back, reach out, get back to, get in touch, get back in touch
    keep|stay in touch with him|her, follow back up, check up on, loop back, i 'm|am following up
    speak|talk|chat again, worth following|checking|catching up|in, worth reaching out, follow him|her|them up
    nachf., drop him|her|them a line|note|message, wv, wvl., wiedervorlage`,
  call: `
    give him|her|them a call|ring|buzz|bell, call|ring|phone back, callback, cb, schedule|book|arrange a call
    set up a call, have a call, i 'm|am calling|ringing|phoning, c/b, follow-up|followup call, follow up call
    call scheduled|booked|planned, worth calling|ringing|phoning, worth a call, return his|her|their call
    to be called, facetime, rückruf, tel am|morgen, rr, 📞, ☎`,
  send: `i 'm|am sending|emailing|mailing|forwarding`,
});

/** Verbs that state a task only as an instruction: "book a table", but not "a book about tables". */
export const TASK_VERBS = new PhraseTable({
  followUp: `
    ping, chase, nudge, contact, text, message, reconnect, let him|her|them know, dm, whatsapp, msg, txt, sms, poke
    bump, hak, hake, fasse, schreib, schreibe, kontaktiere, antworte, check on, check in, catch up, write to
    chase up, revisit, remind, melde, meld, reply, respond, fu`,
  call: 'call, ring, phone, ruf, rufe',
  send: `
    send, email, e-mail, mail, forward, pass on|along, share, resend, post, ship, fax, submit, fwd, schick, schicke
    sende, maile, leite`,
  other: `
    book, rebook, reschedule, transfer, apply, download, reserve, buy, get, order, invite, introduce, intro, connect
    schedule, arrange, set up, prepare, bring, return, ask, thank, congratulate, review, read, write, draft, check
    look up|into, pick up, find, meet, visit, pay, sign, add, organise, organize, owe, wish, give, lend, recommend
    confirm, pick|drop|look|set it|them|him|her, talk|speak to, nominate, cancel, renew, finish, promised, prep, fix
    remind him|her to, pencil in, source, approve, edit, go over|through, think about, update, collect, plan
    register, sign up, mention, show, offer to, sort out, research, try, make, put, take, tell, grab, drop, drop off
    shoot, print, frag, frage, bringe, buche, besorge, lade, kümmere, bestelle, reserviere, bereite, prüfe`,
});

/** The object decides the kind of a general verb: "give Tom a call", "drop her an email". */
export const TASK_OBJECTS = new PhraseTable({
  followUp: `
    a line|note|message|text|nudge, a quick|short line|note|message|text, follow-up, mal|noch|nochmal nach`,
  call: 'a call|ring|buzz|bell, a quick|short|brief call|ring|buzz, a phone|video call, telefonat, anruf',
  send: 'an email|e-mail, a quick|short email|e-mail, a mail, eine mail|e-mail',
});

/** What people send each other. */
const DOCUMENT_LIST = `
  proposal, quote, deck, invoice, contract, slides, cv, resume, link, links, list, details, info, brochure, pricing
  prices, nda, draft, report, article, photos, pictures, notes, agenda, estimate, offer, portfolio, recipe, address
  number, numbers, figures, paperwork, documents, docs, file, files, pdf, template, summary, one-pager, case study
  samples, catalogue, results, plan, plans, menu, form, forms, memo, brief, paper, copy, rates, receipt, specs
  spreadsheet, checklist, video, angebot, rechnung, vertrag, unterlagen, konzept, folien, preisliste, lebenslauf
  entwurf, fotos, infos, exposé, kostenvoranschlag`;

export const DOCUMENTS = definePhrases(DOCUMENT_LIST);

/** With a document as their object, these mean "send": "get the contract to him", "I owe her the slides". */
export const TRANSFER_VERBS = definePhrases(
  'get, give, owe, promised, shoot, ping, text, dm, whatsapp, message, fire, versprochen',
);

/** In shorthand, one of these and a deadline are a task: "coffee next week", "Angebot bis Freitag". */
export const TASK_NOUNS = new PhraseTable({
  followUp: 'message, catch-up, check-in, nachricht, rückmeldung',
  call: 'call, anruf, telefonat',
  send: `${DOCUMENT_LIST}, email, e-mail, mail, note, card`,
  other:
    'intro, introduction, gift, ticket, tickets, tix, table, flowers, feedback, payment, coffee, lunch, dinner, drinks, meeting, demo, kaffee, mittagessen, termin, treffen',
});

/** Without one of these, a weekday after a noun may be past: "coffee Monday". */
export const FUTURE_MARKERS = definePhrases(`
  by, before, due, next, nxt, in, tomorrow, tmrw, bis, nächste|nächsten, morgen, übermorgen`);

/** German infinitives, which end their instruction: "am Freitag anrufen". */
export const CLAUSE_FINAL_TASK_VERBS = new PhraseTable({
  followUp: `
    nachfassen, nachhaken, nachfragen, melden, kontaktieren, anschreiben, anpingen, antworten, nachhören, erkundigen
    erinnern, zurückschreiben, nachricht schreiben, nachtelefonieren, zurückmelden, kontakt aufnehmen`,
  call: 'anrufen, zurückrufen, telefonieren, durchklingeln, durchrufen, rückrufen, zurückgerufen|angerufen werden, anklingeln',
  send: `
    schicken, zuschicken, senden, zusenden, mailen, weiterleiten, rüberschicken, nachreichen, rausschicken, zumailen
    übermitteln, weitergeben, durchgeben, nachsenden, zurückschicken, rübermailen, verschicken, zukommen lassen
    mail schreiben, e-mail schreiben`,
  other: `
    reservieren, buchen, absagen, zusagen, bestätigen, anmelden, danken, empfehlen, klären, bezahlen, besuchen
    einladen, besorgen, bestellen, vorbereiten, mitbringen, zurückgeben, gratulieren, vereinbaren, ausmachen
    vorstellen, raussuchen, abholen, bedanken, vernetzen, kaufen, organisieren, unterschreiben, überweisen, prüfen
    lesen, fragen, zurückbringen, eintragen, herstellen, einreichen, beantragen, kündigen, verlängern, ausfüllen
    drucken, vorbeibringen, zurückzahlen, erstellen, fertigmachen, abgeben, planen, ansehen, anschauen, durchsehen
    machen, schreiben`,
});

/** The owner's commitment: whatever follows is a task. */
export const COMMITMENTS = definePhrases(`
  remind me, reminder, add|set|create a reminder|task|todo, expecting|expects my|our, waiting for|on my|our
  wartet auf mein|meine|meinen, todo, to-do, task, next step, action item, dont forget to, dont let me forget
  mustnt forget, must not forget, said to, told me to, remember to, make sure to|i, put a reminder|note in
  for me to, note to self to, i should|must|will|'ll|gotta|shall, if|whether i could|can|would, id better, im gonna
  im going to, ill, i wanna, i need|have|promised|want|ought|agreed|plan to, i 've got to
  promised him|her|them i 'd|would|'ll, i said i 'd|would|'ll|will, told him|her|them i 'd|would|'ll|will
  i 'm|am going|supposed|meant|due to, i 'm gonna, i 'm|am to, i 'd better, i 'd like to, i 'll have|need to
  make a note to, said i 'd|would, asked|wants|expects me to, would|'d like me to, bat mich, i need to remember to
  i offered to, agreed|promised i 'd|would|'ll, agreed that i 'd|would|'ll, said that i 'd|would|'ll
  need to remember to, erinnere|erinner mich, erinnerung, aufgabe, denk|denke dran|daran, dran|daran denken, zu tun
  ich möchte|müsste, hab|habe versprochen|zugesagt, nicht vergessen, ich soll|muss|sollte|werde|wollte|will
  soll|muss|sollte|werde ich, ich habe|hab versprochen`);

/** A commitment without a subject is the owner's, unless the contact is named directly before it. */
export const PROMISES = definePhrases(`
  promised to, habe|hab ihm|ihr versprochen`);

/** These make an instruction of a following verb unless the contact is their subject. */
export const OBLIGATIONS = definePhrases(`
  need|have|got|ought to, should, must, will, might, gotta, to do, let 's|me, remember to, time to, best to, gonna
  going to, planning to, agreed to, muss, soll, sollte`);

/** "sich melden" and "sich bedanken" take "mich" although the owner acts. */
export const REFLEXIVE_TASK_VERBS = definePhrases('melden, melde, meld, zurückmelden, bedanken');

/** Without a subject, these state the owner's plan: "will call on Friday". */
export const FUTURE_MODALS = definePhrases('will, may, might');

/** The subject of these is the one who acts: "sie will morgen anrufen". */
export const GERMAN_MODALS = definePhrases('muss, müsste, soll, sollte, will, wollte, wird, möchte');

/** The infinitive after these and a comma is the contact's: "sie hat versprochen, morgen anzurufen". */
export const CONTACT_PROMISES = definePhrases(
  'hat versprochen|zugesagt|angeboten|vor, hat mir versprochen|zugesagt|angeboten',
);

/** These act for the contact: "her office will call". */
export const CONTACT_STAFF = definePhrases(`
  his|her|their team|office|assistant|secretary|pa|colleague|lawyer|people|company, sein|ihr büro|team`);

/** General verbs whose object is a person. */
export const PERSON_VERBS = definePhrases('tell, ask, thank, congratulate, wish, invite, introduce, visit, meet');
