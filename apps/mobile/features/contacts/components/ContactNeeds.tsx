import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import type { Need } from '@/lib/api/types';
import { saveChange } from '@/lib/store/changes';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContactChildren } from '@/lib/store/selectors';
import { RoundButton } from '@/ui/controls/RoundButton';
import { playSuccessHaptic } from '@/ui/feedback/haptics';
import { Row } from '@/ui/lists/Row';
import { RowGroup } from '@/ui/lists/RowGroup';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { NeedLabel } from '@/ui/text/NeedLabel';

import type { EditorTarget } from '../model/editorTarget';
import { sortNeeds } from '../model/needs';
import { AddRow } from './AddRow';

const MAX_SENTENCE_LINE_COUNT = 5;

interface ContactNeedsProps {
  contactId: string;
  onEdit(target: EditorTarget): void;
}

export function ContactNeeds({ contactId, onEdit }: ContactNeedsProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const needs = useAppSelector((state) => selectContactChildren(state, contactId).need);
  const showMenu = useActionMenu();
  const save = useSave();
  const applyUndoableChange = useUndoableChange();

  async function toggleActive({ id, active }: Need): Promise<void> {
    const isSaved = await save(saveChange([{ action: 'update', type: 'need', id, fields: { active: !active } }]));
    if (isSaved) playSuccessHaptic();
  }

  async function showNeedMenu(need: Need): Promise<void> {
    const action = await showMenu({
      actions: [
        { value: 'edit', icon: Pencil, label: t('common:edit') },
        need.active
          ? { value: 'toggle', icon: Check, label: t('need.resolve'), description: t('need.resolveHint') }
          : { value: 'toggle', icon: RotateCcw, label: t('need.reopen') },
        { value: 'delete', icon: Trash, label: t('common:delete'), isDestructive: true },
      ],
    });
    if (action === 'edit') onEdit({ type: 'need', need });
    if (action === 'toggle') await toggleActive(need);
    if (action === 'delete') applyUndoableChange([{ action: 'delete', type: 'need', id: need.id }], t('need.deleted'));
  }

  return (
    <RowGroup>
      {sortNeeds(needs).map((need) => (
        <Row
          key={need.id}
          overline={
            need.active ? <NeedLabel kind={need.kind} /> : `${t(`common:need.${need.kind}`)} · ${t('need.resolved')}`
          }
          title={`${t('common:quote.open')}${need.sentence}${t('common:quote.close')}`}
          tone={need.active ? 'foreground' : 'mutedForeground'}
          numberOfLines={MAX_SENTENCE_LINE_COUNT}
          onPress={() => onEdit({ type: 'need', need })}
          trailingControl={
            <RoundButton
              variant="plain"
              icon={Ellipsis}
              label={t('need.actions', { sentence: need.sentence })}
              onPress={() => showNeedMenu(need)}
            />
          }
        />
      ))}
      <AddRow label={t('need.add')} onPress={() => onEdit({ type: 'need' })} />
    </RowGroup>
  );
}
