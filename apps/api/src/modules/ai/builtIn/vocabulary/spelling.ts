/** Words whose period does not end a sentence. */
export const ABBREVIATIONS = `
  dr prof mr mrs ms mx fr hr jr sr st dipl ing med mag su geb fam tel bzw ca ggf evtl inkl wg bzgl approx vs inh wvl ltr mgr co wo nä nachf angeb
  jan feb apr jun jul aug sep sept oct okt nov dec dez`
  .trim()
  .split(/\s+/);

export const HESITATIONS = ['um', 'umm', 'uh', 'uhm', 'erm', 'hmm', 'äh', 'ähm', 'öhm'];

export const SEPARABLE_PREFIXES = 'ab an auf aus durch ein mit nach raus rüber vor vorbei weiter zu zurück'.split(' ');
