import { definePhrases, PhraseTable } from '../text/PhraseTable';

/**
 * The head word of a role. A `profession` is a service that others could use, so it counts as an offer; a `position`
 * does not. German words also match their feminine forms and the compounds that end in them.
 */
export const ROLE_NOUNS = new PhraseTable({
  position: `
    ceo, cfo, cto, coo, cmo, cio, cpo, cro, ciso, chro, md, gm, vp, svp, evp, pm, po, vice president, president, founder
    co-founder, cofounder, co founder, owner, co-owner, partner, director, head, lead, manager, chief, officer, chair
    chairman, chairwoman, executive, principal, associate, assistant, intern, student, candidate, professor, lecturer
    dean, board member, entrepreneur, supervisor, coordinator, administrator, rep, representative, buyer, mayor
    secretary, treasurer, postdoc, trainee, apprentice, headteacher, councillor, freelancer, judge, diplomat
    clerk, chaplain, landlord, landlady, trustee, librarian, politician, priest, pastor, veteran, co-ceo, rektor, dekan, abgeordnete, pfarrer
    gf, gfin, inh., ltr., mgr, dir, general counsel
    chief executive|operating|financial|revenue|medical|commercial|scientific|information officer
    geschäftsführer, gründer, inhaber, leiter, leitung, vorstand, vorsitzende, vorsitzender, direktor, chefin, richter
    prokurist, gesellschafter, referent, assistent, doktorand, praktikant, unternehmer, bürgermeister, einkäufer
    sachbearbeiter, mitarbeiter, eigentümer, betreiber, besitzer`,
  profession: `
    accountant, actor, actress, actuary, adviser, advisor, agent, analyst, angel, animator, appraiser, architect, artist
    attorney, auditor, author, babysitter, baker, banker, barber, barista, barrister, bartender, beekeeper, blacksmith
    blogger, bookkeeper, brewer, bricklayer, broker, builder, butcher, cabinetmaker, cameraman, carer, carpenter, caterer
    chef, childminder, chiropractor, choreographer, cinematographer, cleaner, coach, composer
    consultant, contractor, controller, cook, copywriter, counsel, counsellor, counselor, cpa, creator, curator, dancer
    dealer, decorator, dentist, designer, dev, developer, dietitian, distributor, dj, doctor, doula, drummer, driver
    editor, engineer, eng, expert, facilitator, farmer, filmmaker, fitter, florist, fundraiser, gardener, ghostwriter
    goldsmith, gp, groomer, guide, hairdresser, handyman, headhunter, illustrator, importer, influencer, inspector
    installer, instructor, interpreter, investor, jeweller, jeweler, joiner, journalist, landscaper, lawyer
    locksmith, maker, manufacturer, marketer, masseur, masseuse, mechanic, mediator, mentor, midwife, moderator, nanny
    notary, nurse, organiser, organizer, osteopath, painter, paralegal, paramedic, photographer, physio, pilot, planner
    plasterer, plumber, podcaster, potter, practitioner, producer, programmer, proofreader, publisher, realtor, recruiter
    reporter, researcher, restorer, roaster, roofer, sculptor, seamstress, singer, solicitor, sommelier, surgeon
    supplier, surveyor, tailor, teacher, tester, tiler, trainer, translator, tutor, underwriter, upholsterer, vc, vet
    sound|lighting|lab|it tech, fachwirt, betriebswirt, kaufmann, kauffrau, förster, fachkraft
    caretaker, conservator, ranger, herbalist, hypnotist, lobbyist, cellist, novelist
    machinist, arborist, coder, seller, breeder
    public|professional speaker, arbitrator, glazier, mason, stonemason, carver, weaver, cobbler, chauffeur, courier
    videographer, walker, welder, wholesaler, winemaker, worker, writer, scrum master, art|creative|film director
    virtual assistant, fractional|interim cfo|cto|cmo|coo, social media manager, property|wealth|event manager
    anwalt, anwältin, apotheker, architekt, arzt, ärztin, autor, bäcker, bauer, berater, bestatter, betreuer, bildhauer
    brauer, buchhalter, chirurg, dachdecker, dolmetscher, dozent, elektriker, entwickler, erzieher, experte, expertin
    fahrer, fotograf, friseur, frisör, gärtner, gastronom, grafiker, gutachter, händler, handwerker, hebamme, imker
    informatiker, ingenieur, installateur, jurist, koch, köchin, konditor, künstler, landwirt, leger, lehrer, lektor
    logopäde, logopädin, macher, makler, maler, maurer, mechaniker, mechatroniker, meister, metzger, monteur, musiker
    notar, optiker, osteopathin, pädagoge, pädagogin, pfleger, planer, praktiker, produzent, programmierer, prüfer
    redakteur, redner, regisseur, sachverständige, sachverständiger, sänger, schauspieler, schlosser, schmied, schneider
    schreiner, sprecher, statiker, tagesmutter, techniker, texter, therapeut, tischler, übersetzer, verwalter, videograf
    vermittler, winzer, wissenschaftler, zimmerer, zimmermann, klempner, kosmetiker, restaurator, stb, ra, kameramann`,
});

