import { createWordSet, parseList } from '../words';

export const STREET_TYPES = createWordSet(`
  allée, apt, av, ave, avenue, bldg, block, blvd, boulevard, broadway, building, circle, close, court, crescent, ct
  dr, drive, fl, floor, highway, house, hwy, lane, level, ln, mews, parade, parkway, pkwy, pl, place, plaza, plot
  quai, quay, rd, road, room, row, sector, sq, square, st, ste, street, suite, terrace, tower, trail, unit, way, wharf
  yard`);

export const STREET_PREFIXES = createWordSet(`
  av, avda, avenida, calle, carrer, chemin, corso, impasse, paseo, piazza, rua, rue, suite, ul, unit, via, viale`);

export const STREET_SUFFIXES = parseList(`
  allee, chaussee, damm, gade, gasse, gatan, gracht, kade, katu, laan, platz, plein, str, straat, strasse, ufer, veien
  vej, vägen, weg`);

/** The United States, Canada and Australia. */
export const STATE_CODES = new Set(
  `AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NV NY OH OK OR PA
  RI SC SD TN TX UT VA VT WA WI WV WY AB BC MB NB NL NS ON PE QC SK ACT NSW NT QLD TAS VIC`.split(/\s+/),
);

/** Countries, states and counties, which follow the city in an address. */
export const REGIONS = createWordSet(`
  Alabama, Alaska, Alberta, Argentina, Arizona, Arkansas, Australia, Austria, Belgium, Brasil, Brazil
  British Columbia, California, Canada, Chile, China, Colombia, Colorado, Connecticut, Cornwall, Cumbria
  Czech Republic, Danmark, Delaware, Denmark, Deutschland, Devon, Gwynedd, Powys, Fife, Midlothian, Greater Manchester, Dorset, East Sussex, Egypt, England, España, Essex
  Estonia, Finland, Florida, France, Georgia, Germany, Ghana, Greece, Gujarat, Haryana, Hawaii, Idaho, Illinois, India
  Indiana, Indonesia, Iowa, Ireland, Israel, Italia, Italy, Japan, Kansas, Karnataka, Kent, Kentucky, Kenya, Kerala
  Korea, Louisiana, Maharashtra, Maine, Malaysia, Manitoba, Maryland, Massachusetts, Merseyside, Mexico, Michigan
  Middlesex, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nederland, Netherlands, Nevada, New Hampshire
  New Jersey, New Mexico, New South Wales, New York, New Zealand, Nigeria, Norfolk, North Carolina, North Dakota
  North Yorkshire, Norway, Nova Scotia, Ohio, Oklahoma, Ontario, Oregon, Pennsylvania, Poland, Polska, Portugal
  Punjab, Quebec, Queensland, Rajasthan, Rhode Island, Schweiz, Scotland, Somerset, South Africa, South Carolina
  South Dakota, Spain, Suffolk, Suisse, Surrey, Sverige, Sweden, Switzerland, Tamil Nadu, Tasmania, Telangana
  Tennessee, Texas, Thailand, The Netherlands, Turkey, Türkiye, UAE, UK, United Arab Emirates, United Kingdom
  United States, USA, Utah, Uttar Pradesh, Vermont, Victoria, Vietnam, Virginia, Wales, Washington, West Bengal
  West Midlands, West Sussex, West Virginia, West Yorkshire, Wisconsin, Wyoming, Österreich`);

/** For cards that name a city without a postal code or a region. */
export const CITIES = createWordSet(`
  Abu Dhabi, Accra, Adelaide, Ahmedabad, Amsterdam, Antwerp, Athens, Atlanta, Auckland, Augsburg, Austin, Bangalore
  Bangkok, Barcelona, Basel, Beijing, Belfast, Bengaluru, Berlin, Bern, Birmingham, Bogotá, Bonn, Bordeaux, Boston
  Bremen, Brighton, Brisbane, Bristol, Brooklyn, Brussels, Bruxelles, Budapest, Buenos Aires, Cairo, Calgary
  Cambridge, Cape Town, Cardiff, Chennai, Chicago, Cologne, Copenhagen, Cork, Dallas, Delhi, Denver, Doha, Dortmund
  Dresden, Dubai, Dublin, Düsseldorf, Edinburgh, Essen, Frankfurt, Frankfurt am Main, Freiburg, Galway, Geneva, Genève
  Glasgow, Graz, Gurugram, Hamburg, Hannover, Heidelberg, Helsinki, Hong Kong, Houston, Hyderabad, Innsbruck, Istanbul
  Jakarta, Johannesburg, Karlsruhe, Kiel, Kolkata, Kraków, Kuala Lumpur, Köln, København, Lagos, Lausanne, Leeds
  Leipzig, Linz, Lisboa, Lisbon, Liverpool, London, Los Angeles, Luxembourg, Luzern, Lyon, Madrid, Mainz, Manchester
  Manila, Mannheim, Marseille, Melbourne, Mexico City, Miami, Milan, Milano, Montréal, Mumbai, Munich, München
  Münster, Nairobi, Nashville, New Delhi, New York, New York City, Nürnberg, Osaka, Oslo, Ottawa, Oxford, Paris, Perth
  Philadelphia, Portland, Porto, Potsdam, Prague, Praha, Pune, Québec, Riga, Rio de Janeiro, Riyadh, Roma, Rome, Rotterdam
  Salzburg, San Diego, San Francisco, Seattle, Seoul, Shanghai, Sheffield, Shenzhen, Singapore, Stockholm, Stuttgart
  Sydney, São Paulo, Taipei, Tallinn, Tel Aviv, Tokyo, Toronto, Utrecht, Valencia, Vancouver, Vienna, Warsaw, Warszawa
  Washington, Wellington, Wien, Zürich`);
