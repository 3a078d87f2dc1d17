import type { RootState } from '@/lib/store/types';

/** The first screen that the root layout's guards allow for the current session. */
export function selectEntryPath({ session }: RootState): '/' | '/card-setup' | '/sign-in' {
  if (session.account?.hasOwnCard) return '/';
  return session.hasValidToken ? '/card-setup' : '/sign-in';
}
