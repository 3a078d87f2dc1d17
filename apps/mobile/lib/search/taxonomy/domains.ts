import { ACCOUNTING } from './domains/accounting';
import { AGRICULTURE } from './domains/agriculture';
import { ARTS } from './domains/arts';
import { BUILDING_DESIGN } from './domains/buildingDesign';
import { BUILDING_SERVICES } from './domains/buildingServices';
import { BUSINESS_LAW } from './domains/businessLaw';
import { COACHING } from './domains/coaching';
import { CONSTRUCTION } from './domains/construction';
import { DATA_AND_AUTOMATION } from './domains/dataAndAutomation';
import { DESIGN } from './domains/design';
import { EDUCATION } from './domains/education';
import { ENGINEERING } from './domains/engineering';
import { EVENTS } from './domains/events';
import { FAMILY } from './domains/family';
import { FOOD } from './domains/food';
import { FUNDING } from './domains/funding';
import { HEALTH_SERVICES } from './domains/healthServices';
import { HOME } from './domains/home';
import { INDUSTRIAL_SUPPLIES } from './domains/industrialSupplies';
import { INDUSTRIES } from './domains/industries';
import { INFORMATION_TECHNOLOGY } from './domains/informationTechnology';
import { LEISURE } from './domains/leisure';
import { LOGISTICS } from './domains/logistics';
import { MANAGEMENT } from './domains/management';
import { MANUFACTURING } from './domains/manufacturing';
import { MARKETING } from './domains/marketing';
import { MEDIA } from './domains/media';
import { MEDICINE } from './domains/medicine';
import { MUSIC } from './domains/music';
import { OUTDOOR_SPORT } from './domains/outdoorSport';
import { PEOPLE } from './domains/people';
import { PERSONAL_FINANCE } from './domains/personalFinance';
import { PETS } from './domains/pets';
import { PRIVATE_LAW } from './domains/privateLaw';
import { PROPERTY } from './domains/property';
import { SALES } from './domains/sales';
import { SOFTWARE } from './domains/software';
import { SPORT } from './domains/sport';
import { THERAPY } from './domains/therapy';
import { TRADES } from './domains/trades';
import { TRAVEL } from './domains/travel';
import { VEHICLES } from './domains/vehicles';
import { WRITING } from './domains/writing';
import type { Domain } from './types';

/** A concept's parent is defined before it, in the same domain or an earlier one. */
export const DOMAINS: readonly Domain[] = [
  ACCOUNTING,
  FUNDING,
  PERSONAL_FINANCE,
  BUSINESS_LAW,
  PRIVATE_LAW,
  DESIGN,
  MEDIA,
  WRITING,
  MARKETING,
  SALES,
  MANAGEMENT,
  PEOPLE,
  COACHING,
  SOFTWARE,
  INFORMATION_TECHNOLOGY,
  DATA_AND_AUTOMATION,
  ENGINEERING,
  MANUFACTURING,
  INDUSTRIAL_SUPPLIES,
  LOGISTICS,
  CONSTRUCTION,
  BUILDING_DESIGN,
  TRADES,
  BUILDING_SERVICES,
  HOME,
  PROPERTY,
  VEHICLES,
  AGRICULTURE,
  FOOD,
  MEDICINE,
  HEALTH_SERVICES,
  THERAPY,
  FAMILY,
  EDUCATION,
  MUSIC,
  ARTS,
  EVENTS,
  TRAVEL,
  PETS,
  SPORT,
  OUTDOOR_SPORT,
  LEISURE,
  INDUSTRIES,
];
