import type { Cues } from '../types';

export const TECHNOLOGY_CUES: Cues = {
  logistics: 'deliveries parcels late goods carrier waren',
  warehousing: 'boxes stock goods space full room garage store overflowing kartons ware platz voll',
  fulfilment: `orders boxes parcels pack packing ship post evenings garage living labels returns bestellungen packen
    verschicken`,
  freight: 'goods pallets ship overseas china asia machine send port ocean ware schicken hafen',
  customs: `shipment goods parcel stuck held border port import export forms paperwork declaration sendung ware hängt
    fest sitting weeks released clear duty`,
  courier: 'today urgent deliver parcel town across documents eilig',
  sourcing: `supplier suppliers factory china asia cheaper quality parts unreliable lieferant fabrik material costs
    prices purchasing`,
  manufacturing: 'units pieces produce factory batch made mass thousand stück serie',
  machining: 'metal aluminium steel brass parts bracket precision tolerance metall teile',
  plastics: 'housing shell case units parts mould thousand teile',
  textiles: 'jackets shirts dresses clothes collection label produce sew factory swimwear jacken kollektion nähen',
  foodProduction: 'recipe sauce jars bottles kitchen batches demand produce rezept gläser',
  packaging: 'box boxes arrive broken damaged wrap plastic eco parcel karton plastik',
  prototyping: 'idea sketch model sample invention gadget skizze modell muster',
  mechanical: 'hinge mechanism part drawing sketch machine housing bauteil zeichnung',
  electronics: 'device gadget board chip sensor circuit battery overheats gerät',
  software: 'build idea platform tool code technical bauen idee',
  webDevelopment: 'site page online outdated slow mobile broken domain internet load seite veraltet',
  backend: 'app slow load loading seconds server timeout performance langsam',
  databases: 'slow queries load loading seconds page app timeout performance langsam abfragen',
  mobileApp: 'phone phones smartphone idea download customers handy',
  ecommerce: 'sell online internet products orders shop website verkaufen bestellen',
  devops: 'site app server crash crashes down offline slow load traffic deploy release spike outage stürzt langsam',
  cloudCosts: 'cloud server hosting aws azure amazon bill invoice costs doubled expensive paying rechnung teuer',
  qa: 'release breaks bugs errors crashes update test testing fehler',
  legacySystems: 'old ancient system code understands retired altsystem',
  accessibility: 'blind disabled impaired website readers blinde behinderte',
  security: `hacked hack steal stolen data safe secure attack suspicious password criminals leak sicher daten
    gestohlen`,
  pentest: 'break safe secure attackers holes test portal login exposed einbrechen sicher lücken',
  securityCertification: `questionnaire security certificate enterprise customer audit iso demands fragebogen
    zertifikat`,
  incidentResponse: 'ransom locked files bitcoin attack account criminals lösegeld gesperrt',
  securityAwareness: 'clicked link fake email scam staff fell geklickt gefälscht',
  itSupport: `email emails computer laptop printer network internet password slow office crashing working update
    server netzwerk`,
  networks: 'internet connection signal cutting drops dropping slow calls reception offline verbindung empfang',
  dataRecovery: `laptop computer disk drive phone files photos thesis spilled dropped died dead lost gone backup boot
    wiped clicking dateien fotos verloren weg`,
  computers: 'screen keyboard spilled boot bildschirm tastatur',
  phones: 'screen dropped shattered battery cracked runtergefallen',
  data: `figures numbers data spreadsheets overview charts trends sense sales products analyse zahlen überblick
    tracking visitors reports insights berichte`,
  statistics: 'study survey results sample data significant studie ergebnisse',
  forecasting: 'stock demand order predict sell overstock season nachfrage vorhersagen',
  ai: 'smart automatically predict classify documents algorithm model algorithmus',
  chatbots: 'questions same answer customers automatically fragen beantworten',
  automation: `hand manual same copy copying paste typing hours system spreadsheet every tedious repetitive moving
    tippen übertragen stunden`,
  spreadsheets: 'formulas tables sheet cells formeln tabelle',
  crm: `leads prospects contacts customers follow track forget forgetting notes sticky spreadsheet deals nachfassen
    überblick`,
  erp: 'stock orders inventory track warehouse spreadsheets bestand',
  coldChain: 'cold fresh melt spoil cool temperature verdirbt kühl food going off',
  roadFreight: 'truck pallets lorry load deliver paletten',
  printing3d: 'part plastic replacement print model ersatzteil',
  firmware: 'device software freezes chip bluetooth update gerät',
  welding: 'steel frame broke metal crack gate stahl',
  coating: 'rust rusts finish corrosion rostet',
  robotics: 'repetitive line workers arm picking lifting',
  industrialAutomation: 'line machine stops controller conveyor anlage steht',
  computerVision: 'camera images detect defects scratches count kamera',
  recycling: 'waste rubbish dispose rid leftover müll',
  labTesting: 'contaminated lead sample analyse toxic belastet',
  dataEngineering: 'data scattered sources systems silos merge',
  telephony: 'phones calls landline telefon',
};
