import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardImageView } from '@/features/contacts/components/CardImageView';
import { ContactForm } from '@/features/contacts/components/ContactForm';
import { useAnnouncement } from '@/ui/feedback/useAnnouncement';

import { useSaveScannedContact } from '../hooks/useSaveScannedContact';
import type { ScanResult } from '../model/scanResult';
import { UnassignedLines } from './UnassignedLines';

export function ReviewStep({ result }: { result: ScanResult }): ReactElement {
  const { t } = useTranslation(['scan', 'contacts']);
  const router = useRouter();
  const saveScannedContact = useSaveScannedContact();
  const { status, imageUri, details, unassignedLines } = result;
  const title = status === 'recognized' ? t('form.title') : t('contacts:form.newTitle');
  useAnnouncement(title);

  return (
    <ContactForm
      isPrefilled
      title={title}
      initialDetails={details}
      renderLeadingContent={(fillField) => (
        <>
          {imageUri !== null && <CardImageView uri={imageUri} />}
          {unassignedLines.length > 0 && <UnassignedLines lines={unassignedLines} fillField={fillField} />}
        </>
      )}
      onSave={(editedDetails) => saveScannedContact(editedDetails, imageUri)}
      onSaved={(contactId) => router.replace(`/contact/${contactId}?addNote=1`)}
    />
  );
}
