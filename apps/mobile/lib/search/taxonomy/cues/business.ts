import type { Cues } from '../types';

export const BUSINESS_CUES: Cues = {
  graphicDesign: 'look ugly amateur layout menu invitation banner leaflet pretty aussehen hässlich einladung',
  branding: `look looks dated outdated amateur homemade colours image recognisable clipart stand aussehen altbacken
    veraltet farben call name names naming nennen identity auftritt`,
  ux: `users people app button find understand confused quit leave signup abandon complicated navigate screen nutzer
    verstehen kompliziert abbrechen software figure impossible complain intuitive`,
  pitch: 'investors story boring ugly presentation demo convince bored investoren überzeugen langweilig',
  illustration: 'pictures draw drawn children book characters artwork story bilder zeichnen kinderbuch figuren',
  animation: 'explain understand product short clip cartoon minute complicated erklären verstehen',
  signage: 'shop door facade letters outside passersby entrance laden fassade buchstaben',
  printing: 'copies flyers posters brochures invitations paper leaflets auflage exemplare papier printed gedruckt',
  merchandise: 'shirts tops tees jerseys caps mugs bags logo branded printed crew trikots tassen bedrucken',
  portraitPhoto: 'picture selfie profile face linkedin outdated cv bild',
  productPhoto: 'pictures images shop listing products catalogue phone dark blurry bilder produkte',
  weddingPhoto: 'married marry wedding pictures capture day heiraten bilder festhalten',
  video: 'film clip movie camera youtube spot advert werbespot drehen kamera',
  audio: 'sound recording record song album hiss demo aufnahme aufnehmen klang rauschen',
  voiceOver: 'voice read narrate speak video stimme sprechen',
  podcast: 'episodes show listeners interviews record folgen hörer',
  mediaDigitising: 'tapes reels old slides negatives camcorder box kassetten',
  copywriting: 'text texts website homepage boring dull sounds wrote words describe message langweilig klingt',
  ghostwriting: 'book story write life memories time buch erinnerungen aufschreiben',
  editing: 'mistakes errors grammar check manuscript thesis paper polish english read draft fehler grammatik lesen',
  publishing: 'novel book manuscript finished written print bookshops rejected geschrieben fertig',
  translation: 'language foreign document manual letter read understand version sprache dokument verstehen',
  certifiedTranslation: `certificate diploma birth official registry authorities accept foreign urkunde zeugnis
    standesamt behörde`,
  interpreting: `speak language delegation meeting visitors understand appointment sprache spricht besuch english
    chinese visiting supplier`,
  pr: `heard knows launch story magazine tv radio papers article attention reputation scandal written bekannt kennt
    artikel fernsehen coverage featured`,
  genealogy: `grandfather grandmother great roots origin came emigrated relatives archive urgroßvater herkunft
    wurzeln`,
  marketing: 'nobody heard knows customers awareness known attention advertise kennt kunden bekannt',
  seo: `website site find finds found visitors visits online appear competitors internet results invisible webseite
    findet gefunden search searches besucher`,
  paidAds: 'clicks budget burning spend campaigns advertising facebook google convert klicks werbung',
  socialMedia: 'post posting likes account channel feed engagement audience online viral kanal reichweite',
  emailMarketing: `subscribers emails opens spam list unsubscribe abonnenten buy repeat again return contact
    customers mails wiederkommen`,
  conversion: 'visitors buy buys basket cart checkout traffic leave shop besucher kauft warenkorb',
  marketResearch: 'market demand competitors buy target size nachfrage zielgruppe idea big potential niche',
  userResearch: 'users customers think cancel leave understand feedback ask nutzer kunden',
  pricing: `cheap expensive charge price fees underpriced discount billig teuer verlangen subscription tiers plans
    rates quote underpricing discounts`,
  sales: 'deals close closing customers prospects demos sign revenue selling buy abschluss kunden umsatz',
  leadGeneration: `customers clients prospects pipeline empty dried meetings calls orders referrals kunden aufträge
    flaute`,
  salesTraining: 'reps salespeople close deals objections calls verkäufer abschluss',
  negotiation: `raise underpaid salary offer boss haggle terms unterbezahlt earns colleague paid less money promotion
    verdient`,
  retailListing: 'shelves shelf stores shops stocked chains supermarket product snack drink regal läden handel',
  marketEntry: 'abroad foreign overseas country market launch expand selling business export ausland markt',
  tenders: 'government council city public authority contract sell municipality ministry behörde stadt auftrag',
  customerSupport: `customers wait answer reply emails tickets phone calls questions complain inbox kunden warten
    antwort anfragen`,
  startupAdvice: 'idea start own business found quit freelance gründen idee selbstständig',
  cto: 'technical tech developers code judge architecture nontechnical lead technisch',
  projectManagement: 'deadlines late delayed schedule behind chaos coordinate overrun verzug fristen',
  agile: 'team deadlines ship slow meetings releases estimates',
  processes: 'slow chaos workflow waste delays production efficient mistakes ablauf langsam',
  assistant: 'emails appointments diary admin organise travel drowning bookings termine mails calendar',
  sustainability: 'climate green environmental emissions report impact planet eco klima umwelt bericht',
  workSafety: 'accident injured workers inspector hazards unfall berufsgenossenschaft',
  recruiting: `applies apply applications vacancy position job ad advert people staff hire fill candidates bewirbt
    stelle leute personal shortage`,
  techRecruiting: 'developers engineers programmers hire fill applies position entwickler stelle',
  careRecruiting: 'nurses carers shifts ward staff staffing hospital fill pflegekräfte schichten',
  hr: `employees staff people quit quitting leaving resign resigned policies reviews growing mitarbeiter kündigen
    earns pay salaries unfair fair`,
  leadership: `team manager boss lead leading promoted staff respect manage delegate feedback chef chefin führen
    mitarbeiter reporting reports depth people responsibility head`,
  career: `job work hate dread bored stuck quit profession living change direction applications unemployed lost else
    beruf arbeit wechseln arbeitslos`,
  speakingCoach: `talk speech speak present crowd audience nervous sweat voice trembles blank terrified conference
    panic front rede vortrag sprechen zittern hoarse lecture throat heiser keynote toast television tv interview
    radio fernsehen stage shaking`,
  teamDevelopment: 'team mood atmosphere colleagues together trust remote departments bond stimmung kollegen',
  facilitation: 'meetings workshop circles decisions offsite neutral agenda besprechungen',
  events: `party celebration conference anniversary organise guests gala hundred feier fest organisieren delegates
    organised attendees congress`,
  offsites: 'team getaway days together mountains retreat colleagues ausflug',
  tradeFair: 'fair expo stand exhibit exhibiting ausstellen',
  content: 'blog articles write publish expertise topics themen',
  influencer: 'creators instagram followers promote recommend famous',
  communityBuilding: 'community members forum users fans mitglieder',
  distribution: 'shops dealers retailers abroad stock carry händler',
  franchise: 'locations concept branches expand copy filialen',
  strategy: 'direction growth stalled plateau future focus vision wachstum richtung',
  mentoring: 'experienced advice done sounding alone founder erfahren bounce ideas built wisdom guidance',
  productManagement: 'features prioritise build next roadmap requests priorisieren',
  quality: 'defects rejects complaints returns faulty certified ausschuss reklamationen',
  fireSafety: 'fire evacuation escape exits alarm brigade feuer fluchtweg',
  firstAid: 'emergency collapsed choking resuscitate notfall',
  executiveSearch: 'ceo cfo director successor senior replace resigned board vorstand',
  tempStaffing: 'season harvest peak christmas hands extra rush saison ernte',
  employerBranding: 'attractive employer applicants reputation arbeitgeber',
  diversity: 'women male diverse bias minorities frauen',
  intercultural: 'culture offended misunderstandings customs manners kultur',
  productivity: 'focus distracted procrastinate deadlines chaos aufschieben',
  technicalWriting: 'manual instructions documentation understand customers anleitung',
  speechwriting: 'speech toast best wedding say anniversary rede',
  subtitling: 'video deaf muted foreign viewers',
  transcription: 'recordings interviews type hours audio aufnahmen',
  droneFootage: 'above air bird view oben luft',
  composing: 'music melody theme score tune original musik melodie',
  retouching: 'faded torn photo background remove verblasst',
  visualisation: 'show built look realistic buyers picture',
  industrialDesign: 'product shape ugly ergonomic looks form',
  packagingDesign: 'jars bottles label shelf look pack etikett',
  eventPhoto: 'pictures conference party gala capture',
  propertyPhoto: 'pictures listing flat house rooms',
  livestreaming: 'attendees watch remote online broadcast home travel stream übertragen zuschauen',
  eventTechnology: 'hear speakers sound stage lights screen hall ton',
  digitalisation: 'paper fax folders binders forms ordner papier',
  hotelRevenue: 'rooms empty commission booking guests beds zimmer leer',
};
