import { isSameDay } from 'date-fns/isSameDay';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { formatDay, formatTime } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { removeDraft } from '@/lib/store/drafts';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContact, selectIsOnline } from '@/lib/store/selectors';
import type { Draft } from '@/lib/store/slices/outbox';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { RoundButton } from '@/ui/controls/RoundButton';
import { Row } from '@/ui/lists/Row';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { AppText } from '@/ui/text/AppText';

import { useConfirmSheet } from '../hooks/useConfirmSheet';
import { useOutcomeToasts } from '../hooks/useOutcomeToasts';
import { formatExcerpt } from '../model/excerpt';

export function DraftRow({ draft, onEdit }: { draft: Draft; onEdit(): void }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const locale = useLocale();
  const now = useCurrentTime();
  const isOnline = useAppSelector(selectIsOnline);
  const contact = useAppSelector((state) => (draft.contactId ? selectContact(state, draft.contactId) : undefined));
  const save = useSave();
  const showMenu = useActionMenu();
  const { openDraft } = useConfirmSheet();
  const { showDiscardedToast } = useOutcomeToasts();
  const isReturned = draft.origin === 'rejectedChange';
  const capturedAt = new Date(draft.capturedAt);
  const time = isSameDay(capturedAt, now) ? formatTime(capturedAt, locale) : formatDay(capturedAt, now, locale);
  const caption = contact ? t('drafts.aboutContact', { name: contact.name, time }) : t('drafts.capturedAt', { time });

  async function showActions(): Promise<void> {
    const action = await showMenu({
      title: t('drafts.menuTitle'),
      actions: [
        ...(isOnline ? [{ value: 'open' as const, label: t('drafts.open'), icon: ListChecks }] : []),
        { value: 'fillIn', label: t('fillInManually'), icon: TextCursorInput },
        { value: 'edit', label: t('drafts.edit'), icon: Pencil },
        { value: 'delete', label: t('common:delete'), icon: Trash, isDestructive: true },
      ],
    });
    if (action === 'open' || action === 'fillIn') await openDraft(draft, { isManual: action === 'fillIn' });
    if (action === 'edit') onEdit();
    if (action === 'delete' && (await save(removeDraft(draft.id)))) showDiscardedToast(draft);
  }

  return (
    <Row
      icon={isReturned ? Undo : Clock}
      title={formatExcerpt(draft.text)}
      numberOfLines={1}
      subtitle={
        <AppText variant="secondary" tone={isReturned ? 'seek' : 'mutedForeground'}>
          {isReturned ? t('drafts.returned') : caption}
        </AppText>
      }
      onPress={() => void openDraft(draft)}
      trailingControl={
        <RoundButton variant="plain" icon={Ellipsis} label={t('drafts.actions')} onPress={() => void showActions()} />
      }
    />
  );
}
