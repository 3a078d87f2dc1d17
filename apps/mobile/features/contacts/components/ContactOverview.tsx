import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUndoableChange } from '@/features/sync/hooks/useUndoableChange';
import { ContactTasks } from '@/features/tasks/components/ContactTasks';
import type { Contact } from '@/lib/api/types';
import { spacing } from '@/lib/theme/metrics';
import { ActionTile } from '@/ui/controls/ActionTile';
import { PersonAvatar } from '@/ui/graphics/PersonAvatar';
import { AppText } from '@/ui/text/AppText';

import { useContactChannels } from '../hooks/useContactChannels';
import { formatPosition } from '../model/contactFields';
import type { EditorTarget } from '../model/editorTarget';
import { CardImage } from './CardImage';
import { ContactFacts } from './ContactFacts';
import { ContactNeeds } from './ContactNeeds';

interface ContactOverviewProps {
  contact: Contact;
  now: Date;
  onEdit(target: EditorTarget): void;
}

/** Everything above the notes. */
export function ContactOverview({ contact, now, onEdit }: ContactOverviewProps): ReactElement {
  const { t } = useTranslation('contacts');
  const applyUndoableChange = useUndoableChange();
  const { chooseAndOpen } = useContactChannels(contact);
  const { id, name, cardImagePath } = contact;
  const position = formatPosition(contact);

  function removeCardImage(): void {
    const fields = { cardImagePath: null };
    applyUndoableChange([{ action: 'update', type: 'contact', id, fields }], t('cardImage.removed'));
  }

  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <PersonAvatar id={id} name={name} size="hero" />
        <AppText role="heading" variant="name" align="center" selectable style={styles.name}>
          {name}
        </AppText>
        {position ? (
          <AppText tone="mutedForeground" align="center" selectable style={styles.position}>
            {position}
          </AppText>
        ) : null}
      </View>
      <View style={styles.tiles}>
        <ActionTile icon={Phone} label={t('phones.action')} onPress={() => chooseAndOpen('phones')} />
        <ActionTile icon={Mail} label={t('emails.action')} onPress={() => chooseAndOpen('emails')} />
        <ActionTile icon={PenLine} label={t('note.add')} onPress={() => onEdit({ type: 'note' })} />
        <ActionTile icon={CircleCheck} label={t('detail.addTask')} onPress={() => onEdit({ type: 'task' })} />
      </View>
      <ContactNeeds contactId={id} onEdit={onEdit} />
      <ContactFacts contact={contact} now={now} />
      {cardImagePath ? (
        <CardImage key={cardImagePath} contactId={id} fileName={cardImagePath} onRemove={removeCardImage} />
      ) : null}
      <ContactTasks contactId={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  identity: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  position: { alignSelf: 'stretch' },
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
