import type { Domain } from '../types';

export const PERSONAL_FINANCE: Domain = {
  wealth: {
    en: 'financial planning',
    de: 'Geldanlage',
    kind: 'skill',
    related: ['insurance'],
    terms: `financial advisor, financial adviser, financial advice, financial planner, wealth management,
      wealth manager, etf, asset management, personal finance, investment advice, investment advisor, invest savings,
      finanzberater, finanzberatung, vermögensberater, vermögensverwaltung, vermögen, anlageberater, ruhestand,
      honorarberater, finanzplanung, ersparnisse, geld anlegen, invest inheritance, index funds, nest egg,
      private banking, retirement savings, retirement planning, erspartes, sparplan`,
    weakTerms: 'retirement, savings, depot',
    problemTerms: 'inherited, retire, aktien, geerbt, sparen, invest money, inherited money, money lying',
  },
  pensions: {
    en: 'pension advice',
    de: 'Altersvorsorge',
    kind: 'skill',
    parent: 'wealth',
    terms: 'pension, rente, rentenberater, riester, company pension, betriebsrente',
    problemTerms: 'retire',
  },
  insurance: {
    en: 'insurance',
    de: 'Versicherungen',
    terms: 'insurance broker, insurer, insure, versicherung, versicherungsmakler, versichern, versichert, underwriter',
    weakTerms: 'cover, coverage',
    problemTerms: 'liability, insured, policy, absichern, absicherung',
  },
  businessInsurance: {
    en: 'business insurance',
    de: 'Gewerbeversicherung',
    parent: 'insurance',
    terms: `liability insurance, liability cover, indemnity, professional indemnity, haftpflicht,
      betriebshaftpflicht, berufshaftpflicht, cyber insurance, d&o, commercial insurance`,
  },
  healthInsurance: {
    en: 'health insurance',
    de: 'Krankenversicherung',
    parent: 'insurance',
    terms: 'pkv, private health cover, medical insurance',
  },
  lifeInsurance: {
    en: 'life and disability insurance',
    de: 'Lebensversicherung',
    parent: 'insurance',
    terms: 'life insurance, disability insurance, income protection, berufsunfähigkeit, berufsunfähigkeitsversicherung',
  },
  propertyInsurance: {
    en: 'home insurance',
    de: 'Gebäudeversicherung',
    parent: 'insurance',
    terms: 'hausratversicherung, contents insurance, buildings insurance',
  },
  carInsurance: {
    en: 'car insurance',
    de: 'Kfz-Versicherung',
    parent: 'insurance',
    terms: 'autoversicherung, fleet insurance, motor insurance',
  },
  currencyExchange: {
    en: 'currency exchange',
    de: 'Devisen',
    terms: 'foreign exchange, fx, currency hedging, currency risk, währungsrisiko, international transfers',
  },
  bankAccount: {
    en: 'business banking',
    de: 'Geschäftskonten',
    terms: 'bank account, geschäftskonto, bankkonto, konto eröffnen',
  },
  actuary: { en: 'actuarial work', de: 'Versicherungsmathematik', terms: 'actuary, aktuar' },
};
