import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Contact } from '@/lib/api/types';

import type { CaptureValues } from '../model/captureForm';
import { isDifferentText } from '../model/contactEdits';
import { DetailRow } from './DetailRow';

/** Role and company share a line while both are at most this long and the window is at least this wide. */
const MAX_PAIRED_LENGTH = 15;
const MIN_PAIRED_WIDTH = 360;

/** A changed value shows the stored one too, which needs a whole row. */
function fitsHalfRow(text?: string | null, storedText?: string | null): boolean {
  if (text && storedText && isDifferentText(storedText, text)) return false;
  return (text || storedText || '').length <= MAX_PAIRED_LENGTH;
}

export function PositionFields({ contact }: { contact: Contact | undefined }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // The initial values decide, so that a field does not move while the user types in it.
  const { role, company } = useFormState<CaptureValues>().defaultValues ?? {};
  const isPaired =
    width / fontScale >= MIN_PAIRED_WIDTH && fitsHalfRow(role, contact?.role) && fitsHalfRow(company, contact?.company);

  return (
    <View style={isPaired && styles.pair}>
      {(['role', 'company'] as const).map((name) => (
        <View key={name} style={isPaired && styles.half}>
          <DetailRow name={name} contact={contact} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', alignItems: 'flex-start' }, half: { flex: 1 } });
