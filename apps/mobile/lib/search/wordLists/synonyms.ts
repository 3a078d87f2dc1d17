// People recall a detail in other words, or in the other language, than they noted it in. Each entry lists
// interchangeable words, joined by `/`. The words after a colon are special cases: "dog" finds "poodle", but "poodle"
// finds no other dog.

const APPEARANCE = `red/ginger/redhead/rot/rothaarig blue/blau green/grün yellow/gelb pink/rosa purple/violet/lila
  black/schwarz grey/gray/silver/grau/grauhaarig blond/blonde brown/braun colourful/colorful/bunt/knallbunt
  hair/haired/haare:mohawk/ponytail/braids/dreadlocks/curls/zopf/locken/pferdeschwanz/redhead/rothaarig
  curly/curls/locken/lockig bald/glatze/kahl ponytail/pferdeschwanz/zopf dreadlocks/dreads/rastas
  beard/bearded/bart/bärtig/vollbart/rauschebart:goatee/zwirbelbart moustache/mustache/schnurrbart/schnauzer/zwirbelbart
  glasses/spectacles/specs/brille/hornbrille hat/hut:cap/beanie/beret/fedora/mütze/strohhut cap/beanie/mütze
  tie/krawatte/fliege/bowtie scarf/schal jacket/coat/blazer/jacke/mantel/sakko suit/anzug dress/kleid shirt/hemd
  boots/stiefel/cowboystiefel shoes/schuhe:sneakers/trainers/boots/sandals/turnschuhe sneakers/trainers/turnschuhe
  socks/socken braces/suspenders/hosenträger earrings/ohrringe tattoo/tattooed/inked/tätowiert freckles/sommersprossen
  tall/giant/huge/riesig/riese/groß scar/narbe crutches/krücken pipe/pfeife barefoot/barfuß accent/akzent/dialekt
  laugh/lachen/lacht funny/hilarious/jokes/witty/lustig/witze shy/quiet/schüchtern loud/laut`;

const LIFE = `former/ex/previously/formerly/ehemalig/früher/ehemals retired/pensioner/pensioniert/rentner/ruhestand:former/ex
  quit/left/resigned/gekündigt childhood/grew/raised/aufgewachsen pregnant/expecting/schwanger twins/zwillinge
  triplets/drillinge baby/babies/newborn:twins/triplets kids/children/kinder:twins/triplets/sons/daughters/töchter/söhne
  daughter/tochter son/sohn sister/schwester brother/bruder wife/ehefrau husband/ehemann father/dad/vater
  mother/mum/mom/mutter grandmother/grandma/granny/oma grandfather/grandpa/opa neighbour/neighbor/nachbar
  niece/nichte nephew/neffe married/wedding/hochzeit/geheiratet divorced/geschieden vegan/vegetarian/vegetarier
  polyglot/multilingual/languages/sprachen olympic/olympian/olympics/olympia champion/meister/weltmeister/title
  won/winner/gewonnen/gewinner collects/collector/collection/sammelt/sammler keeps/owns/hält/besitzt
  breeds/breeder/züchtet/züchter plays/player/spielt/spieler writes/wrote/written/author/schreibt/geschrieben
  sold/exit/exited/verkauft lives/living/wohnt/lebt restores/renovates/rebuilds/restauriert/renoviert
  grows/anbaut/baut builds/built/baut/gebaut homemade/brews/braut/selbstgemacht broke/broken/gebrochen`;

const OCCUPATIONS = `doctor/physician/medic/arzt/ärztin:surgeon/gp/chirurg nurse/nursing/krankenschwester/krankenpfleger
  teacher/schoolteacher/lehrer/lehrerin pilot/piloten/flew/aviator stewardess/steward/attendant/flugbegleiter
  soldier/army/military/soldat/bundeswehr:navy/officer/submarine/offizier navy/naval/marine:submarine
  police/policeman/policewoman/cop/polizist/polizei:detective/kommissar firefighter/fireman/feuerwehr/feuerwehrmann
  priest/pastor/vicar/clergyman/minister/pfarrer/priester monk/monastery/nun/convent/mönch/kloster/nonne
  judge/court/richter/gericht actor/actress/acting/schauspieler/theatre/theater banker/banking/bank
  journalist/reporter/correspondent/korrespondent chef/cook/koch/köchin farmer/farm/bauer/landwirt/bauernhof
  dancer/dance/tänzer/tanzt:ballet/ballerina/tango/salsa/flamenco/ballett/lindy ballerina/ballet/ballett
  singer/sings/sang/singing/sänger/singt:choir/opera/soprano/tenor/chor/oper/gospelchor/karaoke
  musician/instrument/musiker:cello/violin/piano/guitar/drums/bass/trumpet/tuba/saxophone/bagpipes/accordion/band
  athlete/sportsman/sportswoman/sportler:olympic/footballer/rower/swimmer/sprinter/boxer/gymnast/leistungssportler
  comedy/comedian/standup/komiker:improv/kabarett scientist/wissenschaftler:physicist/chemist/biologist/physiker
  politician/politics/politiker:mayor/councillor/bürgermeister/stadtrat mayor/bürgermeister captain/skipper/kapitän
  founder/cofounder/entrepreneur/gründer/gründerin/mitgründer student/studies/studiert/studentin`;

