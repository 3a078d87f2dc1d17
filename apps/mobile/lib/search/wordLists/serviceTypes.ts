export type ServiceType = keyof typeof SERVICE_TYPE_WORDS;

/** What is done with a subject. A piano teacher, a piano tuner and a piano dealer are not interchangeable. */
export const SERVICE_TYPE_WORDS = {
  teaching: `teach teacher taught tutor lesson class course workshop seminar instructor learn trains training trainer coach
    bootcamp school tuition masterclass students pupils schüler unterricht unterrichtet lehrer lehrt lernen beibringen beibringt kurs schulung schult schule nachhilfe stunden ausbilder`,
  improvement: `improve brush practise fluent verbessern auffrischen aufbessern üben bringt`,
  repair: `repair fix mend restore restoration restorer refurbish tune tuner overhaul maintain servicing
    serviced broken broke cracked damaged faulty mechanic technician reupholster reparieren reparatur restaurieren
    restaurator restauration stimmen stimmt stimmer warten wartet wartung kaputt defekt werkstatt mechaniker überholt`,
  supply: `sell sold sale seller buy bought purchase supply supplier dealer wholesale wholesaler import importer produce
    producer manufacture manufacturer maker grow grower breed breeder stock used secondhand verkaufen verkauft verkauf
    kaufen kauft liefern liefert lieferant händler handelt großhandel importieren produzieren herstellen hersteller
    fertigt züchtet züchter gebraucht vertreibt
    deliver delivery`,
  rental: `rent rental lend borrow lease charter sublet mieten miete vermieten vermietet vermietung leihen ausleihen
    verleihen verleiht verleih chartern`,
  installation: `install installer installation fitter mount installieren einbauen einbau montieren montage monteur`,
  companionship: `partner buddy companion mate opponent teammate play spielen spielt mitspieler mitstreiter gruppe`,
  transport: `haul moved transported transportieren überführt überführung`,
  inspection: `inspect inspection inspector appraise appraisal appraiser valuation value valuer authenticate
    checked worth wert gutachten gutachter begutachtet prüft prüfer schätzen schätzt sachverständiger`,
  storage: `store storage boarding mooring berth lagern einlagern stellplatz liegeplatz`,
  software: `software tool app platform saas plattform`,
};

/** In an offer, these singular forms name where somebody works: "has a metal workshop". */
export const PREMISES_WORDS: readonly string[] = ['workshop', 'store'];

/** Types that one provider usually offers together. */
export const COMPATIBLE_SERVICE_TYPES: readonly (readonly ServiceType[])[] = [
  ['supply', 'installation'],
  ['teaching', 'improvement'],
];
