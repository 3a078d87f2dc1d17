import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactForm } from '../components/ContactForm';
import { useSaveNewContact } from '../hooks/useSaveNewContact';
import { buildEmptyContactFields } from '../model/contactFields';
import { convertQueryToDetails } from '../model/contactForm';

export function NewContactScreen(): ReactElement {
  const { t } = useTranslation('contacts');
  const router = useRouter();
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const saveNewContact = useSaveNewContact();

  return (
    <ContactForm
      title={t('form.newTitle')}
      initialDetails={convertQueryToDetails(String(query))}
      focusedFieldName="name"
      onSave={(details) => saveNewContact({ ...buildEmptyContactFields('manual', new Date()), ...details })}
      onSaved={(contactId) => router.replace(`/contact/${contactId}`)}
    />
  );
}
