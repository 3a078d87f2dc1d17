import { definePhrases } from '../text/PhraseTable';

/** Cities that are recognized without a cue such as "lives in", and those whose names have several words. */
export const CITIES = definePhrases(`
  aachen, aalen, aarhus, aberdeen, abidjan, abu dhabi, abuja, accra, addis ababa, adelaide, ahmedabad, albuquerque
  aleppo, alexandria, algiers, alicante, almaty, amman, amsterdam, anchorage, ankara, ann arbor, antalya, antwerp
  antwerpen, aschaffenburg, athen, athens, atlanta, auckland, augsburg, austin, bad homburg, bad tölz, baden-baden
  baghdad, baku, baltimore, bamberg, bangalore, bangkok, barcelona, bari, basel, bath, bayreuth, beijing, beirut
  belfast, belgrad, belgrade, belo horizonte, bengaluru, bergen, bergisch gladbach, berkeley, berlin, bern, bielefeld
  bilbao, birmingham, bochum, bogotá, boise, bologna, bonn, bordeaux, boston, bottrop, boulder, bournemouth, bozen
  bradford, braga, brasília, bratislava, braunschweig, bregenz, bremen, bremerhaven, breslau, brighton, brisbane
  bristol, brno, brooklyn, bruges, brussels, brüssel, bucharest, budapest, buenos aires, buffalo, bukarest, bursa
  busan, cairo, calgary, cali, cambridge, canberra, canterbury, cape town, caracas, cardiff, casablanca, catania, cebu
  celle, charleston, charlotte, cheltenham, chemnitz, chengdu, chennai, chester, chiang mai, chicago, christchurch
  chur, cincinnati, cleveland, cluj, coburg, coimbra, cologne, colombo, columbus, copenhagen, cork, cottbus, coventry
  curitiba, córdoba, da nang, dakar, dallas, damascus, damaskus, danzig, dar es salaam, darmstadt, delft, delhi
  den haag, denver, derby, derry, dessau, detroit, dhaka, doha, dortmund, dresden, dubai, dublin, duisburg, dundee
  durban, durham, düsseldorf, edinburgh, edmonton, eindhoven, eisenach, el paso, emden, enugu, erfurt, erlangen, espoo
  essen, esslingen, exeter, faro, flensburg, florence, florenz, fort worth, frankfurt, frankfurt am main, freiburg
  friedrichshafen, fukuoka, fulda, fürth, galway, gdańsk, gelsenkirchen, geneva, genf, genoa, gent, gera, ghent
  gießen, glasgow, gold coast, goslar, gothenburg, granada, graz, greifswald, grenoble, groningen, guadalajara
  guangzhou, görlitz, göteborg, göttingen, gütersloh, haarlem, hagen, haifa, halifax, halle, hamburg, hameln, hamm
  hanau, hangzhou, hannover, hanoi, hanover, harare, havana, heidelberg, heilbronn, helsinki, hildesheim
  ho chi minh city, hobart, hong kong, hongkong, honolulu, houston, hull, hyderabad, ibadan, indianapolis, ingolstadt
  innsbruck, inverness, ipswich, islamabad, istanbul, izmir, jaipur, jakarta, jeddah, jena, jerusalem, johannesburg
  kabul, kairo, kaiserslautern, kampala, kansas city, kapstadt, karachi, karlsruhe, kassel, kathmandu, katowice
  kaunas, kempten, kharkiv, kiel, kiev, kiew, kigali, kingston, klagenfurt, koblenz, kochi, kolkata, konstanz
  kopenhagen, krakau, kraków, krefeld, kuala lumpur, kumasi, kuwait city, kyiv, kyoto, köln, la paz, lagos, lahore
  landshut, las palmas, las vegas, lausanne, leeds, leicester, leiden, leipzig, leuven, leverkusen, lille, lima
  limerick, linz, lisbon, lissabon, liverpool, ljubljana, london, los angeles, lucerne, ludwigsburg, ludwigshafen
  lugano, lusaka, luxembourg, luxemburg, luzern, lviv, lyon, lübeck, lüneburg, maastricht, madrid, magdeburg, mailand
  mainz, malaga, malmö, manchester, manhattan, manila, mannheim, marburg, marrakech, marseille, medellín, melbourne
  memphis, mexico city, miami, milan, milano, milton keynes, milwaukee, minden, minneapolis, minsk, mombasa, monterrey
  montevideo, montpellier, montreal, moscow, moskau, mountain view, mumbai, munich, muscat, mönchengladbach, mülheim
  münchen, münster, nagoya, nairobi, nantes, naples, nashville, neapel, neuss, new delhi, new orleans, new york
  new york city, newcastle, nicosia, nizza, norwich, nottingham, novi sad, nuremberg, nyc, nürnberg, oakland, oaxaca
  oberhausen, odense, odesa, offenbach, offenburg, oldenburg, omaha, orlando, osaka, oslo, osnabrück, ottawa, oxford
  paderborn, palermo, palma, palo alto, panama city, paris, passau, peking, penang, perth, pforzheim, philadelphia
  phnom penh, phoenix, pittsburgh, plovdiv, plymouth, portland, porto, porto alegre, portsmouth, potsdam, poznań, prag
  prague, pretoria, pune, quebec, quebec city, quito, rabat, raleigh, ravensburg, recife, recklinghausen, regensburg
  rennes, reutlingen, reykjavik, richmond, riga, rio, rio de janeiro, riyadh, rom, rome, rosenheim, rostock, rotterdam
  saarbrücken, sacramento, saigon, salt lake city, salzburg, san antonio, san diego, san francisco, san jose, san juan
  san sebastian, santa barbara, santa fe, santa monica, santiago, sapporo, sarajevo, schwerin, seattle, seoul, sevilla
  seville, sf, shanghai, sheffield, shenzhen, siegen, singapore, singapur, skopje, sofia, solingen, southampton
  speyer, st albans, st louis, st petersburg, st. gallen, starnberg, stavanger, stockholm, stralsund, strasbourg
  straßburg, stuttgart, swansea, sydney, szczecin, são paulo, taipei, tallinn, tampa, tampere, tartu, tashkent
  tbilisi, teheran, tehran, tel aviv, the hague, thessaloniki, tirana, tokio, tokyo, toronto, toulouse, trier, trieste
  tromsø, trondheim, tucson, tunis, turin, turku, tübingen, ulm, uppsala, utrecht, valencia, valletta, vancouver
  venedig, venice, verona, vienna, villach, vilnius, warsaw, warschau, washington, washington dc, waterford, weimar
  wellington, wien, wiesbaden, windhoek, winnipeg, winterthur, wismar, wolfsburg, worms, wrocław, wuppertal, würzburg
  yerevan, yokohama, york, zagreb, zaragoza, zwickau, zürich, łódź`);
