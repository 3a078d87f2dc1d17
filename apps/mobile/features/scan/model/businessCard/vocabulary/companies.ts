import { createWordSet, parseList } from '../words';

const LEGAL_FORM_WORDS = String.raw`g?gmbh|mbh|ltda?|limited|inc|incorporated|ll[cp]|pllc|plc|corp|corporation|pty|pvt|pte|sarl|sàrl|sasu|eurl|srl|gbr|ohg|kgaa|partg|partgmbb|mbb|aps|oyj?|bvba|lda|fze|bhd`;
/** These are also ordinary words, names or degrees, so they count only in this spelling. */
const LEGAL_FORM_ABBREVIATIONS = String.raw`AG|KG|OG|UG|SE|eG|AB|AS|ASA|A/S|SA|SAS|SL|BV|NV|LP|SpA|CIC|Co\.?|CO\.|e\. ?[KVU]\.|S\. ?[ALC]\.?(?: ?[SU]\.?)?|[BN]\.V\.?|P\.C\.|K\.K\.|A\.Ş\.|[Ss]\.[rRpP]\.[lLaAo]\.?|Sp\. z o\. ?o\.`;

export const LEGAL_FORM_PATTERNS = [
  new RegExp(String.raw`[ ,(](?:${LEGAL_FORM_WORDS})(?![\p{L}-])`, 'iu'),
  new RegExp(String.raw`[^,] (?:${LEGAL_FORM_ABBREVIATIONS})(?:$| [&(])|, (?:S\.[AL]\.|P\.C\.|LP)`, 'u'),
];

export const INDUSTRY_WORDS = createWordSet(`
  abogados, academy, accountants, accounting, advisors, advisory, aerospace, agence, agency, ai, analytics, apartments
  architects, architecture, architekten, asociados, associates, associati, association, atelier, attorneys, auto
  automation, automotive, bakery, bank, bar, bio, biotech, blumen, bodegas, books, boulangerie, boutique, brewery
  brewing, brothers, builders, cabinet, cafe, capital, care, catering, center, centre, chambers, chemicals, cleaning
  clinic, cloud, club, coaching, coffee, collective, college, communications, company, conseil, construction
  consultancy, consultants, consulting, cooperative, council, creative, data, dental, design, designs, digital
  domaine, dynamics, electric, electrical, electronics, energy, engineering, enterprises, equity, estate, estates
  estudio, events, exports, farm, farms, films, finance, financial, fitness, foods, foundation, freight, fund, gallery
  games, garage, gardens, global, group, groupe, grupo, gruppo, health, healthcare, heating, holding, holdings, homes
  hospital, hotel, imports, industries, institute, insurance, interiors, international, investments, joinery, kitchen
  lab, laboratories, labs, landscapes, landscaping, law, lawyers, legal, logistics, maison, management, manufacturing
  marine, marketing, media, medical, mortgage, motors, museum, network, networks, partners, pharma, pharmacy
  photography, physiotherapy, plumbing, press, productions, properties, property, publishing, realty, rechtsanwälte
  recruitment, research, resort, restaurant, roasters, robotics, roofing, salon, school, sciences, security, services
  shipping, society, société, software, solar, solicitors, solutions, sons, spa, store, studio, studios, supply
  systems, söhne, tech, technologies, technology, textiles, tours, trading, transport, travel, trust, universidad
  university, università, université, ventures, veterinary, wealth, wellness, winery, wines, works, workshop, yoga`);

/** These also match as the end of a compound. */
export const INDUSTRY_SUFFIXES = parseList(`
  agentur, akademie, apotheke, bau, beratung, betrieb, brauerei, bäckerei, büro, dienst, druckerei, gruppe, gärtnerei
  handel, hochschule, immobilien, institut, kanzlei, klinik, klinikum, logistik, manufaktur, metzgerei, praxis
  rösterei, schreinerei, schule, sparkasse, stiftung, systeme, technik, tischlerei, treuhand, universität, verband
  verein, verlag, versicherung, weingut, werk, werke, werkstatt, zentrum`);

export const DEPARTMENT_WORDS = createWordSet(`
  abteilung, branch, departamento, department, dept, division, département, fachbereich, faculty, fakultät, filiale
  lehrstuhl, niederlassung, team`);