const PASTIMES = `dog/hund/hündin:puppy/labrador/terrier/poodle/beagle/greyhound/dachshund/spaniel/collie/retriever/husky/pug
  dog/hund:dackel/pudel/mops/welpe/windhund/schäferhund/whippet/corgi/bulldog dachshund/dackel poodle/pudel pug/mops
  cat/katze/kater:kitten horse/pferd:pony/islandpferd/dressage/dressur chickens/hens/hühner goats/ziegen sheep/schafe
  bird/vogel/vögel/birdwatcher/birdwatching/birder:parrot/canaries/falcon/owl/pigeons/papagei parrot/papagei pigeons/tauben
  bees/beekeeper/beehives/hives/bienen/imker tortoise/turtle/schildkröte snake/schlange:python donkey/esel
  boat/ship/boot/schiff:houseboat/yacht/ferry/folkboat/sailboat/narrowboat/barge/dinghy/hausboot/segelboot/fähre
  van/camper/campervan/motorhome/wohnmobil/bulli motorbike/motorcycle/biker/motorrad:ducati/harley/vespa
  bike/bicycle/cycled/cycles/cyclist/cycling/biked/fahrrad/rad/radelt/geradelt:rennrad/tandem/liegerad
  run/runs/ran/runner/läuft/läufer/gelaufen:marathon/ultramarathon/ultra/jogging swim/swam/swimmer/schwimmt/geschwommen
  walk/walked/hike/hiked/trekked/wandert/gewandert:camino/pilgrimage/jakobsweg row/rowed/rower/rudert/ruderer
  climb/climbed/climber/mountaineer/summited/bestiegen/klettert:bouldering/everest/kilimanjaro/matterhorn
  sail/sailed/sailor/segelt/gesegelt dive/diver/scuba/taucht/taucher:freediver/freediving fish/fishing/angler/angelt
  ski/skier/skis/skifahren football/soccer/footballer/fußball knits/knitting/strickt bake/bakes/baking/backt
  cards/card/karten:poker/bridge/skat/doppelkopf magic/magician/zaubert/zauberer juggles/juggler/jongliert
  book/buch:novel/thriller/memoir/roman/krimi crime/thriller/detective/mystery/krimi poems/poetry/poet/gedichte
  paints/painter/malt:watercolours/aquarelle draws/drew/sketched/sketches/zeichnet/gezeichnet records/vinyl/schallplatten
  alcohol/booze:beer/wine/mead/cider/gin/whisky beer/ale/bier wine/wein cheese/käse bread/sourdough/brot/sauerteig
  cake/kuchen/torte chilli/chili/chillies/peppers tomatoes/tomaten mushrooms/fungi/pilze stamps/briefmarken
  vintage/antique/old/classic/alt/antik winter/cold/ice/icy/eisbaden`;

