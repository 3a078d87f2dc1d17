import { GENERAL } from './domains/general';
import type { Domain } from './types';

export const DOMAINS: readonly Domain[] = [GENERAL];
