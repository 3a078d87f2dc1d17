import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';
import type { Draft } from '@/lib/store/slices/outbox';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';

import { useConfirmSheet } from '../hooks/useConfirmSheet';
import { isAwaitingConnection } from '../model/nextDraft';
import { DraftEditSheet } from './DraftEditSheet';
import { DraftRow } from './DraftRow';

const COLLAPSED_DRAFT_COUNT = 5;

export function DraftList(): ReactElement {
  const { t } = useTranslation('capture');
  const { openDraftId } = useConfirmSheet();
  const isOnline = useAppSelector(selectIsOnline);
  const drafts = useAppSelector((state) => state.outbox.drafts).filter(({ id }) => id !== openDraftId);
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_DRAFT_COUNT);
  const title = !isOnline && drafts.some(isAwaitingConnection) ? t('drafts.offlineTitle') : t('drafts.title');

  return (
    <>
      {drafts.length > 0 && (
        <>
          <SectionHeading title={title} count={drafts.length} />
          <RowGroup>
            {shownDrafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} onEdit={() => setEditedDraft(draft)} />
            ))}
            {shownDrafts.length < drafts.length && (
              <Row tone="brand" title={t('showAll')} onPress={() => setIsExpanded(true)} />
            )}
          </RowGroup>
        </>
      )}
      {editedDraft && <DraftEditSheet draft={editedDraft} onClosed={() => setEditedDraft(null)} />}
    </>
  );
}