const SETTINGS = `train/rail/railway/zug/bahn:ice/sleeper/nachtzug/eurostar/bordbistro night/overnight/sleeper/nacht/nachtzug
  plane/flight/aeroplane/airplane/flug/flieger/flugzeug airport/gate/lounge/flughafen ferry/fähre bus/coach/shuttle
  taxi/cab/uber lift/elevator/aufzug/fahrstuhl station/platform/bahnhof/bahnsteig queue/line/schlange/warteschlange
  delayed/late/stuck/stranded/cancelled/verspätet conference/congress/summit/convention/konferenz/kongress/tagung
  fair/expo/exhibition/tradeshow/messe meetup/stammtisch/barcamp party/celebration/feier/fest:afterparty/housewarming
  birthday/geburtstag christmas/xmas/weihnachten/weihnachtsfeier funeral/beerdigung barbecue/bbq/grillen/grillfest
  dinner/supper/abendessen breakfast/brunch/frühstück lunch/mittagessen pub/bar/kneipe gym/fitnessstudio/crossfit
  market/markt:wochenmarkt/flohmarkt playground/spielplatz school/schule:elternabend/schulfest reunion/klassentreffen
  university/uni/college/studium daycare/nursery/kindergarten/kita church/kirche choir/chor concert/gig/konzert
  hospital/clinic/krankenhaus/klinik beach/seaside/strand lake/see sea/ocean/meer:atlantic/pacific/baltic/ostsee/nordsee
  mountain/berg/berge:alps/alpen/himalayas hut/cabin/lodge/hütte/berghütte island/insel forest/woods/wald desert/wüste/sahara
  allotment/kleingarten/schrebergarten/kleingartenverein garden/garten roof/rooftop/dach castle/schloss/burg
  lighthouse/leuchtturm mill/mühle rain/downpour/regen snow/snowstorm/blizzard/schnee holiday/vacation/urlaub
  course/class/workshop/seminar/kurs club/verein library/bibliothek pool/schwimmbad/freibad campsite/campingplatz
  coffee/kaffee spilled/spilt/verschüttet umbrella/regenschirm/schirm suitcase/luggage/koffer world/globe/welt`;

const ORIGINS = `scottish/scot/scotsman/scotland/schotte/schottin irish/irishman/ireland/ire/irin welsh/wales
  dutch/dutchman/netherlands/holländer/niederländer french/frenchman/frenchwoman/france/franzose/französin
  italian/italy/italiener spanish/spaniard/spain/spanier portuguese/portugal/portugiese greek/greece/grieche
  danish/dane/denmark/däne/dänin swedish/swede/sweden/schwede norwegian/norway/norweger finnish/finn/finland/finne
  icelandic/icelander/iceland/isländer polish/poland/polin austrian/austria/österreicher bavarian/bavaria/bayer/bayern
  canadian/canada/kanadier australian/aussie/australia/australier japanese/japan/japaner turkish/turkey/türke`;

const THINGS = `water/wasser tower/turm house/haus barn/scheune village/dorf town/city/stadt river/fluss bridge/brücke
  tree/baum flower/blume plants/pflanzen animal/tier fish/fisch cow/cattle/kuh/kühe/rinder pig/schwein duck/ente
  rabbit/bunny/kaninchen/hase alpaca/alpaka/llama/lama honey/honig apple/apfel/äpfel sausage/wurst soup/suppe tea/tee
  car/auto/wagen:porsche/volvo/citroën/beetle/käfer/oldtimer truck/lorry/lkw tractor/traktor/trecker tent/zelt
  caravan/wohnwagen balloon/ballon glider/segelflieger/segelflugzeug kite/drachen clock/uhr pen/füller/stift
  map/atlas/landkarte coin/münze toy/spielzeug doll/puppe puzzle/rätsel:crossword/kreuzworträtsel game/spiel
  film/movie/kino/cinema television/tv/fernsehen song/lied music/musik star/stern/astronomy/astronomer/telescope stone/rock/stein
  wood/wooden/holz paper/papier bag/tasche:backpack/rucksack leg/bein eye/auge voice/stimme
  deaf/gehörlos/taub wheelchair/rollstuhl racing/race/rally/formula/rennen/rennfahrer driver/drives/fahrer/fährt
  finance/financial/finanzen:cfo tech/technology/software medical/medicine/health/medtech/medizin law/legal/lawyer
  cheerful/happy/jolly/fröhlich grumpy/mürrisch young/jung elderly/older/älter famous/berühmt/bekannt
  three/drei two/zwei four/vier five/fünf six/sechs seven/sieben twelve/zwölf saturday/samstag sunday/sonntag
  alone/solo/singlehanded/allein/einhand cross/crossed/across/überquert lost/verloren jail/prison/gefängnis
  volunteer/ehrenamtlich rescue/rescued/rettet/gerettet carnival/karneval/fasching quiz/trivia lottery/lotto`;

export const SYNONYMS = [APPEARANCE, LIFE, OCCUPATIONS, PASTIMES, SETTINGS, ORIGINS, THINGS];
