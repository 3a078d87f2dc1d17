import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import type { Contact } from '@/lib/api/types';
import { pickChangedFields } from '@/lib/records/changedFields';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact } from '@/lib/store/selectors';
import { playSuccessHaptic } from '@/ui/feedback/haptics';

import { ContactForm } from '../components/ContactForm';
import { MissingContact } from '../components/MissingContact';
import type { ContactDetails } from '../model/contactFields';
import type { ListFieldName } from '../model/contactForm';

export function EditContactScreen(): ReactElement {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: ListFieldName }>();
  const contact = useAppSelector((state) => selectContact(state, id));
  return contact ? <EditContactForm contact={contact} focusedFieldName={focus} /> : <MissingContact />;
}

interface EditContactFormProps {
  contact: Contact;
  focusedFieldName?: ListFieldName;
}

function EditContactForm({ contact, focusedFieldName }: EditContactFormProps): ReactElement {
  const { t } = useTranslation('contacts');
  const router = useRouter();
  const save = useSave();
  // Comparing with the current contact would revert what another phone changed while the form was open.
  const [initialContact] = useState(contact);

  async function saveDetails(details: ContactDetails): Promise<string | null> {
    const fields = pickChangedFields<ContactDetails>(initialContact, details);
    if (Object.keys(fields).length === 0) return contact.id;
    if (!(await save(saveChange([{ action: 'update', type: 'contact', id: contact.id, fields }])))) return null;
    playSuccessHaptic();
    return contact.id;
  }

  return (
    <ContactForm
      title={t('form.editTitle')}
      initialDetails={initialContact}
      focusedFieldName={focusedFieldName}
      onSave={saveDetails}
      onSaved={(contactId) => router.dismissTo(`/contact/${contactId}`)}
    />
  );
}
