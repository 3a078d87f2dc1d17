import type { Domain } from '../types';

export const HEALTH_SERVICES: Domain = {
  optician: {
    en: 'opticians',
    de: 'Brillen',
    isLocal: true,
    related: ['eyeCare'],
    terms: `optometrist, glasses, spectacles, contact lenses, optiker, augenoptiker, brille, kontaktlinsen, eyeglasses,
      sehtest`,
  },
  hearing: {
    en: 'hearing aids',
    de: 'Hörgeräte',
    isLocal: true,
    related: ['ent'],
    terms: 'audiologist, hearing test, hearing loss, hörakustiker, hörgeräteakustiker, schwerhörig, hard of hearing',
    problemTerms: 'hearing, hört schlecht',
  },
  dentist: {
    en: 'dentistry',
    de: 'Zahnmedizin',
    isLocal: true,
    terms: `dentist, teeth, tooth, toothache, zahnarzt, zahnärztin, zahnschmerzen, zähne, zahnarztpraxis, root canal,
      dental implants, zahn, wurzelbehandlung, zahnreinigung, wisdom tooth, dental practice, dental surgeon,
      dental clinic, dental care, dental hygienist`,
    weakTerms: 'dental',
    problemTerms: 'molar, filling, gums, backenzahn, chipped, cavity, crown, karies, zahnweh, plombe',
  },
  orthodontics: {
    en: 'orthodontics',
    de: 'Kieferorthopädie',
    isLocal: true,
    related: ['dentist'],
    terms: `orthodontist, braces, aligners, crooked teeth, kieferorthopäde, kieferorthopädin, zahnspange, schiefe zähne`,
  },
  pharmacy: {
    en: 'pharmacy',
    de: 'Apotheken',
    isLocal: true,
    terms: 'pharmacist, apotheker, apotheke',
    problemTerms: 'medication, medikamente, pills, tabletten',
  },
  clinicalTrials: {
    en: 'clinical trials',
    de: 'Klinische Studien',
    kind: 'skill',
    terms: 'clinical study, clinical research, clinical evaluation, klinische prüfung',
  },
  reimbursement: {
    en: 'healthcare reimbursement',
    de: 'Kostenerstattung',
    kind: 'skill',
    terms: 'market access, health economics, medical billing, privatabrechnung',
  },
  mobilityAids: {
    en: 'mobility aids',
    de: 'Hilfsmittel',
    kind: 'object',
    terms: 'wheelchair, prosthetics, orthotics, insoles, rollstuhl, rollator, sanitätshaus, prothese, einlagen',
  },
  dentalLab: {
    en: 'dental technology',
    de: 'Zahntechnik',
    terms: 'dental technician, dental lab, zahntechniker, dentallabor',
  },
};
