import type { Domain } from '../types';

export const TRAVEL: Domain = {
  travel: {
    en: 'travel planning',
    de: 'Reiseplanung',
    terms: `travel agent, travel tips, honeymoon, itinerary, reisebüro, reisetipps, reiseleiter, flitterwochen,
      tour operator, plan trip, organise trip, plans tours, tailor made trips, round trip, rundreise,
      reisen organisieren, reiseveranstalter, individualreisen, plans holidays, books trips, organises tours,
      plant reisen, custom trips`,
    weakTerms: 'trip, holiday, vacation, urlaub, travel, reise, tourism, tourismus',
    problemTerms: 'plan weeks, plan holiday, plan honeymoon, urlaub planen, backpacking, sabbatical',
  },
  safaris: { en: 'safaris', de: 'Safaris', parent: 'travel', terms: 'safari' },
  cruises: { en: 'cruises', de: 'Kreuzfahrten', parent: 'travel', terms: 'kreuzfahrt' },
  businessTravel: {
    en: 'business travel',
    de: 'Geschäftsreisen',
    parent: 'travel',
    terms: 'corporate travel, travel management, dienstreisen',
  },
  cityTours: {
    en: 'guided tours',
    de: 'Stadtführungen',
    isLocal: true,
    terms: 'tour guide, city guide, walking tours, city tour, food tours, stadtführer, stadtführung, gästeführer',
  },
  airMiles: { en: 'air miles', de: 'Flugmeilen', kind: 'skill', terms: 'frequent flyer, cheap flights, award flights' },
  retreats: {
    en: 'wellness retreats',
    de: 'Retreats',
    terms: 'silent retreat, fasting retreat, fastenkur, spa, wellness',
  },
  camping: { en: 'camping', de: 'Camping', kind: 'object', terms: 'campsite, glamping, campingplatz, zelten' },
  homeExchange: { en: 'home exchange', de: 'Haustausch', terms: 'house swap, flat swap, wohnungstausch' },
  hotelRevenue: {
    en: 'hotel revenue management',
    de: 'Hotelvermarktung',
    kind: 'skill',
    terms: 'revenue management, direct bookings, direktbuchungen',
    problemTerms: 'occupancy, auslastung',
  },
  rentalHosting: {
    en: 'holiday rental management',
    de: 'Ferienwohnungsverwaltung',
    related: ['propertyManagement'],
    terms: `airbnb management, manages airbnb, co host, short term rental management, short term rentals,
      looks after rentals, manage holiday lets, ferienwohnungen verwalten`,
  },
};
