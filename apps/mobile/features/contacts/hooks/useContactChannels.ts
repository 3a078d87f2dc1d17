import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { useToast } from '@/ui/feedback/ToastProvider';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import type { ListFieldName } from '../model/contactForm';
import { buildEmailUrl, buildPhoneUrl } from '../model/contactUrls';

const URL_BUILDERS = { phones: buildPhoneUrl, emails: buildEmailUrl };

interface ContactChannels {
  /** Starts a call or a mail. */
  openValue(fieldName: ListFieldName, value: string): Promise<void>;
  /** Opens the only value, asks which of several, or offers to add the first. */
  chooseAndOpen(fieldName: ListFieldName): Promise<void>;
  copyValue(value: string): Promise<void>;
}

export function useContactChannels(contact: Contact): ContactChannels {
  const { t } = useTranslation(['contacts', 'common']);
  const router = useRouter();
  const { shareSheet, systemLinks } = useDevice();
  const showMenu = useActionMenu();
  const showToast = useToast();

  async function copyValue(value: string): Promise<void> {
    await shareSheet.copyText(value);
    showToast({ message: t('common:copied') });
  }

  async function openValue(fieldName: ListFieldName, value: string): Promise<void> {
    try {
      await systemLinks.openUrl(URL_BUILDERS[fieldName](value));
    } catch {
      const action = { label: t('common:copy'), onPress: () => void copyValue(value) };
      showToast({ variant: 'error', message: t(`${fieldName}.unavailable`), action });
    }
  }

  async function offerToAdd(fieldName: ListFieldName): Promise<void> {
    const actions = [{ value: 'add', icon: Plus, label: t(`${fieldName}.add`) }];
    if (await showMenu({ title: t(`${fieldName}.missing`), actions })) {
      router.push(`/contact/${contact.id}/edit?focus=${fieldName}`);
    }
  }

  async function chooseAndOpen(fieldName: ListFieldName): Promise<void> {
    const values = [...new Set(contact[fieldName])];
    if (values.length === 0) return offerToAdd(fieldName);
    const actions = values.map((value) => ({ value, label: value }));
    const value = values.length === 1 ? values[0] : await showMenu({ title: t(`${fieldName}.choose`), actions });
    if (value) await openValue(fieldName, value);
  }

  return { openValue, chooseAndOpen, copyValue };
}
