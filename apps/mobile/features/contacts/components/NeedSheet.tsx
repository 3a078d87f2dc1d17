import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import type { Need, NeedKind, Operation } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { pickChangedFields } from '@/lib/records/changedFields';
import { deriveTopic } from '@/lib/search/topics';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContactChildren } from '@/lib/store/selectors';
import { requireText } from '@/lib/validation';
import { SegmentPicker } from '@/ui/controls/SegmentPicker';
import { playSuccessHaptic } from '@/ui/feedback/haptics';

import { getNeedKey } from '../model/needs';
import { SentenceSheet } from './SentenceSheet';

const NEED_KINDS = ['seek', 'offer'] as const;

interface NeedSheetProps {
  contactId: string;
  /** Without it, the sheet adds a need. */
  need?: Need;
  onClosed(): void;
}

export function NeedSheet({ contactId, need, onClosed }: NeedSheetProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { generateId } = useDevice();
  const save = useSave();
  const needs = useAppSelector((state) => selectContactChildren(state, contactId).need);
  const [kind, setKind] = useState<NeedKind>(need?.kind ?? 'seek');
  const otherNeedKeys = needs.filter(({ id }) => id !== need?.id).map(getNeedKey);
  const sentenceSchema = requireText(() => t('sentenceRequired')).test(
    'isUnique',
    t('need.duplicate'),
    (sentence) => !otherNeedKeys.includes(getNeedKey({ kind, sentence })),
  );

  function buildOperations(sentence: string): Operation[] {
    const topic = deriveTopic(sentence, kind);
    if (!need) {
      const createdAt = new Date().toISOString();
      const fields = { contactId, kind, sentence, topic, noteId: null, active: true, createdAt };
      return [{ action: 'create', type: 'need', id: generateId(), fields }];
    }
    if (sentence === need.sentence && kind === need.kind) return [];
    return [
      { action: 'update', type: 'need', id: need.id, fields: pickChangedFields(need, { kind, sentence, topic }) },
    ];
  }

  async function saveNeed(sentence: string): Promise<boolean> {
    const isSaved = await save(saveChange(buildOperations(sentence)));
    if (isSaved) playSuccessHaptic();
    return isSaved;
  }

  return (
    <SentenceSheet
      title={t(need ? 'need.editTitle' : 'need.add')}
      label={t('need.label')}
      placeholder={t(`need.placeholder.${kind}`)}
      cancelLabel={t('common:cancel')}
      initialText={need?.sentence ?? ''}
      textSchema={sentenceSchema}
      minLineCount={2}
      autoFocus
      hasUnsavedEdits={need !== undefined && kind !== need.kind}
      onSave={saveNeed}
      onClosed={onClosed}
    >
      <SegmentPicker<NeedKind>
        label={t('need.kind')}
        options={NEED_KINDS.map((value) => ({ value, label: t(`common:need.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </SentenceSheet>
  );
}
