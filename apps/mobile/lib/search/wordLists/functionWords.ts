export type FunctionWordClass = keyof typeof FUNCTION_WORDS;

/** Words that carry grammar and no subject. They are skipped inside taxonomy phrases. */
export const FUNCTION_WORDS = {
  /** Starts a clause. */
  boundary: `. ; : ! ? ( ) – — but because since although so while when whenever if before until plus also
    aber weil da obwohl wenn bevor nachdem denn sondern außerdem`,
  conjunction: `, & and or und oder sowie bzw`,
  /** Introduces the audience or purpose: "software for hospitals". */
  audience: `for to für fürs`,
  preposition: `in into on onto at with without from by about around near across over through during between against
    under via per like of im ins am an ans auf bei beim mit ohne von vom aus nach um über unter zwischen gegen durch
    wegen zum zur vor seit ab bis`,
  /** Starts the clause that states what is needed. */
  request: `need needs needed want wants wanted looking seeks seeking seek searching hunting wishes requires
    sucht suche suchen gesucht braucht brauche brauchen bräuchte benötigt benötige möchte möchten will wünscht`,
  filler: `a the this that these those some any each every all both i me my mine we us our you your he him his she her
    they them their its who whom whose which what where how why there here is are was were be been being am has have
    had having can could would should shall may might must s t d ll m re ve don doesn didn isn as than then too very
    just still yet already really quite now currently anyone anybody someone somebody something anything everything
    everyone one please himself herself myself themselves ourselves only even ever again much many more most
    der die das den dem des ein eine einen einem einer eines ich mir mich mein meine meinen meinem meiner meines wir
    uns unser unsere unseren unserem unserer unseres er sie es ihm ihn ihr ihre ihren ihrem ihrer ihres ihnen sein
    seine seinen seinem seiner seines sich wer wen wem wessen welche welcher welchen welches wo wie ist sind war waren
    bin hat habe hab haben hatte hätte kann können könnte muss müssen soll sollte wird werden würde wurde auch noch
    schon nur sehr mal gerade jetzt gern gerne bitte jemand jemanden jemandem etwas als dass zu dafür damit dabei
    davon dazu diese dieser diesen dieses alle alles allem jede jeden jeder selbst ganz mehr viel viele immer
    eigentlich denn doch wieder man`,
};

/** Words that belong to a phrase only in its exact order: "set up", "IT support", "new clients". */
export const PARTICLES = `it up out off down after back away not no never new first own do does doing did go get
  nicht kein keine keinen neu neue neuen neuer neues eigene eigenen eigenes`;

