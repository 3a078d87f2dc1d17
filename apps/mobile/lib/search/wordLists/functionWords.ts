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
export const GENERIC_WORDS = `help advice advise advisor adviser consult consultant consultancy support assist
  assistance service provide provider offer expert expertise specialist specialise speciality professional pro
  freelance freelancer independent agency firm company business studio practice team owner founder cofounder co head
  lead chief director manager manage management partner broker person people contact guy woman man lady friend
  colleague know knew known find found look search ask tell show list give gave take took make made run ran work
  handle deal sort set put keep kept got use used try hope love keen desperate stuck struggle trouble problem issue
  question recommend recommendation introduce introduction intro talk speak call meet met say said mention think
  start plan prepare organise arrange create build built develop cover guide guidance focus base live stay visit
  good great best better decent proper reliable experience experienced affordable cheap local small big large little
  young old fresh right real nice top senior junior certified qualified licensed trained former urgent urgently
  quick quickly fast soon asap finally badly mainly mostly especially including include several few lot other another
  second next last early late long short full part happy able available free open interested ideally possible
  client customer project thing stuff way kind type area field side name named network market industry sector world
  line solution option idea tip process general private custom bespoke independent regular occasional
  two three four five six seven eight nine ten twelve twenty thirty forty fifty sixty eighty hundred time day week weekend month year quarter hour today
  tomorrow yesterday morning evening night spring summer autumn winter monday tuesday wednesday thursday friday
  saturday sunday january february march april june july august september october november december
  son daughter wife husband mother father mum mom dad parent sister brother kid child children adult beginner family
  hilfe helfen hilft rat beraten berät berater beratung unterstützen unterstützt unterstützung begleiten begleitet
  begleitung bieten bietet anbieter angebot dienstleister dienst experte spezialist spezialisiert fachmann fachfrau
  profi freiberuflich selbstständig selbständig agentur firma firmen unternehmen betrieb büro praxis inhaber gründer
  leiter leitet leitung geschäftsführer meister leute kontakt frau mann typ freund freundin kollege kollegin kennen
  kennt kenne kennengelernt getroffen treffen finden findet machen macht geben gibt gebe nehmen nimmt übernehmen
  übernimmt erledigen erledigt kümmern kümmert arbeiten arbeitet betreibt führt erstellen erstellt entwickeln
  entwickelt planen plant organisiert vermitteln vermittelt empfehlen empfehlung fragen frage thema lassen lässt
  wohnen wohnt leben lebt sitzt kommt kommen geht hieß heißt zeig gut günstig zuverlässig erfahren erfahrung klein
  groß alt jung passend ordentlich dringend endlich schnell bald kurzfristig laufend frei nächste letzte weitere
  andere kunde kunden projekt bereich branche markt lösung nähe zwei drei vier fünf sechs zeit tag woche wochenende
  monat jahr jahre heute morgen abend frühjahr sommer herbst montag dienstag mittwoch donnerstag freitag samstag
  sonntag januar februar märz mai juni juli oktober dezember sohn tochter mutter vater eltern schwester bruder kind
  kinder erwachsene anfänger familie
  maintenance cost price rate budget system setup opinion feedback input insight access detail level quality kosten along above behind ahead well simple easy hard clear high low large huge tiny modern classic main whole entire current recent previous ex
  next upcoming own single same different similar certain serious terrible awful bad poor constant complete total
  perfect ideal suitable trustworthy skilled capable competent talented strong solid excellent brilliant willing
  ready sure spare extra enough half couple dozen thousand mid size sized medium ambitious active busy friendly
  become became come came leave left bring brought turn feel felt seem hear heard see saw wish stop finish begin
  continue decide expect happen like enjoy hate dread worry worried afraid fed tired lost lose wonder figure serve
  act cope rely depend reach connect point refer chat catch grab mind care matter check review redo update upgrade
  change replace add fix launch grow scale boost increase reduce cut save win land close join host hold
  mostly usually often sometimes always lately recently soon later ago anymore properly personally directly together
  abroad nearby somewhere anywhere everywhere else really actually probably maybe rather almost nearly twice once
  daily weekly monthly yearly annual startup sme brand product organisation organization group member employee
  ehemalig früher aktuell bisher neu einfach schwer hoch richtig komplett ganze erste zweite gleich verschieden
  kompetent fähig vernünftig bezahlbar mittelständisch mittelstand regelmäßig gelegentlich nebenbei inzwischen
  unbedingt demnächst bereits seit lange kurz oft weiß wissen sagen sagt sehen sieht stehen steht bleiben holen
  bekommen bekommt überlegt versucht denkt klären prüfen schwerpunkt kapazität kapazitäten termin termine produkt
  mitarbeiter problem probleme ärger tipp tipps`;

/** Mark a question that describes a remembered person instead of a need. */
export const RECOLLECTION_WORDS = `met guy woman lady bloke fellow chap remember
  kennengelernt getroffen traf hieß typ dame`;

/** Mark a question about where a contact's family is. */
export const FAMILY_WORDS = `family parents relatives roots mother father familie eltern verwandte verwandtschaft`;
