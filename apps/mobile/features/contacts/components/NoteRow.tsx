import { useRecyclingState } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import type { Note } from '@/lib/api/types';
import { formatDay, formatTime } from '@/lib/i18n/dates';
import { useLocale } from '@/lib/i18n/locale';
import { spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { RoundButton } from '@/ui/controls/RoundButton';
import { GroupCell } from '@/ui/lists/RowGroup';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { AppText } from '@/ui/text/AppText';

import type { EditorTarget } from '../model/editorTarget';
import { getNotePreview } from '../model/notes';

interface NoteRowProps {
  note: Note;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
  onEdit(target: EditorTarget): void;
}

export const NoteRow = memo(function NoteRow({ note, now, isFirst, isLast, onEdit }: NoteRowProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const locale = useLocale();
  const showMenu = useActionMenu();
  const applyUndoableChange = useUndoableChange();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [note.id]);
  const preview = getNotePreview(note.text);
  const createdAt = new Date(note.createdAt);
  const date = `${formatDay(createdAt, now, locale)} · ${formatTime(createdAt, locale)}`;

  async function showNoteMenu(): Promise<void> {
    const action = await showMenu({
      actions: [
        { value: 'edit', icon: Pencil, label: t('common:edit') },
        { value: 'delete', icon: Trash, label: t('common:delete'), isDestructive: true },
      ],
    });
    if (action === 'edit') onEdit({ type: 'note', note });
    if (action === 'delete') applyUndoableChange([{ action: 'delete', type: 'note', id: note.id }], t('note.deleted'));
  }

  return (
    <GroupCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.heading}>
        <AppText variant="caption" tone="mutedForeground" style={styles.date}>
          {date}
        </AppText>
        <RoundButton variant="plain" icon={Ellipsis} label={t('note.actions', { date })} onPress={showNoteMenu} />
      </View>
      <View style={[styles.body, preview === null && styles.bottomInset]}>
        <AppText selectable>{isExpanded ? note.text : (preview ?? note.text)}</AppText>
        {preview !== null && (
          <PressTarget aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
            <AppText variant="secondaryStrong" tone="brand">
              {t(isExpanded ? 'note.showLess' : 'note.showMore')}
            </AppText>
          </PressTarget>
        )}
      </View>
    </GroupCell>
  );
});

const styles = StyleSheet.create({
  // The heading is as tall as its button, whose touch area lies over the text's first line.
  heading: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  date: { flex: 1 },
  body: { paddingHorizontal: spacing.lg },
  bottomInset: { paddingBottom: spacing.md },
});
