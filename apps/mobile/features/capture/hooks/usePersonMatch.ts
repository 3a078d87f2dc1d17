import { useEffect, useMemo } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { getCachedNameWords } from '@/features/contacts/model/names';
import { getRegionCode } from '@/lib/i18n/locale';
import { useAppSelector } from '@/lib/store/hooks';
import { selectRecords } from '@/lib/store/selectors';
import { processInSlices } from '@/lib/timeSlicing';

import type { CaptureValues } from '../model/captureForm';
import { matchPerson, type PersonMatch } from '../model/personMatch';

/** `isFrozen` ignores new contacts, so that a closing sheet does not match the person that it has just saved. */
export function usePersonMatch(control: Control<CaptureValues>, isFrozen: boolean): PersonMatch {
  const contacts = useAppSelector(
    (state) => selectRecords(state).contact,
    (previous, next) => isFrozen || previous === next,
  );
  const [name, phone, email, contactChoice] = useWatch({ control, name: ['name', 'phone', 'email', 'contactChoice'] });

  // Fills the cache during the extraction, so that the first match does not fold every name in one task.
  useEffect(() => void processInSlices(contacts.listValues(), getCachedNameWords), [contacts]);

  return useMemo(
    () => matchPerson(contacts, { name, phone, email, contactChoice }, getRegionCode()),
    [contacts, name, phone, email, contactChoice],
  );
}
