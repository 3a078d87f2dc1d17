import { usePathname, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getShortName } from '@/features/contacts/model/names';
import { useSave } from '@/features/sync/hooks/useSave';
import { saveDraft } from '@/lib/store/drafts';
import type { Draft } from '@/lib/store/slices/outbox';
import { useToast } from '@/ui/feedback/ToastProvider';

interface OutcomeToasts {
  showSavedToast(contactId: string, name: string): void;
  showDiscardedToast(draft: Draft): void;
  showPostponedToast(): void;
}

export function useOutcomeToasts(): OutcomeToasts {
  const { t } = useTranslation(['capture', 'common']);
  const router = useRouter();
  const pathname = usePathname();
  const save = useSave();
  const showToast = useToast();

  return {
    showSavedToast(contactId, name) {
      const contactPath = `/contact/${contactId}` as const;
      const action = { label: t('viewContact'), onPress: () => router.push(contactPath) };
      showToast({
        message: t('saved', { name: getShortName(name) }),
        action: pathname === contactPath ? undefined : action,
        isScreenOnly: true,
      });
    },
    showDiscardedToast(draft) {
      const action = { label: t('common:undo'), onPress: () => void save(saveDraft({ ...draft, isPostponed: true })) };
      showToast({ variant: 'info', message: t('discarded'), action });
    },
    showPostponedToast() {
      // Home lists the draft itself.
      if (pathname !== '/') showToast({ variant: 'info', message: t('postponed') });
    },
  };
}
