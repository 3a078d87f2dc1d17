import { useRouter } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import Copy from 'lucide-react-native/icons/copy';
import Heart from 'lucide-react-native/icons/heart';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Birthday, Contact } from '@/lib/api/types';
import { formatBirthday } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';

import { useContactChannels } from '../hooks/useContactChannels';
import { calculateAge } from '../model/birthday';
import type { ListFieldName } from '../model/contactForm';
import { AddRow } from './AddRow';

export function ContactFacts({ contact, now }: { contact: Contact; now: Date }): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const locale = useLocale();
  const router = useRouter();
  const { openValue, copyValue } = useContactChannels(contact);
  const { phones, emails, homeCity, familyLocation, birthday } = contact;
  const isEmpty = phones.length + emails.length === 0 && !homeCity && !familyLocation && !birthday;

  function formatBirthdayAndAge(value: Birthday): string {
    const date = formatBirthday(value, locale);
    const age = calculateAge(value, now);
    return age === null ? date : t('detail.birthdayWithAge', { date, count: age });
  }

  function renderChannelRows(fieldName: ListFieldName): ReactElement[] {
    return contact[fieldName].map((value, index) => (
      <Row
        key={`${fieldName}.${index}`}
        role="link"
        icon={fieldName === 'phones' ? Phone : Mail}
        overline={t(`field.${fieldName}`)}
        title={value}
        tone="brand"
        onPress={() => openValue(fieldName, value)}
        onLongPress={() => copyValue(value)}
        trailingControl={
          <RoundButton
            variant="plain"
            icon={Copy}
            label={t('detail.copy', { value })}
            onPress={() => copyValue(value)}
          />
        }
      />
    ));
  }

  return (
    <RowGroup>
      {renderChannelRows('phones')}
      {renderChannelRows('emails')}
      {homeCity && <Row icon={MapPin} overline={t('field.homeCity')} title={homeCity} />}
      {familyLocation && <Row icon={Heart} overline={t('field.familyLocation')} title={familyLocation} />}
      {birthday && <Row icon={Cake} overline={t('common:birthday.label')} title={formatBirthdayAndAge(birthday)} />}
      {isEmpty && (
        <AddRow
          label={t('detail.addDetails')}
          hint={t('detail.addDetailsHint')}
          onPress={() => router.navigate(`/contact/${contact.id}/edit`)}
        />
      )}
    </RowGroup>
  );
}
