import { definePhrases } from '../text/PhraseTable';

/** Legal forms and other last words that mark a name as a company's. */
export const COMPANY_SUFFIXES = definePhrases(`
  gmbh, mbh, ag, kg, ug, ohg, gbr, se, eg, ltd, limited, llc, llp, inc, corp, co, plc, ab, bv, nv, sa, sas, sarl, srl
  spa, oy, aps, pty, group, gruppe, holding, holdings, partners, ventures, capital, labs, lab, studio, studios, systems
  solutions, technologies, tech, software, consulting, logistics, logistik, foods, media, bank, health, legal, energy
  industries, trading, robotics, analytics, games, pharma, biotech, motors, insurance, university, college, institute
  tools, supplies, services, international, global, freight, press, solar, networks
  sparkasse, volksbank, hochschule, school, academy
  hospital, clinic, foundation, associates, digital, werke, verlag, stiftung, klinikum, universität, versicherung`);

/** Kinds of business that a name may follow: "his logistics startup Kargo". */
export const COMPANY_NOUNS = definePhrases(`
  company, firm, startup, start-up, business, agency, studio, consultancy, brand, label, shop, bakery, restaurant, charity
  nonprofit, fund, firma, unternehmen, agentur, kanzlei, betrieb, laden, bäckerei`);

/** Shortly before a company noun, these make the company the contact's. */
export const OWNERSHIP_WORDS = definePhrases(`
  his, her, their, runs, owns, founded, co-founded, started, founder, ceo, owner
  sein, seine, seiner, seinem, ihr, ihre, ihrer, ihrem, leitet, führt, betreibt`);

/** Where people meet; a name that holds one of these is no employer. */
export const VENUE_WORDS = definePhrases(`
  conference, conf, summit, expo, meetup, fair, festival, forum, congress, convention, event, party, wedding, dinner
  lunch, breakfast, brunch, drinks, workshop, seminar, webinar, hackathon, gala, show, week, day, days, night, airport
  lounge, gym, train, flight, plane, bar, pub, cafe, club, mixer, reunion, retreat, panel, booth, class, barbecue, bbq
  linkedin, zoom, teams, ces, sxsw, slush, websummit, rotary, toastmasters, school, church, yoga, work, home, last
  messe, konferenz, kongress, tagung, stammtisch, hochzeit, feier, netzwerktreffen, treffen, veranstaltung, flughafen
  zug, sommerfest, gründertreffen, mittagessen, abendessen, frühstück, elternabend, sport, barcamp, empfang, vortrag`);

/** A person's own place of business, whose city is theirs: "has a practice in Leeds". */
export const PREMISES_ENDINGS = `
  practice shop studio salon restaurant bakery brewery farm agency clinic gallery garage firm hotel business cafe
  praxis laden atelier werkstatt kanzlei erei weingut geschaft agentur betrieb`
  .trim()
  .split(/\s+/);

/** These belong to a job title: "head of procurement", "VP Sales", "Leiterin Einkauf". */
export const DEPARTMENTS = definePhrases(`
  sales, marketing, product, products, engineering, design, finance, operations, ops, people, hr, human resources, growth
  procurement, purchasing, legal, it, data, data science|engineering, product design|marketing|management
  research, r&d, partnerships, business development, development, strategy
  communications, comms, customer success|service|support|experience, talent, talent acquisition, innovation, security
  compliance, supply chain, logistics, content, brand, sustainability, quality, technology, staff, digital, production
  analytics, ai, community, events, policy, recruiting, investor relations, e-commerce, ecommerce, manufacturing, risk
  vertrieb, einkauf, personal, finanzen, entwicklung, produktion, logistik, kommunikation, recht, controlling, technik
  forschung, qualität, kundenservice, nachhaltigkeit`);
