import type { Domain } from '../types';

export const GENERAL: Domain = {
  tax: {
    en: 'tax',
    de: 'Steuer',
    terms:
      'tax, taxes, tax advisor, tax adviser, tax advice, tax consultant, tax return, tax filing, tax accountant, tax office, tax audit, tax lawyer, tax law, taxation, vat, cpa, tax firm, steuer, steuerberater, steuerberatung, steuererklärung, steuerkanzlei, steuerrecht, steuerlich, finanzamt, umsatzsteuer, einkommensteuer, betriebsprüfung, steuerfachangestellte, tax bill, tax authorities, hmrc, irs, steuerbescheid, steuerprüfung',
    equivalents: ['bookkeeping'],
  },
  bookkeeping: {
    en: 'bookkeeping',
    de: 'Buchhaltung',
    terms:
      'bookkeeping, bookkeeper, book keeping, accounting, accountant, accountancy, do books, keep books, doing books, annual accounts, year end accounts, financial statements, receipts, datev, quickbooks, xero, buchhaltung, buchhalter, buchführung, rechnungswesen, jahresabschluss, bilanz, belege, finanzbuchhaltung, lexoffice',
  },
  payroll: {
    en: 'payroll',
    de: 'Lohnabrechnung',
    terms:
      'payroll, payslips, salary payments, wage accounting, payroll accounting, lohnabrechnung, gehaltsabrechnung, lohnbuchhaltung, lohnbuchhalter, entgeltabrechnung, lohnbüro',
  },
  audit: {
    en: 'audit',
    de: 'Wirtschaftsprüfer',
    terms: 'auditor, financial audit, due diligence, wirtschaftsprüfer, wirtschaftsprüfung, abschlussprüfung',
  },
  cfo: {
    en: 'cfo',
    de: 'Finanzchef',
    terms:
      'cfo, chief financial officer, finance director, head of finance, financial model, financial modelling, financial modeling, controlling, controller, cash flow, cashflow, budgeting, finance lead, liquidity, finanzchef, finanzmodell, liquiditätsplanung, liquidität, finanzplan, kaufmännische leitung, burn rate, finanzvorstand, finanzvorstände, kaufmännischer leiter, kaufmännische leiter',
  },
  investment: {
    en: 'investment',
    de: 'Investor',
    terms:
      'investor, invest, invests, investing, invested, investment, funding, backer, raise money, raising money, raise capital, raising capital, funding round, financing round, cheques, write checks, equity, family office, backs startups, backs founders, investor, investoren, investiert, investieren, investition, geldgeber, kapitalgeber, kapital, finanzierungsrunde, beteiligung, beteiligt, eigenkapital, puts money, put money, putting money, own money, eigenes geld, steckt geld, geld einsammeln, sammelt geld',
    equivalents: ['fundraising'],
  },
  angel: {
    en: 'angel',
    de: 'Startkapital',
    terms:
      'angel, business angel, angel investor, angel investment, pre seed, preseed, seed, seed round, seed funding, seed investor, early stage investor, startkapital, frühphase, frühphaseninvestor, anschubfinanzierung, early stage, first cheque, first check, first cheques, first checks, junge startups, young startups',
    parent: 'investment',
  },
  vc: {
    en: 'vc',
    de: 'Wagniskapital',
    terms:
      'vc, venture capital, venture fund, venture capitalist, series a, series b, growth capital, wagniskapital, risikokapital, wachstumskapital',
    parent: 'investment',
  },
  fundraising: {
    en: 'fundraising',
    de: 'Kapitalsuche',
    terms:
      'fundraising, fundraise, investor relations, investor intros, investor introductions, investor network, kapitalsuche, investorensuche, investorenkontakte',
  },
  pitch: {
    en: 'pitch',
    de: 'Pitchtraining',
    terms:
      'pitch deck, pitchdeck, pitch coaching, pitch training, pitch coach, slides, presentation design, powerpoint, pitchtraining, folien',
  },
  loan: {
    en: 'loan',
    de: 'Kredit',
    terms:
      'loan, business loan, bank loan, credit line, lender, lending, financing, banker, leasing, factoring, working capital, debt financing, kredit, darlehen, finanzierung, firmenkredit, firmenkundenberater, bankberater, sparkasse, volksbank',
  },
  mortgage: {
    en: 'mortgage',
    de: 'Baufinanzierung',
    terms:
      'mortgage, mortgage broker, home loan, home financing, property financing, refinance, refinancing, baufinanzierung, baufinanzierer, immobilienfinanzierung, hypothek, immobilienkredit, baukredit, hauskredit, anschlussfinanzierung, financing house, finance house, financing for house, financing for flat, financing for apartment, loan for house, kredit für haus, finanzierung für haus, finanzierung für wohnung, haus finanzieren, wohnung finanzieren, first time buyers',
  },
  grants: {
    en: 'grants',
    de: 'Fördermittel',
    terms:
      'grant, grant writing, grant writer, grant application, subsidy, subsidies, public funding, eu funding, government funding, research funding, funding application, funding programme, funding program, horizon europe, tax credits, fördermittel, förderung, förderantrag, fördergeld, zuschuss, zuschüsse, förderprogramm, forschungszulage, gründungszuschuss',
  },
  crowdfunding: {
    en: 'crowdfunding',
    de: 'Schwarmfinanzierung',
    terms: 'crowdfunding, kickstarter, indiegogo, schwarmfinanzierung, crowdinvesting',
  },
  wealth: {
    en: 'wealth',
    de: 'Finanzberater',
    terms:
      'financial advisor, financial adviser, financial advice, financial planner, financial planning, wealth management, wealth manager, pension, etf, asset management, personal finance, investment advice, investment advisor, invest savings, finanzberater, finanzberatung, vermögensberater, vermögensverwaltung, vermögen, altersvorsorge, rente, geldanlage, anlageberater, ruhestand, honorarberater, finanzplanung, ersparnisse, geld anlegen',
  },
  insurance: {
    en: 'insurance',
    de: 'Versicherung',
    terms:
      'insurance, insurance broker, insurer, insure, liability cover, health insurance, liability insurance, indemnity, versicherung, versicherungsmakler, haftpflicht, berufsunfähigkeit, krankenversicherung, versichern, versichert',
  },
  mergers: {
    en: 'mergers',
    de: 'Unternehmensverkauf',
    terms:
      'm&a, mergers, acquisitions, sell company, sell business, selling company, selling business, buy company, buy business, company sale, business sale, succession, successor, valuation, private equity, business broker, takeover, unternehmensverkauf, firmenverkauf, unternehmensnachfolge, nachfolge, nachfolger, unternehmensbewertung, firma verkaufen, übernahme, unternehmenskauf, betrieb verkaufen, unternehmen verkaufen, geschäft verkaufen, sell firm, sell agency, hand over business, buyer for company, buyer for business, käufer für firma, betriebsübergabe, firmenübergabe',
  },
  debtCollection: {
    en: 'debt collection',
    de: 'Inkasso',
    terms:
      'debt collection, unpaid invoices, overdue invoices, late payers, inkasso, mahnwesen, forderungsmanagement, offene rechnungen, not paying, not paid, won t pay, hasn t paid, refuses to pay, zahlt nicht, zahlen nicht',
  },
  insolvency: {
    en: 'insolvency',
    de: 'Insolvenz',
    terms: 'insolvency, bankruptcy, restructuring, turnaround, insolvenz, restrukturierung, schuldnerberatung',
  },
  payments: {
    en: 'payments',
    de: 'Zahlungsanbieter',
    terms:
      'payments, payment provider, payment processing, stripe, point of sale, zahlungsanbieter, zahlungsverkehr, kassensystem',
  },
  legal: {
    en: 'legal',
    de: 'Anwalt',
    terms:
      'lawyer, attorney, solicitor, legal, legal advice, law firm, counsel, barrister, lawsuit, litigation, anwalt, anwältin, rechtsanwalt, rechtsanwältin, jurist, rechtsberatung, rechtlich, juristisch, rechtsstreit, klage, fachanwalt, fachanwältin',
  },
  contractLaw: {
    en: 'contract law',
    de: 'Vertragsrecht',
    terms:
      'contract law, contract lawyer, contract review, terms and conditions, nda, commercial law, commercial lawyer, commercial contracts, vertragsrecht, agb, vertragsprüfung, handelsrecht, wirtschaftsrecht',
    parent: 'legal',
  },
  corporateLaw: {
    en: 'corporate law',
    de: 'Gesellschaftsrecht',
    terms:
      'corporate law, corporate lawyer, company law, startup lawyer, shareholder agreement, shareholders agreement, term sheet, incorporation, incorporate, company formation, set up gmbh, setting up gmbh, cap table, esop, vesting, founders agreement, gesellschaftsrecht, gesellschaftsvertrag, gesellschaftervertrag, gmbh gründung, gmbh gründen, firmengründung, beteiligungsvertrag, rechtsform',
    parent: 'legal',
  },
  employmentLaw: {
    en: 'employment law',
    de: 'Arbeitsrecht',
    terms:
      'employment law, employment lawyer, labour law, labor law, labour lawyer, employment contract, dismissal, severance, works council, fire employee, wrongful termination, arbeitsrecht, arbeitsrechtler, arbeitsvertrag, arbeitsverträge, kündigung, abfindung, betriebsrat, kündigungsschutz, mitarbeiter kündigen, mitarbeiterin kündigen, gekündigt, lay off, let employee go, terminate employee',
    parent: 'legal',
  },
  intellectualProperty: {
    en: 'intellectual property',
    de: 'Urheberrecht',
    terms:
      'intellectual property, ip lawyer, ip law, copyright, urheberrecht, geistiges eigentum, schutzrechte, gewerblicher rechtsschutz',
    parent: 'legal',
  },
  patent: {
    en: 'patent',
    de: 'Patentanwalt',
    terms:
      'patent, patent attorney, patent lawyer, patenting, invention, patentanwalt, patentanwältin, patentanmeldung, patentrecht, erfindung, protect idea, idee schützen',
    parent: 'intellectualProperty',
  },
  trademark: {
    en: 'trademark',
    de: 'Markenrecht',
    terms:
      'trademark, trade mark, trademark lawyer, protect brand, register brand, brand protection, markenrecht, markenanmeldung, markenschutz, marke anmelden, marke schützen, marke eintragen, brand name, product name, protect name, namen schützen, markenname',
    parent: 'intellectualProperty',
  },
  privacy: {
    en: 'privacy',
    de: 'Datenschutz',
    terms:
      'gdpr, data protection, privacy, dpo, data privacy, privacy policy, datenschutz, dsgvo, datenschutzbeauftragter, datenschutzbeauftragte, personal data, customer data, cookie banner, data breach, kundendaten, personenbezogene daten',
  },
  familyLaw: {
    en: 'family law',
    de: 'Familienrecht',
    terms:
      'family law, family lawyer, divorce, divorce lawyer, custody, prenup, familienrecht, scheidung, sorgerecht, ehevertrag, unterhalt, splitting up, divorced, divorcing, scheiden, geschieden',
    parent: 'legal',
  },
  inheritance: {
    en: 'inheritance',
    de: 'Erbrecht',
    terms:
      'inheritance, estate planning, probate, last will, wills, testament, erbrecht, erbe, erbschaft, nachlass, vorsorgevollmacht, passed away, vererben',
    parent: 'legal',
  },
  tenancyLaw: {
    en: 'tenancy law',
    de: 'Mietrecht',
    terms:
      'tenancy law, tenant law, landlord dispute, rental law, property law, real estate law, real estate lawyer, eviction, lease agreement, tenant rights, mietrecht, mietvertrag, immobilienrecht, baurecht, mieterhöhung, rent increase, eigenbedarf, nebenkostenabrechnung, mietminderung',
    parent: 'legal',
  },
  immigration: {
    en: 'immigration',
    de: 'Visum',
    terms:
      'immigration, visa, work permit, residence permit, blue card, citizenship, green card, visum, aufenthaltstitel, aufenthaltsrecht, ausländerrecht, arbeitserlaubnis, einbürgerung, migrationsrecht, ausländerbehörde, non eu, outside eu, aufenthaltserlaubnis, blaue karte',
    parent: 'legal',
  },
  notary: {
    en: 'notary',
    de: 'Notar',
    terms:
      'notary, notarise, notarize, notarisation, notar, notariat, beurkundung, beglaubigung, beurkunden, beurkundet, beglaubigen, notarised, notarized, notariell',
  },
  compliance: {
    en: 'compliance',
    de: 'Regulatorik',
    terms:
      'compliance, regulatory, regulation, regulatory affairs, aml, kyc, bafin, mdr, fda, ce marking, ce mark, regulatorik, zulassung, ce kennzeichnung, geldwäsche',
  },
  mediation: {
    en: 'mediation',
    de: 'Konfliktlösung',
    terms:
      'mediation, mediator, conflict resolution, konfliktlösung, schlichtung, streitschlichtung, fallen out, fell out',
  },
  design: {
    en: 'design',
    de: 'Gestaltung',
    terms:
      'design, designer, designing, design studio, design agency, art director, creative director, gestaltung, gestalter, gestaltet, gestalten, designbüro',
  },
  graphicDesign: {
    en: 'graphic design',
    de: 'Grafik',
    terms:
      'graphic design, graphic designer, graphics, flyer, brochure, poster, visual design, print design, typography, grafik, grafiker, grafikdesign, grafikdesigner, mediengestalter, broschüre, plakat, kommunikationsdesign',
    parent: 'design',
    equivalents: ['branding'],
  },
  branding: {
    en: 'branding',
    de: 'Markenauftritt',
    terms:
      'branding, logo, logo design, brand identity, visual identity, brand design, brand designer, corporate identity, corporate design, rebrand, rebranding, brand strategy, brand strategist, naming, new look, markenauftritt, markenentwicklung, markenstrategie, erscheinungsbild, logodesign, markenaufbau, markenidentität',
    parent: 'design',
  },
  ux: {
    en: 'ux',
    de: 'Nutzererlebnis',
    terms:
      'ux, ui, ux design, ui design, ux designer, ui designer, user experience, user interface, product designer, product design, app design, usability, figma, wireframes, interaction design, onboarding flow, nutzererlebnis, benutzeroberfläche, nutzerführung, benutzerfreundlichkeit, bedienbarkeit, hard to use, drop off',
    parent: 'design',
  },
  webDesign: {
    en: 'web design',
    de: 'Webdesign',
    terms: 'web design, web designer, website design, webdesign, webdesigner',
    parent: 'design',
    equivalents: ['webDevelopment'],
  },
  industrialDesign: {
    en: 'industrial design',
    de: 'Industriedesign',
    terms: 'industrial design, industrial designer, furniture design, industriedesign, produktdesign, produktdesigner',
  },
  packaging: {
    en: 'packaging',
    de: 'Verpackung',
    terms: 'packaging, packaging design, label design, cartons, verpackung, verpackungsdesign, etiketten, kartons',
  },
  illustration: {
    en: 'illustration',
    de: 'Illustriert',
    terms:
      'illustration, illustrator, illustrate, illustrates, drawings, comics, cartoonist, illustriert, illustrieren, zeichner, zeichnung, zeichnet',
  },
  animation: {
    en: 'animation',
    de: 'Erklärvideo',
    terms:
      'animation, animator, animated, motion design, motion designer, motion graphics, explainer video, 3d artist, rendering, 3d visualisation, erklärvideo, erklärfilm, visualisierung',
  },
  photography: {
    en: 'photography',
    de: 'Fotograf',
    terms:
      'photographer, photography, photo, photos, photograph, photo shoot, photoshoot, pictures, fotograf, fotografie, foto, fotografiert, fotografieren, fotoshooting',
  },
  portraitPhoto: {
    en: 'portrait photo',
    de: 'Porträt',
    terms:
      'headshot, portrait, portrait photographer, portrait photography, team photos, profile picture, business portraits, porträt, bewerbungsfoto, businessfoto, teamfoto, porträtfotograf',
    parent: 'photography',
  },
  productPhoto: {
    en: 'product photo',
    de: 'Produktfoto',
    terms:
      'product photo, product photography, product photographer, product shots, food photography, food photographer, packshots, produktfoto, produktfotografie, produktfotograf, produktbilder',
    parent: 'photography',
  },
  weddingPhoto: {
    en: 'wedding photo',
    de: 'Hochzeitsfotograf',
    terms:
      'wedding photographer, wedding photography, wedding photos, photograph wedding, shoots weddings, hochzeitsfotograf, hochzeitsfotografie, hochzeitsfotos',
    parent: 'photography',
  },
  video: {
    en: 'video',
    de: 'Imagefilm',
    terms:
      'video, videographer, videography, filmmaker, filming, video production, video editor, video editing, cameraman, documentary, commercials, drone footage, promo video, imagefilm, videoproduktion, videograf, filmemacher, kameramann, kamerafrau, werbefilm, videoschnitt, filmproduktion',
  },
  audio: {
    en: 'audio',
    de: 'Tontechniker',
    terms:
      'sound engineer, audio, sound design, recording studio, mixing, mastering, music producer, audio editing, jingle, composer, tontechniker, tonstudio, toningenieur, komponist, musikproduktion',
  },
  voiceOver: {
    en: 'voice over',
    de: 'Synchronsprecher',
    terms: 'voice over, voiceover, voice actor, narrator, synchronsprecher, sprecherstimme',
  },
  podcast: {
    en: 'podcast',
    de: 'Podcastproduktion',
    terms:
      'podcast, podcaster, podcasting, podcast production, podcast editing, podcast guest, podcastproduktion, podcastgast',
  },
  art: {
    en: 'art',
    de: 'Künstler',
    terms:
      'artist, artwork, gallery, curator, mural, sculptor, paintings, künstler, galerie, kurator, bildhauer, gemälde',
  },
  printing: {
    en: 'printing',
    de: 'Druckerei',
    terms:
      'printing, printer, print shop, business cards, signage, screen printing, merchandise, merch, druckerei, drucken, visitenkarten, siebdruck, werbeartikel, beschilderung',
  },
  copywriting: {
    en: 'copywriting',
    de: 'Texter',
    terms:
      'copywriter, copywriting, website copy, web copy, website texts, slogans, sales copy, texter, werbetexter, texten, webtexte, websitetexte, werbetexte',
    equivalents: ['content'],
  },
  content: {
    en: 'content',
    de: 'Blogartikel',
    terms:
      'content marketing, blog, blog posts, content writer, content strategy, white papers, blogartikel, redakteur, fachartikel',
    parent: 'marketing',
  },
  ghostwriting: {
    en: 'ghostwriting',
    de: 'Redenschreiber',
    terms: 'ghostwriter, ghostwriting, speechwriter, write book, memoir, redenschreiber, buch schreiben',
  },
  editing: {
    en: 'editing',
    de: 'Lektor',
    terms:
      'editor, proofreading, proofreader, proofread, copy editor, copyediting, manuscript, lektor, lektorat, korrektorat, korrekturlesen, manuskript, lektoriert',
  },
  publishing: {
    en: 'publishing',
    de: 'Verlag',
    terms:
      'publisher, publishing, literary agent, book deal, publish, verlag, verleger, literaturagent, veröffentlichen',
  },
  technicalWriting: {
    en: 'technical writing',
    de: 'Technische Dokumentation',
    terms:
      'technical writer, technical writing, documentation, manuals, technische dokumentation, technischer redakteur, handbuch',
  },
  translation: {
    en: 'translation',
    de: 'Übersetzer',
    terms:
      'translator, translation, translate, translates, translated, translating, interpreter, interpreting, localisation, localization, localise, localize, subtitles, übersetzer, übersetzung, übersetzen, übersetzt, dolmetscher, dolmetschen, dolmetscht, lokalisierung, into english, into german, into french, into spanish, into japanese, into chinese, into polish, into italian, ins englische, ins deutsche, ins französische, ins spanische',
  },
  pr: {
    en: 'pr',
    de: 'Presse',
    terms:
      'pr, public relations, press, publicist, publicity, media coverage, press coverage, press release, media relations, media contacts, crisis communication, spokesperson, media attention, presse, pressearbeit, öffentlichkeitsarbeit, pressemitteilung, pressesprecher, medienkontakte, unternehmenskommunikation, krisenkommunikation, berichterstattung, in news',
    equivalents: ['journalism'],
  },
  journalism: {
    en: 'journalism',
    de: 'Journalismus',
    terms:
      'journalist, reporter, journalism, newspaper, magazine, columnist, journalismus, zeitung, zeitschrift, redaktion',
  },
  speaker: {
    en: 'speaker',
    de: 'Redner',
    terms:
      'speaker, keynote, keynote speaker, panelist, gives talks, give talk, guest lecture, redner, referent, vortrag, vorträge, gastvortrag',
  },
  speakingCoach: {
    en: 'speaking coach',
    de: 'Rhetorik',
    terms:
      'public speaking, speaking coach, presentation skills, presentation training, presentation coach, stage fright, voice coach, rhetoric, media training, stage presence, rhetorik, rhetoriktrainer, präsentationstraining, lampenfieber, stimmtraining, sprechtraining, medientraining, on stage, redeangst',
  },
  moderation: {
    en: 'moderation',
    de: 'Moderiert',
    terms: 'moderator, moderate, moderates, moderation, emcee, event host, presenter, moderiert, moderieren',
  },
  marketing: {
    en: 'marketing',
    de: 'Werbeagentur',
    terms:
      'marketing, marketer, cmo, marketing strategy, online marketing, digital marketing, growth marketing, growth hacking, positioning, werbeagentur, vermarktung, onlinemarketing, positionierung',
  },
  seo: {
    en: 'seo',
    de: 'Suchmaschinenoptimierung',
    terms:
      'seo, search engine, search engine optimisation, search engine optimization, google ranking, rank google, rank higher, ranking, found google, organic traffic, search rankings, organic search, search results, search visibility, suchmaschinenoptimierung, suchmaschine, google gefunden, auffindbarkeit, google sichtbarkeit, ranked higher, ranks higher, show up google, find google, finds google, google finden, google findet, first page, page one, search traffic',
    parent: 'marketing',
  },
  paidAds: {
    en: 'paid ads',
    de: 'Anzeigen',
    terms:
      'ads, google ads, facebook ads, meta ads, instagram ads, linkedin ads, paid ads, paid social, paid search, paid media, ppc, sem, adwords, performance marketing, performance marketer, ad campaigns, media buying, user acquisition, anzeigen, werbeanzeigen, onlinewerbung, anzeigenkampagne',
    parent: 'marketing',
  },
  socialMedia: {
    en: 'social media',
    de: 'Soziale Medien',
    terms:
      'social media, social media manager, social media marketing, instagram, tiktok, reels, community management, community manager, followers, personal branding, socials, soziale medien, soziale netzwerke, socialmedia',
    parent: 'marketing',
  },
  influencer: {
    en: 'influencer',
    de: 'Markenbotschafter',
    terms: 'influencer, influencer marketing, content creator, brand ambassador, ugc, markenbotschafter',
    parent: 'marketing',
  },
  emailMarketing: {
    en: 'email marketing',
    de: 'Mailing',
    terms:
      'email marketing, e mail marketing, newsletter, mailchimp, klaviyo, marketing automation, email campaigns, mailing',
    parent: 'marketing',
  },
  marketResearch: {
    en: 'market research',
    de: 'Marktforschung',
    terms:
      'market research, market analysis, competitor analysis, surveys, consumer insights, marktforschung, marktanalyse, umfrage, wettbewerbsanalyse',
  },
  userResearch: {
    en: 'user research',
    de: 'Nutzerforschung',
    terms:
      'user research, user researcher, user testing, usability testing, user interviews, customer interviews, ux research, nutzerforschung, nutzertests, nutzerinterviews',
  },
  sales: {
    en: 'sales',
    de: 'Vertrieb',
    terms:
      'sales, salesperson, sales rep, head of sales, business development, b2b sales, account executive, sales team, enterprise sales, closing deals, key account, vertrieb, vertriebler, vertriebsleiter, verkäufer, handelsvertreter, außendienst, vertriebsaufbau',
  },
  leadGeneration: {
    en: 'lead generation',
    de: 'Kaltakquise',
    terms:
      'lead generation, lead gen, cold calling, cold outreach, outbound, prospecting, customer acquisition, client acquisition, kaltakquise, akquise, leadgenerierung, neukundengewinnung, kundengewinnung, telefonakquise',
    parent: 'sales',
  },
  salesTraining: {
    en: 'sales training',
    de: 'Vertriebstraining',
    terms:
      'sales training, sales trainer, sales coach, sales coaching, train sales, trains sales, vertriebstraining, verkaufstraining, vertriebstrainer, vertriebscoach',
    parent: 'sales',
  },
  negotiation: {
    en: 'negotiation',
    de: 'Verhandlung',
    terms:
      'negotiation, negotiate, negotiating, salary negotiation, verhandlung, verhandeln, gehaltsverhandlung, verhandlungstraining',
  },
  clients: {
    en: 'clients',
    de: 'Neue Kunden',
    terms:
      'new clients, more clients, new customers, more customers, first customers, paying customers, new projects, freelance projects, freelance work, commissions, new patients, new students, more students, neue kunden, neukunden, mehr kunden, mandanten, aufträge, auftraggeber, neue projekte, kundschaft',
  },
  pilotUsers: {
    en: 'pilot users',
    de: 'Pilotkunden',
    terms:
      'pilot customers, beta testers, beta users, test users, early adopters, design partners, pilot partner, pilot project, testers, pilotkunden, testnutzer, testkunden, betatester, pilotprojekt',
  },
  job: {
    en: 'job',
    de: 'Stelle',
    terms:
      'new job, new role, next role, new position, employment, vacancy, vacancies, job opening, open position, open role, stelle, neue stelle, arbeitsstelle, anstellung, festanstellung, arbeitsplatz, neue herausforderung, offene stellen',
  },
  internship: {
    en: 'internship',
    de: 'Praktikum',
    terms:
      'internship, intern, apprenticeship, apprentice, working student, work placement, trainee, praktikum, praktikant, praktikumsplatz, praktika, praktikumsplätze, ausbildungsplatz, azubi, werkstudent, lehrstelle, auszubildende',
  },
  distribution: {
    en: 'distribution',
    de: 'Großhändler',
    terms:
      'distributor, distribution, wholesaler, wholesale, reseller, stockists, retail partners, retail buyer, shelf space, supermarket listing, category buyer, großhändler, großhandel, vertriebspartner, wiederverkäufer, listung',
  },
  marketEntry: {
    en: 'market entry',
    de: 'Markteintritt',
    terms:
      'market entry, expansion, expand, expanding, internationalisation, internationalization, go to market, enter market, entering market, markteintritt, markteinstieg, internationalisierung, expandieren, auslandsgeschäft',
  },
  pricing: {
    en: 'pricing',
    de: 'Preisgestaltung',
    terms: 'pricing, price strategy, monetisation, monetization, preisgestaltung, preisstrategie, preismodell',
  },
  customerSupport: {
    en: 'customer support',
    de: 'Kundenservice',
    terms:
      'customer support, customer service, customer success, call centre, call center, kundenservice, kundendienst, kundensupport, callcenter',
  },
  sponsoring: { en: 'sponsoring', de: 'Sponsert', terms: 'sponsor, sponsorship, sponsoring, sponsert, sponsoren' },
  donations: {
    en: 'donations',
    de: 'Spenden',
    terms: 'donations, donor, donate, philanthropy, charity fundraising, spenden, spender, förderer',
  },
  software: {
    en: 'software',
    de: 'Entwickler',
    terms:
      'developer, programmer, software developer, software engineer, software development, coder, programming, full stack, fullstack, dev agency, mvp, custom software, entwickler, programmierer, softwareentwickler, softwareentwicklung, programmiert, programmieren, programmierung, informatiker',
  },
  webDevelopment: {
    en: 'web development',
    de: 'Webseite',
    terms:
      'website, web site, web developer, web development, homepage, landing page, wordpress, webflow, squarespace, wix, typo3, web agency, web presence, online presence, webseite, internetseite, webentwickler, webentwicklung, internetauftritt, webauftritt, webagentur, landingpage',
    parent: 'software',
  },
  frontend: {
    en: 'frontend',
    de: 'Frontendentwickler',
    terms:
      'frontend, front end, react, vue, angular, javascript, typescript, web app, web application, frontendentwickler, webanwendung, webapp',
    parent: 'software',
  },
  backend: {
    en: 'backend',
    de: 'Backendentwickler',
    terms:
      'backend, back end, api, python, java, node, golang, rust, php, django, rails, database, postgres, sql, backendentwickler, datenbank, schnittstellen',
    parent: 'software',
  },
  mobileApp: {
    en: 'mobile app',
    de: 'Appentwicklung',
    terms:
      'app, app developer, app development, mobile app, mobile developer, ios, android, iphone app, react native, flutter, swift, kotlin, appentwicklung, appentwickler, app entwickler, app entwicklung',
    parent: 'software',
  },
  ecommerce: {
    en: 'ecommerce',
    de: 'Onlineshop',
    terms:
      'online shop, online store, web shop, webshop, e commerce, ecommerce, shopify, woocommerce, shopware, magento, sell online, selling online, onlineshop, onlinehandel, online verkaufen, internetshop',
  },
  marketplaces: {
    en: 'marketplaces',
    de: 'Marktplätze',
    terms: 'amazon, amazon fba, etsy, ebay, amazon seller, marktplätze',
  },
  devops: {
    en: 'devops',
    de: 'Cloudmigration',
    terms:
      'devops, aws, azure, gcp, kubernetes, docker, terraform, hosting, cloud migration, sre, cloudmigration, server bill, server costs, cloud costs, cloud bill, hosting costs, finops, serverkosten, cloudkosten',
    parent: 'software',
  },
  security: {
    en: 'security',
    de: 'It Sicherheit',
    terms:
      'cybersecurity, cyber security, it security, information security, penetration test, penetration testing, pentest, pentester, pen test, security audit, hacked, ransomware, phishing, iso 27001, soc 2, ciso, ethical hacker, it sicherheit, cybersicherheit, informationssicherheit, penetrationstest, gehackt, hackerangriff, sicherheitsaudit, broke into, sicherheitslücken',
  },
  itSupport: {
    en: 'it support',
    de: 'Edv',
    terms:
      'it support, it services, it admin, it provider, sysadmin, system administrator, helpdesk, computer, laptop, wifi, wi fi, microsoft 365, office 365, managed it, tech support, office network, backups, edv, systemadministrator, systemhaus, it dienstleister, it betreuung, wlan, netzwerktechnik',
  },
  data: {
    en: 'data',
    de: 'Datenanalyse',
    terms:
      'data analyst, data analysis, analytics, data science, data scientist, data engineer, dashboard, business intelligence, power bi, tableau, statistics, statistician, data warehouse, data pipeline, data visualisation, datenanalyse, datenanalyst, statistik, datenauswertung',
  },
  ai: {
    en: 'ai',
    de: 'Ki',
    terms:
      'ai, artificial intelligence, machine learning, ml, llm, chatbot, chatgpt, deep learning, computer vision, nlp, language models, genai, recommendation engine, ki, künstliche intelligenz, maschinelles lernen, sprachmodelle',
  },
  automation: {
    en: 'automation',
    de: 'Automatisierung',
    terms:
      'automation, automate, automates, automating, no code, nocode, low code, zapier, n8n, airtable, workflow automation, automatisierung, automatisieren, automatisiert',
  },
  spreadsheets: {
    en: 'spreadsheets',
    de: 'Tabellenkalkulation',
    terms: 'excel, spreadsheet, vba, google sheets, tabellenkalkulation',
  },
  crm: { en: 'crm', de: 'Kundendatenbank', terms: 'crm, salesforce, hubspot, pipedrive, kundendatenbank' },
  erp: {
    en: 'erp',
    de: 'Warenwirtschaft',
    terms: 'erp, sap, odoo, netsuite, inventory software, warenwirtschaft, warenwirtschaftssystem',
  },
  qa: {
    en: 'qa',
    de: 'Softwaretest',
    terms: 'qa, software testing, test automation, software tester, softwaretest, testautomatisierung',
  },
  blockchain: {
    en: 'blockchain',
    de: 'Krypto',
    terms: 'blockchain, crypto, web3, bitcoin, smart contracts, ethereum, krypto, kryptowährung',
  },
  games: {
    en: 'games',
    de: 'Spieleentwickler',
    terms:
      'game developer, game development, game design, video games, unity, unreal, vr, virtual reality, augmented reality, spieleentwickler, spieleentwicklung',
  },
  accessibility: {
    en: 'accessibility',
    de: 'Barrierefreiheit',
    terms: 'accessibility, wcag, screen reader, barrierefreiheit, barrierefrei',
  },
  cto: {
    en: 'cto',
    de: 'Technischer Leiter',
    terms:
      'cto, chief technology officer, tech lead, technical lead, head of engineering, vp engineering, software architect, software architecture, technical due diligence, technischer leiter, technische leitung, softwarearchitekt',
    equivalents: ['technicalCofounder'],
  },
  cofounder: {
    en: 'cofounder',
    de: 'Mitgründer',
    terms:
      'cofounder, co founder, business partner, founding partner, co found, founding team, mitgründer, mitgründen, geschäftspartner, gründungspartner',
  },
  technicalCofounder: {
    en: 'technical cofounder',
    de: 'Technischer Mitgründer',
    terms:
      'technical cofounder, technical co founder, tech co founder, tech cofounder, technischer mitgründer, technischen mitgründer, technische mitgründerin',
    parent: 'cofounder',
  },
  productManagement: {
    en: 'product management',
    de: 'Produktmanager',
    terms:
      'product manager, product management, product owner, head of product, roadmap, product strategy, cpo, produktmanager, produktmanagement, produktstrategie',
  },
  projectManagement: {
    en: 'project management',
    de: 'Projektmanager',
    terms:
      'project manager, project management, pmo, programme manager, projektmanager, projektmanagement, projektleiter, projektleitung',
  },
  agile: { en: 'agile', de: 'Agil', terms: 'agile, scrum, scrum master, agile coach, kanban, okr, agil, agilität' },
  electronics: {
    en: 'electronics',
    de: 'Elektronik',
    terms:
      'electronics, embedded, firmware, pcb, circuit board, iot, electrical engineer, hardware engineer, elektronik, platine, leiterplatte, elektroingenieur, sensorik, hardwareentwicklung',
  },
  mechanical: {
    en: 'mechanical',
    de: 'Maschinenbau',
    terms:
      'mechanical engineer, mechanical engineering, cad, robotics, robot, maschinenbau, konstrukteur, konstruktion, robotik',
  },
  prototyping: {
    en: 'prototyping',
    de: 'Prototyp',
    terms:
      'prototype, prototyping, 3d printing, 3d printer, 3d print, 3d printed, laser cutting, makerspace, prototyp, prototypenbau, 3d druck, 3d drucker',
  },
  manufacturing: {
    en: 'manufacturing',
    de: 'Hersteller',
    terms:
      'manufacturer, manufacturing, manufacture, factory, contract manufacturer, small batch, private label, co packer, hersteller, fertigung, fabrik, lohnfertigung, kleinserie, produzent, fertigt, lohnhersteller',
  },
  metalwork: {
    en: 'metalwork',
    de: 'Metallbau',
    terms:
      'cnc, machining, metalwork, welding, welder, sheet metal, metal parts, milling, metallbau, schlosser, schweißer, fräsen, zerspanung, frästeile, drehteile',
    parent: 'manufacturing',
  },
  plastics: {
    en: 'plastics',
    de: 'Spritzguss',
    terms: 'injection moulding, injection molding, plastic parts, plastics, spritzguss, kunststoff',
    parent: 'manufacturing',
  },
  textiles: {
    en: 'textiles',
    de: 'Textil',
    terms:
      'garment, sewing, clothing manufacturer, garment factory, apparel production, textil, stoffe, näherei, textilproduktion',
    parent: 'manufacturing',
  },
  sourcing: {
    en: 'sourcing',
    de: 'Einkauf',
    terms: 'sourcing, procurement, purchasing, supply chain, einkauf, einkäufer, beschaffung, lieferkette',
  },
  logistics: { en: 'logistics', de: 'Logistik', terms: 'logistics, courier, logistik, versand, kurier' },
  warehousing: {
    en: 'warehousing',
    de: 'Lagerfläche',
    terms:
      'warehouse, warehousing, fulfilment, fulfillment, 3pl, storage space, pick and pack, lagerfläche, lagerhalle, lagerung, lagerraum, lagerplatz, packing orders, shipping orders, ship orders, pack orders, bestellungen verschicken',
    parent: 'logistics',
  },
  customs: {
    en: 'customs',
    de: 'Zoll',
    terms:
      'customs, tariffs, importing, exporting, duties, trade compliance, zoll, zollabwicklung, einfuhr, ausfuhr, außenhandel, verzollung, zollpapiere, verzollen',
  },
  quality: {
    en: 'quality',
    de: 'Qualitätsmanagement',
    terms:
      'quality management, iso 9001, certification, quality assurance, haccp, food safety, qualitätsmanagement, zertifizierung, qualitätssicherung',
  },
  workSafety: {
    en: 'work safety',
    de: 'Arbeitsschutz',
    terms:
      'occupational safety, health and safety, fire safety, first aid, arbeitsschutz, arbeitssicherheit, brandschutz, erste hilfe',
  },
  processes: {
    en: 'processes',
    de: 'Prozessoptimierung',
    terms:
      'coo, process optimisation, process optimization, process improvement, six sigma, digitalisation, digitalization, digital transformation, prozessoptimierung, digitalisierung, prozessberatung',
  },
  assistant: {
    en: 'assistant',
    de: 'Assistenz',
    terms:
      'virtual assistant, personal assistant, executive assistant, office manager, back office, secretary, admin support, assistenz, virtuelle assistenz, büroorganisation, sekretariat, backoffice, bürokraft, büroservice',
  },
  strategy: {
    en: 'strategy',
    de: 'Unternehmensberater',
    terms:
      'strategy consultant, strategy consulting, management consultant, management consulting, business consultant, business strategy, business model, unternehmensberater, unternehmensberatung, strategieberatung, geschäftsmodell',
  },
  startupAdvice: {
    en: 'startup advice',
    de: 'Businessplan',
    terms:
      'business plan, start business, starting business, startup advice, startup coach, accelerator, incubator, going freelance, self employment, businessplan, gründungsberatung, existenzgründung, gründerberatung, gründercoach, selbstständigkeit, selbstständig machen',
  },
  mentoring: {
    en: 'mentoring',
    de: 'Sparringspartner',
    terms:
      'mentor, mentoring, mentorship, sparring partner, sparring, mentee, sounding board, sparringspartner, mentorin',
  },
  board: {
    en: 'board',
    de: 'Beirat',
    terms:
      'board member, advisory board, board seat, non executive director, supervisory board, trustee, beirat, aufsichtsrat, beiratsmandat, beirätin',
  },
  interim: {
    en: 'interim',
    de: 'Interimsmanager',
    terms: 'interim manager, interim management, managing director, interim ceo, interimsmanager, interimsmanagement',
  },
  franchise: { en: 'franchise', de: 'Franchisenehmer', terms: 'franchise, franchising, franchisee, franchisenehmer' },
  sustainability: {
    en: 'sustainability',
    de: 'Nachhaltigkeit',
    terms:
      'sustainability, esg, csrd, carbon footprint, carbon accounting, emissions, co2, b corp, circular economy, net zero, sustainability report, life cycle assessment, nachhaltigkeit, nachhaltigkeitsbericht, klimabilanz, co2 bilanz, kreislaufwirtschaft, ökobilanz',
  },
  publicSector: {
    en: 'public sector',
    de: 'Ausschreibung',
    terms:
      'public tenders, tender, public procurement, lobbying, public affairs, city council, politician, municipality, ministry, public sector, ausschreibung, vergabe, vergaberecht, stadtrat, politik, kommune, ministerium, stadtverwaltung',
  },
  recruiting: {
    en: 'recruiting',
    de: 'Personalvermittlung',
    terms:
      'recruiter, recruiting, recruitment, recruit, headhunter, headhunting, executive search, talent acquisition, staffing, find staff, finding staff, employer branding, personalvermittlung, personalvermittler, personalberater, personalberatung, personalsuche, mitarbeitersuche, zeitarbeit, personalgewinnung, fachkräftemangel',
  },
  hr: {
    en: 'hr',
    de: 'Personalwesen',
    terms:
      'hr, human resources, people operations, people ops, head of people, employee retention, performance reviews, personalwesen, personalabteilung, personalleiter, personaler, personalentwicklung, personalreferent, mitarbeiterbindung',
  },
  coaching: { en: 'coaching', de: 'Lebensberatung', terms: 'life coach, business coach, lebensberatung' },
  leadership: {
    en: 'leadership',
    de: 'Führungskräfte',
    terms:
      'leadership, leadership coach, executive coach, executive coaching, leadership training, management training, first time manager, new managers, leading team, führungskräfte, führung, führungskräftecoaching, führungskräfteentwicklung, führungstraining, führungsrolle, führungskraft',
    parent: 'coaching',
  },
  career: {
    en: 'career',
    de: 'Karriere',
    terms:
      'career, career coach, career change, cv, resume, job application, interview preparation, interview coaching, outplacement, job interview, cover letter, karriere, karriereberatung, bewerbung, lebenslauf, bewerbungscoaching, neuorientierung, vorstellungsgespräch, berufsberatung',
    parent: 'coaching',
  },
  teamDevelopment: {
    en: 'team development',
    de: 'Teamentwicklung',
    terms:
      'team building, teambuilding, team development, team coaching, company culture, change management, organisational development, organizational development, teamentwicklung, organisationsentwicklung, unternehmenskultur, teamevent',
  },
  facilitation: {
    en: 'facilitation',
    de: 'Workshopmoderation',
    terms: 'facilitator, facilitation, facilitate, facilitates, design thinking, design sprint, workshopmoderation',
  },
  diversity: { en: 'diversity', de: 'Diversität', terms: 'diversity, dei, diversität, vielfalt, inklusion' },
  elearning: {
    en: 'elearning',
    de: 'Onlinekurs',
    terms: 'e learning, elearning, online course, instructional design, onlinekurs, lernplattform',
  },
  tutoring: {
    en: 'tutoring',
    de: 'Nachhilfe',
    terms:
      'tutor, tutoring, homework, exam preparation, exam prep, maths, math, mathematics, nachhilfe, nachhilfelehrer, mathe, mathematik, hausaufgaben, prüfungsvorbereitung',
    isLocal: true,
  },
  languageLessons: {
    en: 'language lessons',
    de: 'Sprachkurs',
    terms:
      'language teacher, language lessons, language course, language school, language coach, tandem, conversation practice, conversation partner, language exchange, business english, sprachkurs, sprachlehrer, sprachunterricht, sprachschule, tandempartner, sprachtraining, konversation',
  },
  musicLessons: {
    en: 'music lessons',
    de: 'Musikunterricht',
    terms: 'music teacher, music lessons, music school, musikunterricht, musiklehrer, musikschule',
    isLocal: true,
  },
  piano: { en: 'piano', de: 'Klavier', terms: 'piano, pianist, klavier', parent: 'musicLessons', isLocal: true },
  guitar: { en: 'guitar', de: 'Gitarre', terms: 'guitar, guitarist, gitarre', parent: 'musicLessons', isLocal: true },
  violin: {
    en: 'violin',
    de: 'Geige',
    terms: 'violin, cello, violinist, geige, violine',
    parent: 'musicLessons',
    isLocal: true,
  },
  singing: {
    en: 'singing',
    de: 'Gesang',
    terms: 'singing, vocal coach, choir, gesang, singen, chor',
    parent: 'musicLessons',
    isLocal: true,
  },
  schools: {
    en: 'schools',
    de: 'Schulplatz',
    terms:
      'school place, international school, boarding school, university admission, college application, study abroad, scholarship, schulplatz, internat, studienberatung, stipendium, auslandsjahr, studienplatz',
    isLocal: true,
  },
  research: {
    en: 'research',
    de: 'Forscher',
    terms:
      'researcher, professor, scientist, phd, research partner, laboratory, thesis, forscher, forschung, wissenschaftler, universität, hochschule, labor, promotion, doktorarbeit, masterarbeit',
  },
  events: {
    en: 'events',
    de: 'Eventplanung',
    terms:
      'event planner, event planning, event manager, event management, event agency, event organiser, event organizer, organise events, organises events, organize events, organizes events, eventplanung, eventagentur, eventmanager, veranstaltungsplanung',
  },
  wedding: {
    en: 'wedding',
    de: 'Hochzeitsplaner',
    terms:
      'wedding planner, wedding planning, plan wedding, plans weddings, planning wedding, hochzeitsplaner, hochzeitsplanung, trauredner, getting married',
    parent: 'events',
  },
  tradeFair: {
    en: 'trade fair',
    de: 'Messe',
    terms: 'trade fair, trade show, exhibition stand, booth, messe, messebau, messestand',
  },
  venue: {
    en: 'venue',
    de: 'Veranstaltungsort',
    terms:
      'venue, event space, event location, retreat centre, retreat center, offsite location, veranstaltungsort, veranstaltungsraum, veranstaltungsräume, eventlocation, seminarhaus, tagungshotel, eventfläche',
    isLocal: true,
  },
  meetingRoom: {
    en: 'meeting room',
    de: 'Seminarraum',
    terms:
      'meeting room, seminar room, workshop room, conference room, workshop space, training room, seminarraum, seminarräume, besprechungsraum, tagungsraum, konferenzraum, workshopraum',
    isLocal: true,
  },
  catering: {
    en: 'catering',
    de: 'Partyservice',
    terms:
      'catering, caterer, caters, cater, buffet, private chef, food truck, finger food, office lunch, partyservice, verpflegung, fingerfood, foodtruck',
    isLocal: true,
  },
  music: {
    en: 'music',
    de: 'Musiker',
    terms:
      'band, live music, musician, singer, dj, string quartet, live band, musiker, livemusik, sänger, liveband, hochzeitsband',
    isLocal: true,
  },
  eventTechnology: {
    en: 'event technology',
    de: 'Veranstaltungstechnik',
    terms:
      'av equipment, sound system, stage lighting, livestream, live streaming, pa system, veranstaltungstechnik, lichttechnik, tonanlage, bühnentechnik',
  },
  florist: {
    en: 'florist',
    de: 'Blumen',
    terms: 'florist, flowers, floral, bouquet, flower arrangements, blumen, blumenschmuck, floristik, blumenladen',
    isLocal: true,
  },
  bakery: {
    en: 'bakery',
    de: 'Bäckerei',
    terms:
      'bakery, baker, cake, pastry, bakes, bread, sourdough, wedding cake, patisserie, bäckerei, bäcker, torte, kuchen, konditor, konditorei, backt, brot, hochzeitstorte',
    kind: 'industry',
  },
  wine: {
    en: 'wine',
    de: 'Wein',
    terms: 'wine, winery, sommelier, vineyard, winemaker, wine tasting, wein, weingut, winzer, weinprobe, weinhändler',
    kind: 'industry',
  },
  coffee: {
    en: 'coffee',
    de: 'Kaffee',
    terms:
      'coffee, roastery, coffee roaster, barista, coffee beans, espresso, kaffee, rösterei, kaffeerösterei, kaffeebohnen',
    kind: 'industry',
  },
  beverages: {
    en: 'beverages',
    de: 'Brauerei',
    terms:
      'brewery, beer, brewer, cocktails, bartender, distillery, gin, beverages, brauerei, bier, getränke, barkeeper, brennerei',
    kind: 'industry',
  },
  farming: {
    en: 'farming',
    de: 'Bauernhof',
    terms:
      'farm, farmer, agriculture, vegetables, organic produce, beekeeper, bauernhof, landwirt, landwirtschaft, gemüse, imker, honig, biohof',
    kind: 'industry',
  },
  restaurant: {
    en: 'restaurant',
    de: 'Gastronomie',
    terms: 'restaurant, cafe, gastronomy, hospitality, bistro, restaurateur, gastronomie, gastronom, gaststätte',
    kind: 'industry',
  },
  hotel: {
    en: 'hotel',
    de: 'Hotellerie',
    terms: 'hotel, hotelier, guesthouse, hostel, hotellerie, gästehaus',
    kind: 'industry',
  },
  retail: {
    en: 'retail',
    de: 'Einzelhandel',
    terms: 'retail, retailer, supermarket, boutique, grocery, einzelhandel, supermarkt',
    kind: 'industry',
  },
  fashion: {
    en: 'fashion',
    de: 'Bekleidung',
    terms:
      'fashion, clothing, apparel, stylist, jewellery, jewelry, goldsmith, bekleidung, schmuck, goldschmied, stilberatung, modelabel',
    kind: 'industry',
  },
  healthcare: {
    en: 'healthcare',
    de: 'Gesundheitswesen',
    terms:
      'healthcare, health care, hospital, clinic, medtech, medical device, pharma, biotech, digital health, healthtech, health tech, gesundheitswesen, krankenhaus, krankenhäuser, klinik, medizintechnik, medizinprodukt, krankenkasse',
    kind: 'industry',
  },
  automotive: {
    en: 'automotive',
    de: 'Automobil',
    terms:
      'automotive, car industry, car maker, carmaker, automobil, autoindustrie, automobilindustrie, autohersteller',
    kind: 'industry',
  },
  fintech: { en: 'fintech', de: 'Fintech', terms: 'fintech, insurtech', kind: 'industry' },
  saas: {
    en: 'saas',
    de: 'Softwarefirma',
    terms:
      'saas, software company, software startup, software companies, softwarefirma, softwareunternehmen, softwarefirmen, software startups, b2b software',
    kind: 'industry',
  },
  climate: {
    en: 'climate',
    de: 'Klima',
    terms:
      'climate, climate tech, cleantech, greentech, renewables, renewable energy, wind power, klima, klimaschutz, erneuerbare energien, windkraft',
    kind: 'industry',
  },
  nonprofit: {
    en: 'nonprofit',
    de: 'Gemeinnützig',
    terms: 'nonprofit, non profit, ngo, charity, social enterprise, gemeinnützig, stiftung',
    kind: 'industry',
  },
  volunteering: {
    en: 'volunteering',
    de: 'Ehrenamt',
    terms: 'volunteer, volunteering, pro bono, ehrenamt, ehrenamtlich, freiwillige',
  },
  realEstate: {
    en: 'real estate',
    de: 'Immobilie',
    terms:
      'real estate, estate agent, real estate agent, realtor, buy house, buy flat, buy apartment, sell house, sell flat, sell apartment, buying house, selling house, house to buy, flat to buy, apartment to buy, property broker, property valuation, immobilie, immobilienmakler, makler, haus kaufen, wohnung kaufen, haus verkaufen, wohnung verkaufen, hauskauf, eigentumswohnung, grundstück, hausverkauf',
    isLocal: true,
  },
  housing: {
    en: 'housing',
    de: 'Wohnung',
    terms:
      'apartment, flat, sublet, sublease, room to rent, spare room, flatshare, place to live, place to stay, housing, accommodation, flatmate, roommate, guest room, wohnung, mietwohnung, zwischenmiete, untermiete, wg, unterkunft, nachmieter, gästezimmer',
    isLocal: true,
  },
  officeSpace: {
    en: 'office space',
    de: 'Bürofläche',
    terms:
      'office space, coworking, co working, desk, workspace, new office, bigger office, sublet office, office sublet, commercial real estate, bürofläche, büroraum, büroräume, schreibtisch, arbeitsplätze, büroplatz, büroplätze, bürogemeinschaft',
    isLocal: true,
  },
  commercialSpace: {
    en: 'commercial space',
    de: 'Ladenfläche',
    terms:
      'retail space, shop space, storefront, pop up, premises, commercial space, studio space, commercial kitchen, commercial property, shop unit, ladenfläche, ladenlokal, gewerbefläche, gewerberäume, atelier, praxisräume, gewerbeimmobilie',
    isLocal: true,
  },
  propertyManagement: {
    en: 'property management',
    de: 'Hausverwaltung',
    terms:
      'property management, property manager, facility management, caretaker, janitor, hausverwaltung, hausverwalter, hausmeister, immobilienverwaltung',
    isLocal: true,
  },
  holidayHome: {
    en: 'holiday home',
    de: 'Ferienwohnung',
    terms:
      'holiday home, holiday house, holiday flat, holiday apartment, vacation rental, vacation home, holiday rental, cottage, cabin, chalet, villa, finca, airbnb, beach house, ferienwohnung, ferienhaus, berghütte, ferienunterkunft',
  },
  travel: {
    en: 'travel',
    de: 'Reise',
    terms:
      'travel, travel agent, travel tips, tour guide, honeymoon, itinerary, tourism, safari, reise, reisebüro, reisetipps, reiseplanung, stadtführung, reiseleiter, flitterwochen, tourismus',
  },
  relocation: {
    en: 'relocation',
    de: 'Auswandern',
    terms:
      'relocation, relocate, relocating, expat, settling in, moving abroad, auswandern, auswanderung, behördengänge',
  },
  moving: {
    en: 'moving',
    de: 'Umzug',
    terms:
      'movers, moving company, removal company, removals, moving van, move house, moving house, house clearance, umzug, umzüge, umzugsunternehmen, umzugshelfer, transporter, entrümpelung',
    isLocal: true,
  },
  architecture: {
    en: 'architecture',
    de: 'Architekt',
    terms:
      'architect, building permit, planning permission, house extension, floor plans, loft conversion, architekt, architektur, architekturbüro, bauantrag, baugenehmigung, anbau, bauplanung, dachausbau',
  },
  interior: {
    en: 'interior',
    de: 'Innenarchitekt',
    terms:
      'interior design, interior designer, interior architect, interiors, home staging, furnishing, furnish, decorator, office design, lighting design, fit out, innenarchitekt, innenarchitektur, inneneinrichtung, raumgestaltung, einrichten, raumausstatter, ladenbau',
  },
  structural: {
    en: 'structural',
    de: 'Statiker',
    terms:
      'structural engineer, civil engineer, surveyor, building survey, statiker, statik, bauingenieur, baugutachter, gutachter, vermessung',
  },
  renovation: {
    en: 'renovation',
    de: 'Renovierung',
    terms:
      'renovation, renovate, renovates, renovating, refurbishment, remodel, remodeling, general contractor, handyman, tradesman, tradespeople, craftsman, renovierung, renovieren, sanierung, sanieren, saniert, handwerker, bauunternehmen, bauunternehmer, umbau, bauleiter, trockenbau, maurer',
    isLocal: true,
  },
  electrician: {
    en: 'electrician',
    de: 'Elektriker',
    terms:
      'electrician, wiring, rewire, rewiring, electrical, electrics, wallbox, ev charger, fuse box, sockets, smart home, elektriker, elektroinstallation, elektrik, elektromeister, steckdosen, ladestation, elektrobetrieb, power cut, lights flicker',
    isLocal: true,
  },
  plumbing: {
    en: 'plumbing',
    de: 'Klempner',
    terms:
      'plumber, plumbing, pipes, leak, leaking, drain, klempner, installateur, sanitär, rohrbruch, wasserschaden, abfluss, burst pipe, wasserhahn',
    isLocal: true,
  },
  heating: {
    en: 'heating',
    de: 'Heizung',
    terms:
      'heating, heat pump, boiler, hvac, air conditioning, heating engineer, heizung, wärmepumpe, heizungsbauer, klimaanlage, heizungsbau, hot water, heizkörper, gastherme, ölheizung, gasheizung',
    isLocal: true,
  },
  solar: {
    en: 'solar',
    de: 'Photovoltaik',
    terms:
      'solar, solar panels, photovoltaic, pv, battery storage, photovoltaik, solaranlage, pv anlage, balkonkraftwerk, solarteur',
    isLocal: true,
  },
  energy: {
    en: 'energy',
    de: 'Energieberater',
    terms:
      'energy consultant, energy advisor, energy audit, energy efficiency, insulation, energy certificate, energy bills, energy costs, retrofit, energieberater, energieberatung, dämmung, energieausweis, energieeffizienz, energetisch, energiekosten, sanierungsfahrplan, heating bill, heating costs, heizkosten, electricity bill',
  },
  carpentry: {
    en: 'carpentry',
    de: 'Tischler',
    terms:
      'carpenter, carpentry, joiner, joinery, cabinet maker, cabinetmaker, woodwork, woodworking, shelves, shelving, wardrobe, cabinets, bookshelf, fitted kitchen, tischler, schreiner, tischlerei, schreinerei, zimmerer, zimmermann, möbel, einbauschrank, regal, küchenbau, maßmöbel',
    isLocal: true,
  },
  painting: {
    en: 'painting',
    de: 'Maler',
    terms:
      'painter, house painter, repaint, paint walls, wallpaper, plasterer, maler, malerbetrieb, malerarbeiten, streichen, tapezieren, lackierer, malermeister',
    isLocal: true,
  },
  roofing: {
    en: 'roofing',
    de: 'Dachdecker',
    terms:
      'roofer, roofing, gutters, roof leak, leaking roof, dachdecker, dachsanierung, dachrinne, roof leaks, regnet rein, dach undicht',
    isLocal: true,
  },
  flooring: {
    en: 'flooring',
    de: 'Fliesenleger',
    terms: 'tiler, tiling, tiles, flooring, parquet, fliesenleger, fliesen, parkett, bodenleger',
    isLocal: true,
  },
  gardening: {
    en: 'gardening',
    de: 'Gärtner',
    terms:
      'gardener, gardening, garden, landscaping, landscaper, garden design, garden designer, landscape architect, lawn, hedge, tree surgeon, arborist, gärtner, garten, gartenbau, landschaftsbau, gartengestaltung, gartenpflege, baumpflege, hecke, rasen, landschaftsgärtner',
    isLocal: true,
  },
  cleaning: {
    en: 'cleaning',
    de: 'Reinigung',
    terms:
      'cleaner, cleaning, housekeeper, housekeeping, cleans, household help, reinigung, putzhilfe, putzfrau, reinigungskraft, haushaltshilfe, gebäudereinigung, putzen',
    isLocal: true,
  },
  organizing: {
    en: 'organizing',
    de: 'Ausmisten',
    terms: 'decluttering, declutter, professional organiser, professional organizer, ausmisten, ordnungscoach',
    isLocal: true,
  },
  locksmith: {
    en: 'locksmith',
    de: 'Schlüsseldienst',
    terms: 'locksmith, alarm system, security guard, cctv, schlüsseldienst, alarmanlage, sicherheitsdienst',
    isLocal: true,
  },
  tailoring: {
    en: 'tailoring',
    de: 'Schneider',
    terms:
      'tailor, seamstress, alterations, dressmaker, bespoke suit, wedding dress, schneider, schneiderei, maßanzug, brautkleid',
    isLocal: true,
  },
  car: {
    en: 'car',
    de: 'Kfz',
    terms:
      'mechanic, car repair, used car, car dealer, classic car, vintage car, camper van, campervan, kfz, autowerkstatt, mechaniker, gebrauchtwagen, autohaus, oldtimer, wohnmobil',
    isLocal: true,
  },
  bikeRepair: {
    en: 'bike repair',
    de: 'Fahrradwerkstatt',
    terms:
      'bike repair, bicycle repair, bike mechanic, repairs bikes, fixes bikes, cargo bike, e bike, bike shop, fahrradwerkstatt, fahrradreparatur, lastenrad, fahrradladen',
    isLocal: true,
  },
  childcare: {
    en: 'childcare',
    de: 'Kinderbetreuung',
    terms:
      'childcare, child care, babysitter, babysitting, babysit, nanny, au pair, daycare, day care, nursery, kindergarten, childminder, look after kids, look after children, looks after children, kinderbetreuung, tagesmutter, tagesvater, kita, kitaplatz, kindermädchen, erzieher, krippe, leihoma, babysitten, watch kids, mind kids, kinder aufpassen',
    isLocal: true,
  },
  elderCare: {
    en: 'elder care',
    de: 'Pflege',
    terms:
      'elder care, eldercare, elderly care, senior care, care home, nursing home, caregiver, carer, home care, dementia, assisted living, live in care, pflege, pflegedienst, pflegeheim, altenpflege, pflegekraft, seniorenbetreuung, demenz, pflegegrad, pflegeberatung, pflegeplatz, live alone, living alone, aging parents, ageing parents, pflegebedürftig, allein leben, allein wohnen',
    isLocal: true,
  },
  midwife: {
    en: 'midwife',
    de: 'Hebamme',
    terms:
      'midwife, doula, pregnancy, birth preparation, breastfeeding, postnatal, prenatal, hebamme, schwangerschaft, geburtsvorbereitung, stillberatung, wochenbett',
    isLocal: true,
  },
  petCare: {
    en: 'pet care',
    de: 'Hundesitter',
    terms:
      'dog sitter, dog sitting, pet sitter, pet sitting, cat sitter, cat sitting, dog walker, dog walking, walk dog, walks dogs, look after dog, look after cat, looks after dogs, hundesitter, hundebetreuung, katzensitter, tierbetreuung, gassi, hundepension',
    isLocal: true,
  },
  dogTraining: {
    en: 'dog training',
    de: 'Hundetrainer',
    terms:
      'dog trainer, dog training, puppy training, trains dogs, train dog, dog school, hundetrainer, hundeschule, hundetraining, welpe, hundeerziehung',
    isLocal: true,
  },
  veterinarian: {
    en: 'veterinarian',
    de: 'Tierarzt',
    terms: 'vet, veterinarian, veterinary, tierarzt, tierärztin, tierklinik, tierarztpraxis',
    isLocal: true,
  },
  doctor: {
    en: 'doctor',
    de: 'Arzt',
    terms:
      'doctor, physician, gp, general practitioner, second opinion, surgeon, family doctor, arzt, ärztin, hausarzt, hausärztin, mediziner, zweitmeinung, chirurg, facharzt, internist',
    isLocal: true,
  },
  pediatrics: {
    en: 'pediatrics',
    de: 'Kinderarzt',
    terms: 'pediatrician, paediatrician, children doctor, kinderarzt, kinderärztin',
    parent: 'doctor',
    isLocal: true,
  },
  dermatology: {
    en: 'dermatology',
    de: 'Hautarzt',
    terms: 'dermatologist, dermatology, eczema, hautarzt, hautärztin, dermatologe',
    parent: 'doctor',
    isLocal: true,
  },
  cardiology: {
    en: 'cardiology',
    de: 'Kardiologe',
    terms: 'cardiologist, cardiology, heart specialist, kardiologe, kardiologin, herzspezialist',
    parent: 'doctor',
    isLocal: true,
  },
  orthopedics: {
    en: 'orthopedics',
    de: 'Orthopäde',
    terms:
      'orthopedist, orthopaedic, orthopedic, orthopaedist, sports doctor, sports medicine, orthopäde, orthopädin, sportmediziner',
    parent: 'doctor',
    isLocal: true,
  },
  dentist: {
    en: 'dentist',
    de: 'Zahnarzt',
    terms:
      'dentist, dental, orthodontist, teeth, tooth, toothache, braces, zahnarzt, zahnärztin, kieferorthopäde, zahnschmerzen, zähne, zahnarztpraxis',
    isLocal: true,
  },
  physiotherapy: {
    en: 'physiotherapy',
    de: 'Physiotherapeut',
    terms:
      'physio, physiotherapist, physiotherapy, physical therapist, physical therapy, osteopath, osteopathy, chiropractor, back pain, bad back, back problems, knee, rehab, rehabilitation, injury, injuries, neck pain, slipped disc, physiotherapeut, physiotherapie, krankengymnastik, osteopathie, rückenschmerzen, rücken, knie, bandscheibe, reha, verletzung, schulter, back hurts, hexenschuss',
    isLocal: true,
  },
  massage: {
    en: 'massage',
    de: 'Masseurin',
    terms: 'massage, masseur, massage therapist, masseurin, massagen',
    isLocal: true,
  },
  psychotherapy: {
    en: 'psychotherapy',
    de: 'Psychotherapeut',
    terms:
      'therapist, psychotherapist, psychotherapy, psychologist, counsellor, counselor, counselling, counseling, mental health, depression, anxiety, psychiatrist, couples therapy, couples therapist, psychotherapeut, psychotherapie, psychologe, psychologin, therapeut, paartherapie, paarberatung, therapieplatz, panic attacks, panikattacken, angststörung',
  },
  stress: {
    en: 'stress',
    de: 'Achtsamkeit',
    terms:
      'burnout, burn out, resilience, mindfulness, meditation, breathwork, burned out, burnt out, achtsamkeit, stressbewältigung, resilienz, entspannung, stressmanagement, ausgebrannt, schlafprobleme',
  },
  speechTherapy: {
    en: 'speech therapy',
    de: 'Logopäde',
    terms:
      'speech therapist, speech therapy, occupational therapist, stutter, logopäde, logopädin, logopädie, ergotherapie, ergotherapeut',
    isLocal: true,
  },
  nutrition: {
    en: 'nutrition',
    de: 'Ernährung',
    terms:
      'nutritionist, nutrition, dietitian, dietician, diet, meal plans, lose weight, weight loss, eat healthier, healthy eating, ernährung, ernährungsberater, ernährungsberatung, abnehmen, diät',
  },
  fitness: {
    en: 'fitness',
    de: 'Fitnesstrainer',
    terms:
      'personal trainer, personal training, fitness, gym, strength training, workout, get fit, get in shape, crossfit, fitness coach, fitnesstrainer, krafttraining, personaltrainer, fitnessstudio, fit werden',
    isLocal: true,
  },
  yoga: {
    en: 'yoga',
    de: 'Yogalehrer',
    terms: 'yoga, pilates, yoga teacher, yogalehrer, yogakurs, yogastunden',
    isLocal: true,
  },
  running: {
    en: 'running',
    de: 'Laufpartner',
    terms:
      'marathon, half marathon, running partner, running buddy, running coach, running group, running club, runner, jogging, triathlon, triathlete, trail running, laufpartner, lauftreff, laufgruppe, lauftraining, halbmarathon, joggen, läufer, lauftrainer',
    isLocal: true,
  },
  tennis: {
    en: 'tennis',
    de: 'Tennispartner',
    terms: 'tennis, padel, squash, badminton, tennispartner, tennistrainer',
    isLocal: true,
  },
  golf: { en: 'golf', de: 'Golfpartner', terms: 'golf, golfer, golfing, golfpartner', isLocal: true },
  sailing: {
    en: 'sailing',
    de: 'Segeln',
    terms:
      'sailing, sailor, sail, sails, skipper, sailboat, segeln, segelboot, segler, segelt, segelschein, boot, segeltörn',
  },
  climbing: {
    en: 'climbing',
    de: 'Klettern',
    terms: 'climbing, bouldering, climber, climbs, klettern, bouldern, kletterpartner, klettert',
  },
  hiking: {
    en: 'hiking',
    de: 'Wandern',
    terms: 'hiking, hike, trekking, mountain guide, mountaineering, hiker, wandern, bergführer, wanderung, bergtour',
  },
  cycling: {
    en: 'cycling',
    de: 'Radfahren',
    terms: 'cycling, cyclist, road bike, mountain bike, mountain biking, radfahren, rennrad, radtour',
  },
  skiing: {
    en: 'skiing',
    de: 'Skifahren',
    terms: 'skiing, ski, snowboard, ski instructor, skifahren, skilehrer, skitour',
  },
  swimming: {
    en: 'swimming',
    de: 'Schwimmen',
    terms: 'swimming, swim, surfing, diving, scuba, schwimmen, schwimmkurs, surfen, tauchen',
    isLocal: true,
  },
  dancing: {
    en: 'dancing',
    de: 'Tanzen',
    terms: 'dance, dancing, tango, salsa, ballet, tanzen, tanzkurs, tanzlehrer, tanzpartner',
    isLocal: true,
  },
  football: { en: 'football', de: 'Fußball', terms: 'football, soccer, fußball', isLocal: true },
  chess: { en: 'chess', de: 'Schach', terms: 'chess, schach' },
  riding: {
    en: 'riding',
    de: 'Pferd',
    terms: 'horse, horse riding, riding lessons, pferd, reiten, reitunterricht',
    isLocal: true,
  },
  beauty: {
    en: 'beauty',
    de: 'Friseur',
    terms: 'hairdresser, hair stylist, barber, makeup, make up artist, beautician, friseur, visagist, kosmetikerin',
    isLocal: true,
  },
  criminalLaw: {
    en: 'criminal law',
    de: 'Criminal Law',
    terms:
      'criminal law, criminal lawyer, criminal defence, criminal defense, defence lawyer, defense attorney, strafverteidiger, strafrecht',
    parent: 'legal',
  },
  freight: {
    en: 'freight',
    de: 'Freight',
    terms:
      'freight, freight forwarder, sea freight, air freight, forwarding, haulage, trucking, container, pallets, spedition, spediteur, fracht, seefracht, luftfracht, paletten',
    parent: 'logistics',
  },
};
