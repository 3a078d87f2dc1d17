import { createWordSet, parseList } from '../words';

export const ROLE_WORDS = createWordSet(`
  abogada, abogado, accountant, actor, actuary, administrator, adviser, adviseur, advisor, advocaat, advocate
  advogada, advogado, agent, ambassador, amministratore, amministratrice, analista, analyst, appraiser, apprentice
  architecte, architetta, architetto, arquitecta, arquitecto, artisan, artist, asesor, asesora, assistant, associate
  associé, associée, attaché, attachée, attorney, auditor, aussendienst, author, autor, avocat, avocate, avp, avvocato
  banker, barber, barista, barrister, bookkeeper, brewer, broker, builder, buyer, candidate, captain, carpenter
  caterer, ceo, cfo, chair, chairman, chairperson, chairwoman, chargé, chargée, chef, cheffe, chemist, chief
  chiropractor, chro, cio, ciso, clerk, cmo, cofondateur, cofondatrice, cofounder, commercial, commerciale
  commercialista, composer, comptable, concierge, conseiller, conseillère, consulente, consultante, consultor
  consultora, contractor, coo, coordinador, coordinadora, coordinator, copywriter, counsel, counsellor, counselor, cpo
  cro, cto, curator, dean, decorator, dentist, dietitian, directeur, director, directora, directrice, direktør
  diretor, diretora, direttore, direttrice, diseñador, diseñadora, doctor, doktorand, dozent, dyrektor, développeur
  développeuse, economist, editor, educator, eigenaar, einkauf, ejecutiva, ejecutivo, electrician, engenheira
  engenheiro, estimator, evangelist, evp, executive, expert, facilitator, fellow, filmmaker, florist, fondateur
  fondatore, fondatrice, foreman, founder, freelance, freelancer, fundador, fundadora, gardener, gerente
  geschäftsführung, geschäftsleitung, gm, goldsmith, graphiste, grundare, gérant, gérante, head, hebamme, hygienist
  illustrator, inh, ingegnere, ingeniera, ingeniero, ingénieur, ingénieure, innendienst, inspector, instructor, intern
  interpreter, investor, jefa, jefe, jeweller, joiner, journalist, junior, jurist, kierownik, koch, konsult
  landscaper, lawyer, lead, lecturer, leder, lektor, liaison, librarian, makelaar, maker, marketer, md, mechanic
  mediator, mentor, midwife, mitarbeiter, musician, médecin, müdür, müdürü, negotiator, notaire, notar, notary, nurse
  nutritionist, officer, ontwerper, operator, oprichter, optician, optiker, optometrist, organiser, organizer
  orthodontist, osteopath, owner, paralegal, partner, pdg, pediatrician, pharmacist, photographe, physician, pilot
  planner, plumber, postdoc, practitioner, president, presidente, prezes, principal, producer, professor, programmer
  prokurist, propietaria, propietario, proprietor, présidente, publisher, realtor, receptionist, recruiter, redakteur
  referent, registrar, rep, reporter, representative, researcher, responsabile, responsable, roaster, roofer, rådgiver
   sales, scientist, secretary, senior, socia, socio, solicitor, sommelier, speaker, specialist, specjalista, sr, strategist
  stylist, superintendent, supervisor, surgeon, surveyor, svp, tailor, teacher, technician, titolare, toimitusjohtaja
  trainee, translator, treasurer, trustee, tutor, underwriter, vd, vertrieb, veterinarian, vorsitzende, vorsitzender
  vorstand, vp, winemaker, writer, właściciel`);

/** These also match as the end of a compound. */
export const ROLE_SUFFIXES = parseList(`
  anwalt, apotheker, architect, architekt, arzt, assistent, assistenz, beauftragte, beauftragter, berater, betreuer
  betriebswirt, buchhalter, chef, coach, consultant, controller, designer, developer, direktor, dolmetscher, einkäufer
  engineer, entwickler, experte, expertin, fachfrau, fachmann, fachwirt, fotograf, führer, gesellschafter, grafiker
  grapher, gründer, gutachter, händler, informatiker, ingenieur, inhaber, kauffrau, kaufmann, koordinator, lehrer
  leiter, leitung, makler, manager, meister, ologist, planer, praktiker, prüfer, psychologe, psychologin, pädagoge
  pädagogin, referent, sachbearbeiter, spezialist, sprecher, techniker, therapeut, therapist, trainer, treuhänder
  verkäufer, verständige, verständiger, vertreter, verwalter, wissenschaftler, übersetzer`);
