import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatExcerpt } from '@/features/capture/model/excerpt';
import { formatShortAge } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { useAppSelector } from '@/lib/store/hooks';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { selectRecentNotes } from '../model/recentNotes';
import { HomeEmptyState } from './HomeEmptyState';

export function RecentNotes(): ReactElement {
  const { t } = useTranslation('home');
  const router = useRouter();
  const locale = useLocale();
  const now = useCurrentTime();
  const recentNotes = useAppSelector(selectRecentNotes);
  if (recentNotes.length === 0) return <HomeEmptyState />;

  return (
    <>
      <SectionHeading title={t('recentNotes')} />
      <RowGroup>
        {recentNotes.map(({ note, contact }) => (
          <Row
            key={note.id}
            leading={<PersonAvatar id={contact.id} name={contact.name} />}
            title={contact.name}
            subtitle={formatExcerpt(note.text)}
            value={formatShortAge(new Date(note.createdAt), now, locale)}
            numberOfLines={1}
            onPress={() => router.push(`/contact/${contact.id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
