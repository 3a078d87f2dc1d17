import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Contact } from '@/lib/api/types';
import { useAppSelector } from '@/lib/store/hooks';
import { selectContactChildren } from '@/lib/store/selectors';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { spacing } from '@/lib/theme/metrics';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { RoundButton } from '@/ui/controls/RoundButton';
import { PlainScreen } from '@/ui/layout/PlainScreen';
import { StackHeader } from '@/ui/layout/StackHeader';
import { useBottomPadding } from '@/ui/layout/useBottomPadding';
import { RowGroup } from '@/ui/lists/RowGroup';
import { SectionHeading } from '@/ui/lists/SectionHeading';
import { useActionMenu } from '@/ui/overlays/useActionMenu';

import type { EditorTarget } from '../model/editorTarget';
import { sortNotes } from '../model/notes';
import { AddRow } from './AddRow';
import { ContactOverview } from './ContactOverview';
import { NoteRow } from './NoteRow';

/** The scroll offset at which the name reaches the header, which then shows it. */
const TITLE_SCROLL_OFFSET = 56;

interface ContactDetailProps {
  contact: Contact;
  onEdit(target: EditorTarget): void;
  onDelete(contact: Contact): void;
}

export function ContactDetail({ contact, onEdit, onDelete }: ContactDetailProps): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const styles = useStyles();
  const router = useRouter();
  const showMenu = useActionMenu();
  const now = useCurrentTime();
  const { paddingBottom } = useBottomPadding();
  const unsortedNotes = useAppSelector((state) => selectContactChildren(state, contact.id).note);
  const notes = useMemo(() => sortNotes(unsortedNotes), [unsortedNotes]);
  const [isScrolled, setIsScrolled] = useState(false);

  async function showContactMenu(): Promise<void> {
    const action = await showMenu({
      actions: [
        { value: 'edit', icon: Pencil, label: t('detail.edit') },
        { value: 'delete', icon: Trash, label: t('detail.delete'), isDestructive: true },
      ],
    });
    if (action === 'edit') router.push(`/contact/${contact.id}/edit`);
    if (action === 'delete') onDelete(contact);
  }

  return (
    <PlainScreen>
      <View style={[styles.header, isScrolled && styles.opaqueHeader]}>
        <StackHeader
          title={isScrolled ? contact.name : undefined}
          action={<RoundButton icon={Ellipsis} label={t('common:moreActions')} onPress={showContactMenu} />}
        />
      </View>
      <FlashList
        data={notes}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <ContactOverview contact={contact} now={now} onEdit={onEdit} />
            <SectionHeading isListItem title={t('note.heading')} count={notes.length || undefined} />
          </>
        }
        ListEmptyComponent={
          <RowGroup>
            <AddRow label={t('note.addFirst')} hint={t('note.empty')} onPress={() => onEdit({ type: 'note' })} />
          </RowGroup>
        }
        renderItem={({ item, index }) => (
          <NoteRow note={item} now={now} isFirst={index === 0} isLast={index === notes.length - 1} onEdit={onEdit} />
        )}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.page, paddingBottom }}
      />
    </PlainScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  opaqueHeader: { backgroundColor: colors.background },
}));