/** Endings that make a profession of a word outside the list: "audiologist", "optician", "Kardiologin". */
export const PROFESSION_ENDINGS = `
  ologist apist atrist ician ientist ategist ialist onist omist macist ylist icist ianist arist emist ienist etist
  grapher smith keeper maker arian ologe ologin erin istin eurin`
  .trim()
  .split(/\s+/);

/** Endings of an agent noun, which is a profession after "is a" or "works as". */
export const AGENT_ENDINGS = ['er', 'or', 'ist', 'ant', 'eur', 'orin'];

export const ROLE_INTRODUCERS = definePhrases("is|'s|as|now a|an, shes|hes a|an, ist, als");

/** Adjectives that describe a person, not the role. */
export const ROLE_ADJECTIVES = definePhrases(`
  nice, great, lovely, friendly, brilliant, good, young, old, new, cool, amazing, fantastic, talented, super, experienced
  excellent, smart, fun, interesting, local, fellow, nette, netter, netten, tolle, toller, tollen, junge, junger, jungen
  gute, guter, guten, neue, neuer, neuen, sympathische, sympathischer, erfahrene, erfahrener, gelernte, gelernter`);

/** "Chef" is a position in German and a profession in English. */
export const POSITION_CONTEXTS = definePhrases('chef von|vom|der|des|bei|beim|einer|eines');

/** After a given name, these are surnames rather than roles or ordinary words. */
export const WORD_SURNAMES = definePhrases(`
  baker, barber, brewer, butcher, carpenter, cook, dean, driver, farmer, gardener, goldsmith, head, painter, potter
  singer, walker, bäcker, bauer, brauer, gärtner, koch, maurer, meister, metzger, schlosser, schmied, schneider
  schreiner, zimmermann, best, little, long, price, short, small, young, mann`);

/** A phrase without a verb is an offer when it ends in one of these, also as the end of a compound. */
export const SERVICE_ENDINGS = `
  consulting consultancy coaching training mentoring tutoring advice audits design development photography writing
  editing translation translations bookkeeping accounting catering repairs lessons classes workshops services therapy
  beratung unterricht schulung schulungen fotografie entwicklung buchhaltung vermietung verleih reparatur therapie kurse
  recht`
  .trim()
  .split(/\s+/);

/** After a role, these make it a vacancy rather than a person: "CTO roles". */
export const VACANCY_WORDS = definePhrases('role, roles, job, jobs, position, positions, stelle, stellen');

export const ROLE_ACRONYMS = definePhrases(`
  ceo, cfo, cto, coo, cmo, cio, cpo, vp, svp, md, gf, pm, gp, vc, dj, pa, hr, it, pr, qa, ux, ui, seo, ai, ml, sap, b2b`);
