import type { Cues } from '../types';

export const FINANCE_AND_LAW_CUES: Cues = {
  tax: `deduct owe penalty fine letter revenue declare deadline refund freelance earnings expenses crypto gains brief
    frist erstattung angeben einnahmen absetzen`,
  bookkeeping: `pile piling mess invoices paperwork figures year quarter expenses reconcile statements bank behind
    drawer shoebox stapel chaos kontoauszüge ordner rechnung`,
  payroll: `pay paying hired employee staff wages salary contributions payslip bezahlen eingestellt angestellte
    gehalt abrechnen`,
  cfo: `cash money running figures numbers profit profitable losing margin forecast spreadsheet board costs burn geld
    zahlen gewinn verlust überblick knapp budget`,
  debtCollection: `customer client pay paid bill invoice ignoring ignores reminder owes late money outstanding
    ghosted kunde zahlt zahlen rechnung bezahlt geld erinnerung`,
  insolvency: 'broke bust creditors bills wages afford collapse debts gläubiger zahlen schließen',
  debtAdvice: 'credit card repayments bills owe bailiff creditors raten gerichtsvollzieher dispo',
  payments: 'card cash pay checkout fees customers contactless karte bargeld bezahlen gebühren',
  investment: 'money cash runway running backers shares idea startup scale geld anteile',
  angel: 'money cash runway backers idea startup seed prototype bootstrapped geld',
  loan: `money cash afford bank machine equipment expand gap bridge turned refused geld abgelehnt überbrücken
    anschaffen`,
  mortgage: `house flat apartment home buy bank afford interest deposit rate dream haus wohnung kaufen eigenheim
    leisten`,
  grants: 'government state public eu money research innovation ministry repay equity shares staat forschung geld',
  crowdfunding: 'fans backers preorders community crowd campaign vorbestellungen',
  mergers: `retire retiring sell buyer company business firm factory hand children offer competitor worth take
    ruhestand käufer aufhören betrieb übergeben übernehmen`,
  donations: 'charity money club cause givers verein geld sammeln',
  wealth: `money savings account sitting inflation stocks shares interest future old inherited bonus aside grow geld
    konto girokonto zinsen erspartes`,
  pensions: 'old age retire enough future employed alter vorsorgen später',
  insurance: `damage accident risk protect protected claim sues pay happens mistake fire theft schaden unfall risiko
    passiert haften policy covered`,
  legal: 'court letter threatening threat rights sues judge summons drohen droht rechte vorladung',
  contractLaw: `sign signed terms pages understand agreement supplier client clause breach read unterschrift
    bedingungen verstehen signing unterschreiben`,
  corporateLaw: `shares founders cofounder equity investor found register entity stake split anteile gründen
    beteiligen leaving half company keep official business project side legal`,
  employmentLaw: `employee staff worker fire sack boss job work notice overtime rid sick warning pregnant terminated
    mitarbeiter chef überstunden loswerden rausgeworfen handed termination dismissed redundant severance package
    probation employer arbeitgeber`,
  patent: `copy copies steal stealing idea invented mechanism device competitor protect technology kopieren klauen
    idee schützen nachbauen`,
  trademark: `name logo brand competitor identical similar same protect copy using rival konkurrent schützen gleichen
    ähnlich`,
  copyright: 'photos pictures song text used permission stolen copied licence bilder erlaubnis geklaut',
  mediaLaw: 'lies false review reputation article slander lügen bewertung rufmord',
  privacy: `data personal store stored delete tracking addresses emails allowed regulator fine leak daten speichern
    löschen erlaubt`,
  productCertification: `legally sell europe eu approval approved gadget device standards safety tests paperwork
    allowed gerät norm zulassen prüfzeichen`,
  medicalRegulation: 'approval approved device medical regulator clinical notified zulassen',
  notary: 'signature witness official officially stamp deed certified sworn unterschrift urkunde amtlich kaufvertrag',
  familyLaw: `wife husband spouse ex left leaving kids children over cheated cheating affair moved assets ehemann
    ehefrau ausgezogen verlassen kinder`,
  inheritance: `died death dead mother father brother sister siblings aunt uncle grandmother house gets leave left
    share dies geschwister bruder schwester tod haus sterbe estate`,
  tenancyLaw: `landlord landlady tenant flat apartment rent notice throw kick refuses lease vermieter wohnung miete
    rauswerfen kündigt`,
  immigration: `foreign foreigner abroad expires expiring stay papers legally allowed hire country authorities
    embassy ausland ausländisch papiere bleiben läuft botschaft passport`,
  criminalLaw: `accused court trial jail prison fraud theft caught questioned raid anzeige betrug gefängnis vorladung
    durchsuchung`,
  trafficLaw: 'licence points camera driving caught crash speed führerschein punkte blitzer',
  consumerLaw: 'refund airline cancelled warranty scammed storniert garantie',
  mediation: `cofounder partner partners neighbour siblings colleagues agree fight argue shouting speaking rows
    neutral talk mitgründer nachbar einigen reden tension`,
  leasing: 'vans cars fleet buy afford monthly raten',
  factoring: 'days wait pay invoices cash gap ninety zahlungsziel',
  audit: 'accounts checked bank investors independent sign prüfen',
  currencyExchange: 'dollar dollars exchange rate pounds currency wechselkurs',
  bankAccount: 'bank account closed open konto',
  businessInsurance: 'client sues mistake damage claim liable schaden haftung',
  healthInsurance: 'premiums doctor hospital sick insured beiträge krankenkasse',
  lifeInsurance: 'die disabled unable family income ill',
  injuryLaw: 'surgeon botched operation accident hurt compensation entschädigung',
  constructionLaw: 'builder botched defects contractor unfinished mängel baufirma',
  conveyancing: 'neighbour boundary fence plot easement nachbar grenze',
  investigation: 'cheating stealing spy suspect missing trace betrügt',
  internationalTax: 'abroad countries twice residence foreign tax ausland',
  sponsoring: 'club team jerseys event money trikots',
};
