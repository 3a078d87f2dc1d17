import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { type ContactDetails, EMPTY_CONTACT_DETAILS } from '@/features/contacts/model/contactFields';
import type { DeviceAdapters } from '@/lib/device/adapters';
import type { CropRectangle } from '@/lib/device/imageEditor';
import type { LocalImage } from '@/lib/device/imagePicker';
import { LIMITS } from '@/lib/limits';

import { parseBusinessCard } from './parseBusinessCard';

export interface ScanResult {
  status: 'recognized' | 'noText' | 'failed';
  /** A temporary file. Null when the photo could not be cropped. */
  imageUri: string | null;
  details: ContactDetails;
  unassignedLines: string[];
}

function buildEmptyResult(status: ScanResult['status'], imageUri: string | null): ScanResult {
  return { status, imageUri, details: EMPTY_CONTACT_DETAILS, unassignedLines: [] };
}

/** Grouped digits are easier to compare with the card. */
function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Crops the photo and reads its text on the phone. A failure is a result, which keeps the image for manual entry. */
export async function scanCard(
  { imageEditor, textRecognizer }: Pick<DeviceAdapters, 'imageEditor' | 'textRecognizer'>,
  photo: LocalImage,
  crop: CropRectangle,
  regionCode: string | null,
): Promise<ScanResult> {
  let imageUri: string | null = null;
  try {
    imageUri = (await imageEditor.cropImage(photo, crop)).uri;
    const lines = await textRecognizer.recognizeLines(imageUri);
    if (lines.every(({ text }) => text.trim() === '')) return buildEmptyResult('noText', imageUri);

    const card = parseBusinessCard(lines, regionCode ?? undefined);
    const details = {
      ...EMPTY_CONTACT_DETAILS,
      name: card.name ?? '',
      company: card.company,
      role: card.role,
      phones: card.phones.slice(0, LIMITS.contactListLength).map(formatPhone),
      emails: card.emails.slice(0, LIMITS.contactListLength),
      homeCity: card.city,
    };
    return { status: 'recognized', imageUri, details, unassignedLines: [...new Set(card.unassignedLines)] };
  } catch {
    return buildEmptyResult('failed', imageUri);
  }
}