/** Words that say that somebody needs or offers something, but not what. All inflections count. */
export const GENERIC_WORDS = `able above abroad access act active actually add administrator adult advice advise
  adviser advisor affordable afraid agency ago ahead almost along always ambitious analyst annual another anymore
  anywhere april area arrange asap ask assessment assist assistance associate august autumn available awful bad badly
  base became become begin beginner behind bespoke best better big blind boost brand brilliant bring broker brother
  brought budget build built business busy call came capable care catch certain certified change chat cheap check
  chief child children classic clear client close co cofounder colleague come commercial company competent complete
  connect constant consult consultancy consultant consultation contact contain continue coordinator cope cost couple
  cover create current custom customer cut dad daily daughter day deal december decent decide depend desperate detail
  develop different directly director dozen dread early easy eight eighty electric else employee engineer enjoy enough
  entire especially evening everywhere ex excellent executive expect experience experienced expert expertise extra
  family fast father february fed feedback feel felt few field fifty figure finally find finish firm five fix flow
  focus former forty found founder four free freelance freelancer fresh friday friend friendly full gave general give
  getting goes going good got grab great group grow guidance guide guy half handle happen happy hard hate head hear
  heard help high hold hope host hour huge hundred husband idea ideal ideally include including increase independent
  industry input insight interested intro introduce introduction issue january join july june junior keen keep kept
  kick kid kind knew know known lady land large last late lately later launch lead leave left level licensed like line
  list little live local long look lose lost lot love low made main mainly maintenance make man manage management
  manager march market matter maybe medium meet member mention met mid mind modern mom monday month monthly morning
  mostly mother mum name named nearby nearly network next nice night nine november occasional october offer officer
  often old once open operator opinion option organisation organise organization other own owner parent part partner
  people perfect person personally place plan planner point poor possible practice practitioner premise prepare
  previous price private pro probably problem process product professional program programme project proper properly
  provide provider put qualified quality quarter question quick quickly ran rate rather reach ready real really recent
  recently recommend recommendation redo reduce refer regular reliable rely replace review right route run said same
  saturday save saw say scale scheme search second sector see seem senior september serious serve service session set
  setup seven several short show side similar simple single sister six sixty size sized skilled small sme social solid
  solution sometimes somewhere son soon sort spare speak specialise specialist speciality spend spot spring stable
  start startup stay stop strategist strong struggle stuck studio stuff suitable summer sunday support sure system
  take talented talk team technician tell ten terrible thing think thirty thousand three thursday time tiny tip tired
  today together tomorrow took top total trained trouble trust trustworthy try tuesday turn twelve twenty twice two
  type upcoming update upgrade urgent urgently use used usually visit wait way wednesday week weekend weekly well
  whole wife willing win winter wish woman wonder work world worried worry year yearly yesterday young
  abend agentur aktuell alt anbieter andere anfänger angebot arbeiten arbeitet bald beauftragter begleiten begleitet
  begleitung bekommen bekommt beraten berater beratung bereich bereits berät betreibt betrieb bezahlbar bieten bietet
  bisher bleiben branche bruder büro demnächst denkt dezember dienst dienstag dienstleister donnerstag drei dringend
  ehemalig einfach eltern empfehlen empfehlung endlich entwickeln entwickelt erfahren erfahrung erledigen erledigt
  erste erstellen erstellt erwachsene experte fachfrau fachkraft fachmann familie februar finden findet firma firmen
  frage fragen frau frei freiberuflich freitag freund freundin früher frühjahr fähig führt fünf ganze gebe geben geht
  gelegentlich geschäftsführer getroffen gibt gleich groß gründer gut günstig heißt helfen herbst heute hieß hilfe
  hilft hoch holen ingenieur inhaber inzwischen jahr jahre januar juli jung juni kapazität kapazitäten kauffrau
  kaufmann kenne kennen kennengelernt kennt kind kinder klein klären kollege kollegin kommen kommt kompetent komplett
  kontakt kosten kunde kunden kurz kurzfristig kümmern kümmert lange lassen laufend leben lebt leiter leitet leitung
  letzte leute lässt lösung machen macht mai mann markt meister mitarbeiter mittelstand mittelständisch mittwoch monat
  montag morgen mutter märz nebenbei nehmen neu nimmt nächste nähe oft oktober ordentlich organisiert passend planen
  plant praxis problem probleme produkt profi projekt prüfen pädagoge pädagogin rat referent regelmäßig richtig sagen
  sagt samstag schnell schwer schwerpunkt schwester sechs sehen seit selbstständig selbständig sieht sitzt sohn sommer
  sonntag spezialisiert spezialist stehen steht tag techniker termin termine thema tipp tipps tochter treffen typ
  unbedingt unternehmen unterstützen unterstützt unterstützung vater vermitteln vermittelt vernünftig verschieden
  versucht vier weitere weiß wissen woche wochenende wohnen wohnt zeig zeit zuverlässig zwei zweite ärger überlegt
  übernehmen übernimmt`;

/** Mark a question that describes a remembered person instead of a need. */
export const RECOLLECTION_WORDS = `met guy woman lady bloke fellow chap gentleman remember did wore wears trug trägt
  kennengelernt getroffen traf hieß typ dame`;

/** Start a question that asks for somebody directly. */
export const REQUEST_OPENERS = `who whom whose which do does is are any anyone anybody find show list search can could
  wer wen wem wessen welche welcher kenne kennst gibt habe hab ist kann finde zeig zeige`;

/** Say why the user visits a place, and not whom they look for there. */
export const VISIT_WORDS = `coffee drink drinks beer lunch dinner breakfast trip conference flying travelling traveling
  meet catch lives based treffen besuchen wohnt kaffee bier essen mittagessen abendessen reise konferenz fliege fahre`;

/** Beside a name, these ask for a field of that contact: "what is Sarah's email?" */
export const FIELD_WORDS = `email mail e phone number mobile address birthday details whats nummer telefonnummer handynummer
  adresse mailadresse geburtstag kontaktdaten`;

/** Mark a question about where a contact's family is. */
export const FAMILY_WORDS = `family parents relatives roots mother father familie eltern verwandte verwandtschaft`;
