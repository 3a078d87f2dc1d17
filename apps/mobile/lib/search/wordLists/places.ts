// Each entry lists the names of one place or language, joined by `/`. A name of several words is listed by its
// distinctive word ("york" for New York).

export const CITIES = `berlin hamburg munich/münchen cologne/köln frankfurt stuttgart düsseldorf/duesseldorf leipzig
  dresden hanover/hannover nuremberg/nürnberg bremen dortmund duisburg bochum wuppertal bielefeld bonn münster
  mannheim karlsruhe augsburg wiesbaden mainz kiel lübeck rostock schwerin potsdam magdeburg erfurt jena weimar
  chemnitz cottbus kassel göttingen brunswick/braunschweig wolfsburg osnabrück oldenburg aachen koblenz trier
  saarbrücken heidelberg darmstadt freiburg constance/konstanz ulm tübingen regensburg würzburg bamberg erlangen
  ingolstadt passau rosenheim flensburg paderborn lüneburg vienna/wien graz linz salzburg innsbruck zurich/zürich
  basel bern/berne geneva/genf lausanne lucerne/luzern london manchester birmingham leeds liverpool bristol
  edinburgh glasgow cardiff belfast oxford cambridge brighton sheffield newcastle dublin galway paris lyon marseille
  bordeaux toulouse strasbourg/straßburg brussels/brüssel antwerp/antwerpen ghent/gent amsterdam rotterdam utrecht
  eindhoven hague/haag luxembourg/luxemburg copenhagen/kopenhagen aarhus oslo stockholm gothenburg/göteborg malmö
  helsinki reykjavik tallinn riga vilnius warsaw/warschau/warszawa krakow/krakau/cracow wroclaw/breslau poznan
  gdansk/danzig prague/prag/praha brno/brünn bratislava budapest ljubljana zagreb belgrade/belgrad
  bucharest/bukarest athens/athen thessaloniki istanbul ankara izmir kyiv/kiev/kiew moscow/moskau rome/rom/roma
  milan/mailand/milano turin/torino naples/neapel venice/venedig bologna madrid barcelona valencia seville/sevilla
  bilbao malaga lisbon/lissabon/lisboa porto york/nyc boston chicago francisco angeles seattle miami denver toronto
  vancouver montreal aires bogota lima dubai aviv cairo/kairo marrakesh/marrakech/marrakesch lagos accra nairobi
  johannesburg mumbai/bombay delhi bangalore/bengaluru singapore/singapur bangkok hanoi jakarta manila
  hongkong/kong shanghai shenzhen beijing/peking taipei seoul tokyo/tokio osaka kyoto sydney melbourne auckland`;

export const COUNTRIES = `germany/deutschland austria/österreich switzerland/schweiz/swiss
  uk/britain/england/großbritannien/british scotland/schottland ireland/irland france/frankreich belgium/belgien
  netherlands/niederlande/holland denmark/dänemark norway/norwegen sweden/schweden finland/finnland
  scandinavia/skandinavien/nordic/nordics poland/polen czechia/tschechien hungary/ungarn romania/rumänien
  bulgaria/bulgarien croatia/kroatien greece/griechenland turkey/türkei ukraine russia/russland italy/italien
  spain/spanien portugal usa/american/states canada/kanada mexico/mexiko brazil/brasilien/brazilian
  argentina/argentinien chile peru colombia/kolumbien israel egypt/ägypten morocco/marokko nigeria ghana kenya/kenia
  uae/emirates/emirate/gulf saudi india/indien/indian pakistan bangladesh/bangladesch china taiwan japan korea
  vietnam thailand indonesia/indonesien australia/australien zealand/neuseeland`;

export const LANGUAGES = `english/englisch german/deutsch french/französisch spanish/spanisch italian/italienisch
  portuguese/portugiesisch dutch/niederländisch/holländisch danish/dänisch swedish/schwedisch norwegian/norwegisch
  finnish/finnisch polish/polnisch czech/tschechisch hungarian/ungarisch romanian/rumänisch bulgarian/bulgarisch
  croatian/kroatisch serbian/serbisch greek/griechisch turkish/türkisch russian/russisch ukrainian/ukrainisch
  arabic/arabisch hebrew/hebräisch persian/farsi/persisch hindi urdu chinese/mandarin/chinesisch
  cantonese/kantonesisch japanese/japanisch korean/koreanisch vietnamese/vietnamesisch thai swahili latin/latein`;
