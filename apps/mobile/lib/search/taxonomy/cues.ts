import { BUSINESS_CUES } from './cues/business';
import { FINANCE_AND_LAW_CUES } from './cues/financeAndLaw';
import { HEALTH_CUES } from './cues/health';
import { HOME_CUES } from './cues/home';
import { LEISURE_CUES } from './cues/leisure';
import { TECHNOLOGY_CUES } from './cues/technology';
import type { Cues } from './types';

export const CUES: Cues = {
  ...FINANCE_AND_LAW_CUES,
  ...BUSINESS_CUES,
  ...TECHNOLOGY_CUES,
  ...HOME_CUES,
  ...HEALTH_CUES,
  ...LEISURE_CUES,
};
