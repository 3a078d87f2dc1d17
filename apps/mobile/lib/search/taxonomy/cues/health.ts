import type { Cues } from '../types';

export const HEALTH_CUES: Cues = {
  generalPractice: 'fever cough flu ill sick dizzy tired blood fieber husten krank schwindel',
  pediatrics: `child baby toddler son daughter fever cough rash earache sick kind fieber husten temperature vomiting
    chickenpox`,
  dermatology: 'spot spots itching itch patch red freckle pimples sunburn fleck juckt pickel',
  cardiology: 'chest racing pulse beat breath flutter skips brust puls stolpert heart herz',
  orthopedics: 'knee hip joint bone shoulder operation cartilage walk knie gelenk knochen',
  neurology: 'numb tingling tremor dizzy seizures headache taub kribbeln schwindel',
  fertility: 'pregnant baby trying years schwanger kinderwunsch',
  eyeCare: 'see vision sight eye sehen eyes augen',
  optician: 'read see squint blurry vision print length distance eyes lesen sehen unscharf',
  ent: 'ear ears nose throat ringing hoarse ohr nase hals',
  hearing: `deaf loud tv repeat ears shout volume taub laut fernseher telly television blast grandpa grandma misses
    understand opa hear`,
  allergies: 'sneezing pollen itchy spring niesen',
  gastroenterology: 'belly digestion heartburn bowel cramps bauch verdauung sodbrennen',
  dentist: 'chew chewing bite jaw mouth bleeding throbbing hurts sensitive cheek kauen kiefer zahnfleisch backe',
  orthodontics: 'crooked overbite gap teeth schief',
  physiotherapy: `back neck leg arm foot muscle joint bend lift lifting walk stairs running move sitting ache fell
    bein fuß muskel bücken laufen torn twisted heel calf stiff wade`,
  massage: 'tense tension knots shoulders neck relax stiff verspannt',
  speechTherapy: `speak speaks talk talks talking words understand child son daughter old sentences letter spricht
    sprechen wörter verstehen sounds`,
  occupationalTherapy: 'pencil clumsy handwriting stroke grip stift',
  psychotherapy: `sad crying cry worry fear afraid scared low dark mood bed joy empty thoughts feel talk traurig
    weinen grübeln antrieb lonely einsam mental terrified panicky crowds`,
  couplesTherapy: `wife husband partner boyfriend girlfriend spouse argue fight apart together love affair strangers
    ehefrau ehemann freundin streiten auseinandergelebt frau mann nichts sagen nothing say`,
  childTherapy: 'teenager teen son daughter withdrawn school anxious sad zurückgezogen',
  grief: 'died death loss lost passed miss mourning tod verlust gestorben',
  addiction: 'quit drink drinks drugs smoke vaping habit bottle trinkt aufhören patches gum light tried',
  stress: 'tired work pressure cope energy edge breakdown relax weekends müde druck arbeit',
  meditation: 'calm mind racing thoughts relax breathe restless peace focus ruhe gedanken',
  sleep: 'night awake tired bed asleep wake tossing nacht müde',
  nutrition: 'eat food weight sugar fat meals snack heavy gained belly diabetes essen gewicht zugenommen zucker',
  fitness: `breath stairs weak belly weight muscles sport gym couch sitting stamina flabby puste kondition bauch
    shape stronger`,
  yoga: 'flexible stretch stretching stiff relax dehnen beweglich',
  running: 'run race kilometres signed pace lauf',
  swimming: 'water afraid pool drown wasser',
  midwife: 'baby due expecting weeks labour newborn trimester bump erwarten wehen',
  lactation: 'breast milk nursing newborn baby feeding brust milch',
  babySleep: 'baby toddler night nights sleep hour cries screams exhausted crib cot schläft schreit nacht nachts',
  parenting: `teenager toddler son daughter screams listen defiant rules behaviour trotz skips school talk fifteen
    sixteen teen phone gaming schwänzt`,
  childcare: `kids children child son daughter twins work afternoons school watch kinder nachmittags betreuen ends
    pickup until six both`,
  daycare: 'work toddler place spot old leave waiting elternzeit platz little baby return september maternity nobody',
  babysitting: 'evening night kids children dinner cinema saturday watch abend ausgehen kinder couple baby date',
  elderCare: `mother father mum dad grandma grandmother grandfather parents old alone fell falls forgets confused
    stove lost wandering cope dress wash mutter vater oma opa eltern vergisst verwirrt allein own night grandpa
    lonely shopping einsam einkaufen`,
  funerals: `death dead bury ashes coffin urn tod urne sarg passed uncle aunt grandmother grandfather arrange
    farewell abschied`,
  tutoring: `school son daughter marks test class teacher behind failed report pupil schule zeugnis fünf sechs klasse
    failing`,
  maths: 'equations sums numbers school failing rechnen gleichungen',
  dyslexia: 'read letters mixes words school write buchstaben lesen reading',
  languageLessons: 'speak language accent fluent rusty understand laws sprache sprechen',
  admissions: 'university college apply essay studium',
  drivingLessons: 'drive failed test wheel parking fahren prüfung',
  styling: 'clothes wardrobe dress look outfit anziehen wear',
  hair: 'grey curls fringe haare locken',
  podiatry: 'toenail feet toe nail fuß zehennagel',
  gynaecology: 'flushes period periods hot hitzewallungen',
  neurodiversity: 'concentrate fidgets hyperactive focus diagnosis zappelig',
  hypnosis: 'smoking fear habit',
  homeCare: 'home mother father hospital discharged nurse daily bedridden bettlägerig night own',
  careHome: 'mother father longer home alone place heim',
  ergonomics: 'desk chair sitting posture staff back sick',
  matchmaking: 'single dates lonely love partner',
  computerLessons: 'grandma mother tablet smartphone internet use',
  studyAbroad: 'year abroad school teenager america ausland',
  tattoos: 'ink cover arm',
  makeup: 'bride face wedding braut',
  martialArts: 'safe unsafe defend attacked walking night wehren',
};
